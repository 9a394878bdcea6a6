import type { SlotModel } from '../models/machine-model.ts';
import type { Observation, ObservationStatus } from './observations.ts';

export type Evidence = {
  counterKey: string;
  count: number;
  trials: number;
  status: ObservationStatus;
  /** The settings whose rate is closest to the observed one; several when they share that rate. */
  nearestSettings: number[];
  direction: 'high' | 'low' | 'neutral';
  /** ln L(highest setting) − ln L(lowest setting); 0 unless `status` is 'used'. */
  logLikelihoodRatio: number;
};

/** A likelihood ratio between 2/3 and 3/2 is reported as neutral. */
const NEUTRAL_LOG_RATIO = Math.log(1.5);

function findNearestSettings(model: SlotModel, { counter, count, trials }: Observation): number[] {
  if (trials === 0) return [];
  const distances = counter.denominators.map((denominator) => Math.abs(1 / denominator - count / trials));
  const minimum = Math.min(...distances);
  return model.settings.filter((_, settingIndex) => distances[settingIndex] === minimum);
}

/** Sibling subsets describe one split of their parent, so they share one ratio. */
function getLogLikelihoodRatio(observation: Observation, observations: Observation[]): number {
  if (observation.status !== 'used') return 0;
  const { subsetOf } = observation.counter;
  const members = subsetOf
    ? observations.filter(({ counter }) => counter.subsetOf === subsetOf)
    : [observation];
  let ratio = 0;
  for (const { logLikelihoods } of members)
    ratio += logLikelihoods[logLikelihoods.length - 1] - logLikelihoods[0];
  return ratio;
}

function getDirection(logLikelihoodRatio: number): Evidence['direction'] {
  if (Math.abs(logLikelihoodRatio) < NEUTRAL_LOG_RATIO) return 'neutral';
  return logLikelihoodRatio > 0 ? 'high' : 'low';
}

export function describeEvidence(model: SlotModel, observations: Observation[]): Evidence[] {
  return observations.map((observation) => {
    const logLikelihoodRatio = getLogLikelihoodRatio(observation, observations);
    return {
      counterKey: observation.counter.key,
      count: observation.count,
      trials: observation.trials,
      status: observation.status,
      nearestSettings: findNearestSettings(model, observation),
      direction: getDirection(logLikelihoodRatio),
      logLikelihoodRatio,
    };
  });
}
