import type { SlotModel } from '../models/machine-model.ts';
import { getSettingDivergence, type Observation, type ObservationStatus } from './observations.ts';
import { getHighProbability, sumValues } from './probability.ts';

export const EVIDENCE_STRENGTHS = ['weak', 'moderate', 'strong'] as const;

export type EvidenceStrength = (typeof EVIDENCE_STRENGTHS)[number];

export type Evidence = {
  counterKey: string;
  count: number;
  trials: number;
  status: ObservationStatus;
  /**
   * The settings whose rate is closest to the observed one; several when they share that rate. Empty for a subset,
   * for a counter that is not 'used', and while `trials` is too small to distinguish the settings.
   */
  nearestSettings: number[];
  direction: 'high' | 'low' | 'neutral';
  /** ln L(highest setting) − ln L(lowest setting); 0 unless `status` is 'used'. */
  logLikelihoodRatio: number;
};

/** A likelihood ratio between 2/3 and 3/2 is reported as neutral. */
const NEUTRAL_LOG_RATIO = Math.log(1.5);
/** At this divergence, the highest and lowest setting's expected counts are one standard deviation apart. */
const MIN_SETTING_DIVERGENCE = 0.5;
const MODERATE_ODDS_FACTOR = 2;
const STRONG_ODDS_FACTOR = 6;

/** False when every counter has `isStreaky`, so that no count can change `probs`. */
export function hasInformativeCounter(model: SlotModel): boolean {
  return model.counters.some(({ isStreaky }) => !isStreaky);
}

/** Returns the odds of setting ≥ 4; Infinity when the lower settings are excluded. */
function getHighOdds(probs: number[]): number {
  return getHighProbability(probs) / sumValues(probs.slice(0, 3));
}

export function getEvidenceStrength(startingProbs: number[], probs: number[]): EvidenceStrength {
  const oddsRatio = getHighOdds(probs) / getHighOdds(startingProbs);
  const factor = Math.max(oddsRatio, 1 / oddsRatio);
  if (factor >= STRONG_ODDS_FACTOR) return 'strong';
  return factor >= MODERATE_ODDS_FACTOR ? 'moderate' : 'weak';
}

function findNearestSettings(model: SlotModel, { counter, count, trials, status }: Observation): number[] {
  if (status !== 'used' || counter.subsetOf) return [];
  if (getSettingDivergence(counter, trials) < MIN_SETTING_DIVERGENCE) return [];
  const distances = counter.denominators.map((denominator) => Math.abs(1 / denominator - count / trials));
  const minimum = Math.min(...distances);
  return model.settings.filter((_, settingIndex) => distances[settingIndex] === minimum);
}

/** Counters with the same `subsetOf` are informative only together, so each returns the sum of their ratios. */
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
