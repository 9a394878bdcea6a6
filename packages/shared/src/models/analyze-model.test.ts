import { expect, it } from 'vitest';
import { getModel, slotModels } from '../../test/catalog.ts';
import { analyzeModel } from './analyze-model.ts';

/** Returns the exact probability that the likelier of two binomial distributions is the true one. */
function getExactAccuracy(trials, probabilities) {
  let logCoefficient = 0;
  let accuracy = 0;
  for (let count = 0; count <= trials; count += 1) {
    const logLikelihoods = probabilities.map(
      (probability) => count * Math.log(probability) + (trials - count) * Math.log1p(-probability),
    );
    accuracy += Math.exp(logCoefficient + Math.max(...logLikelihoods)) / 2;
    logCoefficient += Math.log((trials - count) / (count + 1));
  }
  return accuracy;
}

const countableModels = slotModels.filter(({ counters }) => counters.some(({ isStreaky }) => !isStreaky));

it.each(countableModels)('reaches about 80% accuracy at requiredGames on $id', (model) => {
  const { counter, requiredGames } = analyzeModel(model).rankedCounters.find(
    (entry) => !entry.counter.trialsPerBig,
  );
  const probabilities = [1 / counter.denominators[0], 1 / counter.denominators.at(-1)];
  expect(Math.abs(getExactAccuracy(requiredGames, probabilities) - 0.8)).toBeLessThan(0.015);
});

it.each([
  ['my-juggler-v', 'REG'],
  ['monkey-turn-v', '5枚役'],
])('ranks the best counter of %s first', (modelId, expectedLabel) => {
  expect(analyzeModel(getModel(modelId)).rankedCounters[0].counter.labelJa).toBe(expectedLabel);
});

it('converts trials during a BIG to ordinary games', () => {
  const counters = [
    { key: 'big', role: 'big', denominators: [200, 200] },
    { key: 'ordinary', role: 'koyaku', denominators: [50, 30] },
    { key: 'duringBig', role: 'koyaku', denominators: [50, 30], trialsPerBig: 20 },
  ];
  const [ordinary, duringBig] = analyzeModel({ ...getModel('king-hanahana'), counters }).rankedCounters;
  expect(duringBig.requiredGames).toBe(10 * ordinary.requiredGames);
});

it('omits a counter whose rate is the same at both ends', () => {
  const counters = [{ key: 'big', role: 'big', denominators: [200, 200] }];
  expect(analyzeModel({ ...getModel('my-juggler-v'), counters }).rankedCounters).toEqual([]);
});

it('omits a counter with isStreaky', () => {
  const counters = [{ key: 'big', role: 'big', denominators: [200, 100], isStreaky: true }];
  expect(analyzeModel({ ...getModel('my-juggler-v'), counters }).rankedCounters).toEqual([]);
});

it('returns a setting number, not an index, as breakEvenSetting', () => {
  const model = { ...getModel('shin-hanabi'), settings: [1, 2, 5, 6], payoutRates: [98, 99.9, 100, 106] };
  expect(analyzeModel(model).breakEvenSetting).toBe(5);
});
