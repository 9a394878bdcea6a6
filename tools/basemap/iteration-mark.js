import opentype from 'opentype.js';
import Pbf from 'pbf';

const CHARACTER = '々';
const FONT_PATH = `${import.meta.dirname}/node_modules/@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff`;
const CURVE_STEP_COUNT = 6;

// MapLibre's signed distance field format, in pixels.
const FONT_SIZE = 24;
const ASCENDER = 26;
const BORDER = 3;
const RADIUS = 8;
const CUTOFF = 0.25;

function getBezierPoint(points, t) {
  if (points.length === 1) return points[0];
  const interpolated = points
    .slice(1)
    .map((point, index) => point.map((value, axis) => points[index][axis] * (1 - t) + value * t));
  return getBezierPoint(interpolated, t);
}

function flattenPath({ commands }) {
  const contours = [];
  for (const { type, x, y, x1, y1, x2, y2 } of commands) {
    if (type === 'M') contours.push([[x, y]]);
    if (type === 'M' || type === 'Z') continue;
    const contour = contours.at(-1);
    const points = [contour.at(-1), [x1, y1], [x2, y2], [x, y]].filter(([value]) => value !== undefined);
    for (let step = 1; step <= CURVE_STEP_COUNT; step += 1)
      contour.push(getBezierPoint(points, step / CURVE_STEP_COUNT));
  }
  return contours.flatMap((contour) => contour.map((point, index) => [contour.at(index - 1), point]));
}

/** Negative inside the outline. */
function getSignedDistance(edges, x, y) {
  let distance = Infinity;
  let windingNumber = 0;
  for (const [[startX, startY], [endX, endY]] of edges) {
    const [deltaX, deltaY] = [endX - startX, endY - startY];
    const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const t = Math.min(1, Math.max(0, projection));
    distance = Math.min(distance, Math.hypot(startX + t * deltaX - x, startY + t * deltaY - y));
    if (startY > y !== endY > y && x < startX + (deltaX * (y - startY)) / deltaY)
      windingNumber += Math.sign(deltaY);
  }
  return windingNumber === 0 ? distance : -distance;
}

/**
 * MapLibre Native draws kanji and kana with the system font, but requests 々 (代々木) from the style's glyphs.
 * Returns the glyph range 12288-12543 with that one character.
 */
export function createIterationMarkRange() {
  const path = opentype.loadSync(FONT_PATH).charToGlyph(CHARACTER).getPath(0, 0, FONT_SIZE);
  const { x1, y1, x2, y2 } = path.getBoundingBox();
  const [left, top] = [Math.floor(x1), Math.floor(y1)];
  const [width, height] = [Math.ceil(x2) - left, Math.ceil(y2) - top];
  const rowLength = width + 2 * BORDER;
  const edges = flattenPath(path);
  const bitmap = Uint8ClampedArray.from({ length: rowLength * (height + 2 * BORDER) }, (_, index) => {
    const x = left - BORDER + (index % rowLength) + 0.5;
    const y = top - BORDER + Math.floor(index / rowLength) + 0.5;
    return 255 * (1 - CUTOFF - getSignedDistance(edges, x, y) / RADIUS);
  });

  // Field numbers are those of glyphs.proto: glyphs > fontstack > glyph.
  const pbf = new Pbf();
  pbf.writeMessage(1, () => {
    pbf.writeStringField(1, 'Noto Sans JP');
    pbf.writeStringField(2, '12288-12543');
    pbf.writeMessage(3, () => {
      pbf.writeVarintField(1, CHARACTER.codePointAt(0));
      pbf.writeBytesField(2, bitmap);
      pbf.writeVarintField(3, width);
      pbf.writeVarintField(4, height);
      pbf.writeSVarintField(5, left);
      pbf.writeSVarintField(6, -top - ASCENDER);
      pbf.writeVarintField(7, FONT_SIZE);
    });
  });
  return pbf.finish();
}
