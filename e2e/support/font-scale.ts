/** Runs in the page. react-native-web drops the native text props, so they are read from the React tree. */
function applyNativeTextProps(fontScale) {
  function findTextProps(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
    }
    return undefined;
  }

  globalThis.previewFontScale = fontScale;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir]:not([data-fits-font-size])')) {
      const props = findTextProps(element);
      element.dataset.fitsFontSize = String(props?.adjustsFontSizeToFit === true);
      if (!props) continue;
      const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier);
      element.style.setProperty('--font-scale', scale);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Scales font sizes and line heights as a phone's text size setting does; a browser has no such setting. */
export async function emulateFontScale(context, fontScale) {
  await context.addInitScript(applyNativeTextProps, fontScale);
  if (fontScale === 1) return;
  await context.route('**/*.css', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /(font-size|line-height):\s*([\d.]+px)/g,
      '$1:calc($2*var(--font-scale,1))',
    );
    await route.fulfill({ response, body });
  });
}
