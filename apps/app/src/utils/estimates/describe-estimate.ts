import {
  getCounter,
  getDistributionBasis,
  getHighProbability,
  hasInformativeCounter,
  MIN_VERDICT_GAMES,
  type Language,
  type SlotModel,
} from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import type { LabelledSnapshot } from '@/api/generated/client';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatPayoutRate } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { DisplayedEstimate } from './displayed-estimate';

export type DescriptionContext = { model: SlotModel; t: TFunction; language: Language };

type LabelledDistribution = Pick<
  LabelledSnapshot,
  'hallTendency' | 'settingDistribution' | 'fittedDayCount' | 'isForecast'
>;

/** Rounds `payoutRate` to one decimal first, so that a rate displayed as 100.0% is not labelled as under 100%. */
export function isBelowBreakEven(payoutRate: number): boolean {
  return Number(payoutRate.toFixed(1)) < 100;
}

export function describePayoutRate(t: TFunction, payoutRate: number): string {
  const rate = formatPayoutRate(payoutRate);
  return `${t('estimate.expectedPayoutRate')} ${isBelowBreakEven(payoutRate) ? t('estimate.rateBelowBreakEven', { rate }) : rate}`;
}

/** Names the setting distribution behind an estimate. */
export function describeBasis(t: TFunction, model: SlotModel, distribution: LabelledDistribution): string {
  const basis = getDistributionBasis(model, distribution);
  const { isForecast, fittedDayCount: dayCount } = distribution;
  if (basis === 'fitted' && isForecast) return t('estimate.unitForecast');
  if (basis === 'fitted' && dayCount !== undefined) return t('estimate.fittedDays', { count: dayCount });
  return t(`estimate.${basis}`);
}

/** Returns the cause of an 'undecided' verdict, and undefined for any other verdict. */
export function describeUndecidedCause(
  { model, t, language }: DescriptionContext,
  { verdict, evidence, snapshot }: DisplayedEstimate,
): string | undefined {
  if (verdict !== 'undecided') return undefined;
  if (snapshot.games < MIN_VERDICT_GAMES) return t('estimate.tooFewGames');
  const labels = evidence
    .filter(({ status }) => status === 'mistyped')
    .map(({ counterKey }) => getCatalogLabel(getCounter(model.counters, counterKey), language));
  return t('estimate.mistyped', { counters: joinDetails(...labels) });
}

/** Returns the sentence under a verdict. */
export function summarizeVerdict(
  t: TFunction,
  model: SlotModel,
  { verdict, evidenceStrength, snapshot, probs, startingHighProbability }: DisplayedEstimate,
): string {
  if (snapshot.games < MIN_VERDICT_GAMES)
    return t('estimate.tooFewGamesSummary', { games: MIN_VERDICT_GAMES });
  if (verdict === 'undecided') return t('estimate.mistypedSummary');
  if (evidenceStrength === 'weak') {
    const isDefaultBasis = getDistributionBasis(model, snapshot) === 'default';
    return t(isDefaultBasis ? 'estimate.weakSummary' : 'estimate.weakChosenSummary');
  }
  // evidenceStrength has no direction, and the sentences of 'keep' and 'continue' would hide a fall in P(≥4).
  const isAgainstHigh = getHighProbability(probs) < startingHighProbability;
  return t(
    isAgainstHigh && verdict !== 'quit' ? 'estimate.againstHighSummary' : `estimate.${verdict}Summary`,
  );
}

/** Returns a note for a model whose counts change no value, and undefined for any other model. */
export function describeModelLimit(t: TFunction, model: SlotModel): string | undefined {
  return hasInformativeCounter(model) ? undefined : t('estimate.uninformativeCounts');
}
