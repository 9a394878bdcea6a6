import type { SlotModel } from '../models/machine-model.ts';
import { describeEvidence, type Evidence } from './evidence.ts';
import { SETTING_DISTRIBUTIONS } from './hall-tendency.ts';
import { collectObservations, type Observation } from './observations.ts';
import {
  expandLogWeights,
  getHighProbability,
  normalizeLogWeights,
  SETTINGS,
  sumValues,
} from './probability.ts';
import { getAllowedSettings } from './setting-hints.ts';
import type { PlaySessionSnapshot } from './snapshot.ts';
import { validateSnapshot } from './validate-snapshot.ts';
import { getVerdict, type Verdict } from './verdict.ts';

export type SettingEstimate = {
  /** The normalised likelihood of settings 1-6. */
  localPrior: number[];
  /** `localPrior` weighted by the setting distribution and restricted by the hints. */
  probs: number[];
  verdict: Verdict;
  /** A percentage. */
  expectedPayoutRate: number;
  /** P(setting ≥ 4) from the distribution and the hints alone, before any count. */
  startingHighProbability: number;
  typicalHallEstimate: { probs: number[]; verdict: Verdict };
  evidence: Evidence[];
};

const NO_EVIDENCE = [0, 0, 0, 0, 0, 0];

function sumLogLikelihoods(model: SlotModel, observations: Observation[]): number[] {
  const usedObservations = observations.filter(({ status }) => status === 'used');
  const totals = model.settings.map((_, settingIndex) =>
    sumValues(usedObservations.map(({ logLikelihoods }) => logLikelihoods[settingIndex])),
  );
  return expandLogWeights(model.settings, totals);
}

function getPosterior(logLikelihoods: number[], distribution: number[], allowedSettings: number[]): number[] {
  return normalizeLogWeights(
    SETTINGS.map((setting, settingIndex) =>
      allowedSettings.includes(setting)
        ? logLikelihoods[settingIndex] + Math.log(distribution[settingIndex])
        : -Infinity,
    ),
  );
}

export function getExpectedPayoutRate(model: SlotModel, probs: number[]): number {
  return sumValues(
    model.settings.map((setting, settingIndex) => probs[setting - 1] * model.payoutRates[settingIndex]),
  );
}

/** Implements docs/estimator.md. Throws SnapshotValidationError for an invalid `snapshot`. */
export function estimateSettings(model: SlotModel, snapshot: PlaySessionSnapshot): SettingEstimate {
  validateSnapshot(model, snapshot);
  const observations = collectObservations(model, snapshot);
  const logLikelihoods = sumLogLikelihoods(model, observations);
  const allowedSettings = getAllowedSettings(model, snapshot.settingHintIds);
  const distribution =
    snapshot.settingDistribution ?? SETTING_DISTRIBUTIONS[snapshot.hallTendency ?? 'uniform'];
  const probs = getPosterior(logLikelihoods, distribution, allowedSettings);
  const typicalProbs = getPosterior(logLikelihoods, SETTING_DISTRIBUTIONS.typical, allowedSettings);

  return {
    localPrior: normalizeLogWeights(logLikelihoods),
    probs,
    verdict: getVerdict(probs, snapshot.games),
    expectedPayoutRate: getExpectedPayoutRate(model, probs),
    startingHighProbability: getHighProbability(getPosterior(NO_EVIDENCE, distribution, allowedSettings)),
    typicalHallEstimate: { probs: typicalProbs, verdict: getVerdict(typicalProbs, snapshot.games) },
    evidence: describeEvidence(model, observations),
  };
}
