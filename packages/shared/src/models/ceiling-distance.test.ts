import { expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { findNearestCeiling, getCeilingDistance } from './ceiling-distance.ts';

const [GAMES_CEILING, CYCLES_CEILING] = getModel('monkey-turn-v').ceilings;

it('leaves 383 games on Monkey Turn V at 412', () => {
  expect(getCeilingDistance(GAMES_CEILING, 412).remaining).toBe(383);
});

it('uses resetLimit after a setting change', () => {
  expect(getCeilingDistance(GAMES_CEILING, 412, { isAfterReset: true }).remaining).toBe(83);
});

it('uses afterRegLimit after a REG', () => {
  expect(getCeilingDistance({ ...GAMES_CEILING, afterRegLimit: 600 }, 0, { isAfterReg: true }).limit).toBe(
    600,
  );
});

it('leaves 0 past the limit', () => {
  expect(getCeilingDistance(GAMES_CEILING, 810).remaining).toBe(0);
});

it('compares ceilings of one unit by the remaining count', () => {
  const distances = [
    getCeilingDistance({ ...GAMES_CEILING, limit: 2000 }, 1600),
    getCeilingDistance({ ...GAMES_CEILING, limit: 300 }, 0),
  ];
  expect(findNearestCeiling(distances).remaining).toBe(300);
});

it('compares ceilings of different units by the remaining share', () => {
  const distances = [getCeilingDistance(CYCLES_CEILING, 1), getCeilingDistance(GAMES_CEILING, 412)];
  expect(findNearestCeiling(distances).ceiling).toBe(GAMES_CEILING);
});
