import { expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { BASE_COUNTS } from '../../test/estimates.ts';
import { estimateSettings } from './index.ts';

const myJuggler = getModel('my-juggler-v');

it.each([
  [16, 'high'],
  [10, 'neutral'],
  [4, 'low'],
])('rates %i REG in 3,000 games as %s', (reg, direction) => {
  expect(estimateSettings(myJuggler, { ...BASE_COUNTS, reg }).evidence[1].direction).toBe(direction);
});

it.each([
  ['12 BIG in 3,000 games', BASE_COUNTS, 0],
  ['2 REG in 300 games', { ...BASE_COUNTS, games: 300, big: 1, reg: 2 }, 1],
])('names no nearest setting for %s', (_, snapshot, counterIndex) => {
  expect(estimateSettings(myJuggler, snapshot).evidence[counterIndex].nearestSettings).toEqual([]);
});

it('rates evidence against a high setting as strong too', () => {
  expect(estimateSettings(myJuggler, { ...BASE_COUNTS, big: 8, reg: 3 }).evidenceStrength).toBe('strong');
});

it('lists every setting that shares the nearest rate', () => {
  expect(
    estimateSettings(getModel('im-juggler-ex'), { ...BASE_COUNTS, reg: 14 }).evidence[1].nearestSettings,
  ).toEqual([5, 6]);
});
