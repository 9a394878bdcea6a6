/**
 * Runs in the page. Describes each clipped, overlapping or split text and each small touch target of the
 * topmost screen or sheet. An ellipsis is a fault only in one of `messages`; names and posts may have one.
 */
export function findLayoutFaults(messages) {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  // Switches are exempt from the minimum size, because the operating system sizes them.
  const TARGET_SELECTOR =
    'button, a, input:not([role=switch]), textarea, [role=button], [role=tab], [role=link], [role=radio], [role=checkbox]';

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set();
  const addFault = (type, text) => faults.add(`${type}: ${text.trim().slice(0, 60)}`);

  function getAncestors(element) {
    return element === document.body ? [] : [element, ...getAncestors(element.parentElement)];
  }

  /** Covered screens and decorations are aria-hidden. */
  function isDisplayed(element) {
    return element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
  }

  function getMatchRects(node, { 0: text, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + text.length);
    // Only the vertical middle of a line box is compared, because its top and bottom hold no glyphs.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.6));
  }

  /** Leaves out spaces, which hang outside the box at the end of a line. */
  function getTextRects(node) {
    return [...node.data.matchAll(/\S+/g)].flatMap((match) => getMatchRects(node, match));
  }

  function isScrollView(element) {
    return /auto|scroll/.test(getComputedStyle(element).overflow);
  }

  function containsRect(outer, inner) {
    return (
      inner.left >= outer.left - TOLERANCE &&
      inner.right <= outer.right + TOLERANCE &&
      inner.top >= outer.top - TOLERANCE &&
      inner.bottom <= outer.bottom + TOLERANCE
    );
  }

  function intersectsRect(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  function listTexts() {
    return [...root.querySelectorAll('[dir], [dir] span')].filter(isDisplayed).flatMap((element) =>
      [...element.childNodes]
        .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '')
        .map((node) => {
          const ancestors = getAncestors(element);
          const scrollView = ancestors.find(isScrollView);
          const containers = scrollView ? ancestors.slice(0, ancestors.indexOf(scrollView)) : ancestors;
          const { textOverflow, webkitLineClamp } = getComputedStyle(element);
          const hasLineLimit = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
          const rects = hasLineLimit ? [element.getBoundingClientRect()] : getTextRects(node);
          return { node, element, scrollView, containers, hasLineLimit, rects };
        }),
    );
  }

  function checkClipping({ node, element, containers, hasLineLimit, rects }) {
    const isTruncated =
      hasLineLimit && getTextRects(node).some((rect) => !containsRect(element.getBoundingClientRect(), rect));
    const isNumeric = !/\p{L}{2}/u.test(node.data);
    if (isTruncated && element.dataset.fitsFontSize !== 'true' && (isNumeric || messages.includes(node.data)))
      addFault('truncated', node.data);

    const boxes = containers
      .map((container) => container.getBoundingClientRect())
      .filter(({ width, height }) => width > 0 && height > 0);
    if (rects.some((rect) => boxes.some((box) => !containsRect(box, rect)))) addFault('overflow', node.data);
  }

  function checkWordBreaks({ node }) {
    for (const match of node.data.matchAll(/(?:[+-]?¥|[\p{Script=Latin}\d])[\p{Script=Latin}\d,.%]+/gu)) {
      if (new Set(getMatchRects(node, match).map(({ top }) => top)).size > 1)
        addFault('split word', match[0]);
    }
  }

  /** True when `text` lies under an opaque panel, such as a toast, that holds `otherText`. */
  function isUnderPanel(text, otherText) {
    return otherText.containers.some(
      (container) =>
        !container.contains(text.element) &&
        container.offsetWidth > innerWidth * 0.9 &&
        getComputedStyle(container).backgroundColor.startsWith('rgb('),
    );
  }

  function checkOverlap(text, otherText) {
    const isOverlapping =
      text.element !== otherText.element &&
      text.scrollView === otherText.scrollView &&
      text.rects.some((rect) => otherText.rects.some((otherRect) => intersectsRect(rect, otherRect)));
    if (isOverlapping && !isUnderPanel(text, otherText) && !isUnderPanel(otherText, text))
      addFault('overlap', `${text.node.data} / ${otherText.node.data}`);
  }

  function checkPlaceholder(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (context.measureText(input.placeholder).width > availableWidth)
      addFault('truncated', input.placeholder);
  }

  function checkTargetSize(target) {
    const { offsetWidth: width, offsetHeight: height } = target;
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      addFault(`target ${width}x${height}`, target.ariaLabel ?? target.textContent);
  }

  const texts = listTexts();
  for (const [index, text] of texts.entries()) {
    checkClipping(text);
    checkWordBreaks(text);
    for (const otherText of texts.slice(index + 1)) checkOverlap(text, otherText);
  }
  [...root.querySelectorAll(':placeholder-shown')]
    .filter((input) => isDisplayed(input) && input.clientHeight < 60)
    .forEach(checkPlaceholder);
  [...root.querySelectorAll(TARGET_SELECTOR)].filter(isDisplayed).forEach(checkTargetSize);
  return [...faults];
}
