import { getReelInstructions } from './reel-instructions';

it.each([
  ['leftFirst', [1, undefined, undefined]],
  ['centerFirst', [undefined, 1, undefined]],
  ['leftCenterRight', [1, 2, 3]],
])('numbers the reels for %s', (stopOrder, expected) => {
  expect(getReelInstructions({ stopOrder }).map(({ stopNumber }) => stopNumber)).toEqual(expected);
});

it.each([
  [['center'], ['bar', 'watermelon', 'none']],
  [[], ['bar', 'none', 'none']],
  [undefined, ['bar', undefined, undefined]],
])('selects the symbols for watermelonAimReels %j', (watermelonAimReels, expected) => {
  const instructions = getReelInstructions({ stopOrder: 'leftFirst', aimSymbol: 'bar', watermelonAimReels });
  expect(instructions.map(({ symbol }) => symbol)).toEqual(expected);
});
