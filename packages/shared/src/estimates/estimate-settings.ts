import type { SlotModel } from '../models/machine-model.ts';
import { describeEvidence, getEvidenceStrength, type Evidence, type EvidenceStrength } from './evidence.ts';
import { getSettingDistribution } from './hall-tendency.ts';
import { collectObservations, type Observation, type ObservationStatus } from './observations.ts';
import { expandLogWeights, getHighProbability, normalizeLogWeights, sumValues } from './probability.ts';
import { getAllowedSettings, getHintLogLikelihoods } from './setting-hints.ts';
import type { PlaySessionSnapshot } from './snapshot.ts';
import { validateSnapshot } from './validate-snapshot.ts';
import { getVerdict, type Verdict } from './verdict.ts';

export type SettingEstimate = {
  /** The normalised likelihood of the counts for settings 1-6. */
  localPrior: number[];
  /** The displayed probabilities: the counts, the setting distribution and the hints combined. */
  probs: number[];
  verdict: Verdict;
  /** The mean of the model's `payoutRates`, weighted by `probs`, as a percentage. */
  expectedPayoutRate: number;
  /** P(setting ≥ 4) from the setting distribution alone. */
  startingHighProbability: number;
  /** How far the counts and hints changed the odds of setting ≥ 4. */
  evidenceStrength: EvidenceStrength;
  /** The model's settings that no hint excludes. */
  allowedSettings: number[];
  evidence: Evidence[];
};

const LOCAL_PRIOR_STATUSES: ObservationStatus[] = ['used', 'mistyped', 'streaky'];

function selectLogLikelihoods(observations: Observation[], statuses: ObservationStatus[]): number[][] {
  return observations
    .filter(({ status }) => statuses.includes(status))
    .map(({ logLikelihoods }) => logLikelihoods);
}

/** Sums `logFactors`, each aligned with the model's `settings`, and returns the probabilities of settings 1-6. */
function combineLogFactors(model: SlotModel, logFactors: number[][]): number[] {
  const totals = model.settings.map((_, settingIndex) =>
    sumValues(logFactors.map((logFactor) => logFactor[settingIndex])),
  );
  return normalizeLogWeights(expandLogWeights(model.settings, totals));
}

export function getExpectedPayoutRate(model: SlotModel, probs: number[]): number {
  return sumValues(
    model.settings.map((setting, settingIndex) => probs[setting - 1] * model.payoutRates[settingIndex]),
  );
}

/** As getVerdict, but 'undecided' while `evidence` has a mistyped count. */
export function getEstimateVerdict(probs: number[], games: number, evidence: Evidence[]): Verdict {
  return evidence.some(({ status }) => status === 'mistyped') ? 'undecided' : getVerdict(probs, games);
}

/** Implements docs/estimator.md. Throws SnapshotValidationError for an invalid `snapshot`. */
export function estimateSettings(model: SlotModel, snapshot: PlaySessionSnapshot): SettingEstimate {
  validateSnapshot(model, snapshot);
  const observations = collectObservations(model, snapshot);
  const evidence = describeEvidence(model, observations);
  const allowedSettings = getAllowedSettings(model, snapshot);
  const distribution = getSettingDistribution(model, snapshot);
  const logShares = model.settings.map((setting) => Math.log(distribution[setting - 1]));
  const startingProbs = combineLogFactors(model, [logShares]);
  const probs = combineLogFactors(model, [
    logShares,
    ...selectLogLikelihoods(observations, ['used']),
    getHintLogLikelihoods(model, snapshot.hintCounts),
    model.settings.map((setting) => (allowedSettings.includes(setting) ? 0 : -Infinity)),
  ]);

  return {
    localPrior: combineLogFactors(model, selectLogLikelihoods(observations, LOCAL_PRIOR_STATUSES)),
    probs,
    verdict: getEstimateVerdict(probs, snapshot.games, evidence),
    expectedPayoutRate: getExpectedPayoutRate(model, probs),
    startingHighProbability: getHighProbability(startingProbs),
    evidenceStrength: getEvidenceStrength(startingProbs, probs),
    allowedSettings,
    evidence,
  };
}
