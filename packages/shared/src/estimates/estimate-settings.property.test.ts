import fc from 'fast-check';
import { expect, it } from 'vitest';
import { slotModels } from '../../test/catalog.ts';
import {
  estimateSettings,
  getOwnCounterCount,
  getTrials,
  HALL_TENDENCIES,
  MAX_GAMES,
  sumValues,
} from './index.ts';

/** Each count is its expectation times a factor, so that both plausible and extreme counts occur. */
function createSnapshot(model, { games, factors, hallTendency, hintIndex }) {
  const snapshot = { games, big: 0, reg: 0, koyaku: {}, hallTendency };
  const hintCounts = model.hintGroups.flatMap((group) =>
    group.options.map(({ id }) => ({ [group.id]: { [id]: 3 } })),
  );
  snapshot.hintCounts = hintCounts[hintIndex];
  model.counters.forEach((counter, index) => {
    const trials = getTrials(snapshot, counter);
    const parent = model.counters.find(({ key }) => key === counter.subsetOf);
    const limit = parent ? Math.floor(getOwnCounterCount(snapshot, parent) / 2) : trials;
    const count = Math.min(limit, Math.round((trials / counter.denominators[0]) * factors[index]));
    if (counter.role === 'koyaku') snapshot.koyaku[counter.key] = count;
    else snapshot[counter.role] = count;
  });
  return snapshot;
}

const maxCounterCount = Math.max(...slotModels.map(({ counters }) => counters.length));
const factorArbitrary = fc.oneof(
  fc.double({ min: 0.9, max: 1.1, noNaN: true }),
  fc.integer({ min: 0, max: 1000 }),
);
const inputArbitrary = fc.record({
  games: fc.integer({ min: 0, max: MAX_GAMES }),
  factors: fc.array(factorArbitrary, { minLength: maxCounterCount, maxLength: maxCounterCount }),
  hallTendency: fc.constantFrom(...HALL_TENDENCIES),
  hintIndex: fc.nat(50),
});

it.each(slotModels)('$id gives six finite probabilities that sum to 1', (model) => {
  const property = fc.property(inputArbitrary, (values) => {
    const { probs } = estimateSettings(model, createSnapshot(model, values));
    expect(probs.filter((value) => value >= 0 && value <= 1)).toHaveLength(6);
    expect(sumValues(probs)).toBeCloseTo(1, 9);
  });
  fc.assert(property, { seed: 6, numRuns: 100 });
});
