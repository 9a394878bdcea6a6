import {
  getCounter,
  getHighProbability,
  listHintTallies,
  type Evidence,
  type HintTally,
  type PlaySessionSnapshot,
  type SettingEstimate,
} from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import { getCatalogLabel, getHintMeaning } from '@/i18n/catalog-labels';
import { formatNumber, formatPercent, formatPreciseRate } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { DescriptionContext } from './describe-estimate';
import { formatSettings } from './describe-evidence';
import { formatAllowedSettings, formatHintName } from './describe-hints';

export type Reason = {
  kind: Evidence['direction'] | 'excluded' | 'reference' | 'confirmation' | 'hint' | 'shift';
  title: string;
  explanation: string;
};

const KINDS_BY_UNUSED_STATUS = {
  outlier: 'excluded',
  mistyped: 'excluded',
  correlated: 'reference',
  streaky: 'reference',
} as const;

function describeCounter({ model, t, language }: DescriptionContext, evidence: Evidence): Reason {
  const { count, trials, status, direction, nearestSettings } = evidence;
  const counter = getCounter(model.counters, evidence.counterKey);
  const rateText = count === 0 ? `0/${formatNumber(trials)}` : formatPreciseRate(trials / count);
  const title = `${getCatalogLabel(counter, language)} ${counter.subsetOf ? `×${count}` : rateText}`;
  if (status !== 'used')
    return { kind: KINDS_BY_UNUSED_STATUS[status], title, explanation: t(`estimate.${status}Reason`) };

  const nearestText =
    nearestSettings.length > 0 &&
    t('estimate.nearestReason', {
      settings: formatSettings(model, nearestSettings),
      rate: formatPreciseRate(counter.denominators[model.settings.indexOf(nearestSettings[0])]),
    });
  return { kind: direction, title, explanation: joinDetails(t(`estimate.${direction}Reason`), nearestText) };
}

function describeHint({ model, t, language }: DescriptionContext, tally: HintTally): Reason {
  const { group, option, count } = tally;
  const title = `${formatHintName(tally, language)} ×${count}`;
  const isUsed = group.hasRates || option.allowedSettings !== undefined;
  const effectText = t(isUsed ? 'hints.ratesEffect' : 'hints.noneEffect');
  const explanation = joinDetails(getHintMeaning(model, option, language), effectText);
  if (option.allowedSettings) return { kind: 'confirmation', title, explanation };
  return { kind: isUsed ? 'hint' : 'reference', title, explanation };
}

function describeShift(
  t: TFunction,
  { startingHighProbability, probs, evidenceStrength }: SettingEstimate,
): Reason {
  const [start, end] = [startingHighProbability, getHighProbability(probs)].map((value) =>
    formatPercent(value),
  );
  return {
    kind: 'shift',
    title: `${t('estimate.highProbability')} ${start} → ${end}`,
    explanation: t(`estimate.${evidenceStrength}Shift`),
  };
}

/**
 * Returns, in this order: confirmations, counters by descending |logLikelihoodRatio|, other hints, and the change in
 * P(≥4).
 */
export function describeReasons(
  context: DescriptionContext,
  { hintCounts, allowedSettings }: PlaySessionSnapshot,
  estimate: SettingEstimate,
): Reason[] {
  const { model, t, language } = context;
  const hintReasons = listHintTallies(model, hintCounts).map((tally) => describeHint(context, tally));
  if (allowedSettings) {
    const explanation = formatAllowedSettings(model, allowedSettings, language);
    hintReasons.push({ kind: 'confirmation', title: t('hints.enteredByPlayer'), explanation });
  }
  const counterReasons = estimate.evidence
    .filter(({ count, trials }) => count > 0 || trials > 0)
    .sort((left, right) => Math.abs(right.logLikelihoodRatio) - Math.abs(left.logLikelihoodRatio))
    .map((evidence) => describeCounter(context, evidence));
  return [
    ...hintReasons.filter(({ kind }) => kind === 'confirmation'),
    ...counterReasons,
    ...hintReasons.filter(({ kind }) => kind !== 'confirmation'),
    describeShift(t, estimate),
  ];
}
