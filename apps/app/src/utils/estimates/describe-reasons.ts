import {
  getCounter,
  getHighProbability,
  getSettingHints,
  getSettingLabel,
  type Evidence,
  type Language,
  type PlaySessionSnapshot,
  type SettingEstimate,
  type SlotModel,
} from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatNumber, formatPercent, formatPreciseRate, formatSignedNumber } from '@/utils/format-number';

export type Reason = {
  kind: Evidence['direction'] | 'excluded' | 'hint' | 'shift';
  title: string;
  explanation: string;
};

type ReasonContext = { model: SlotModel; t: TFunction; language: Language };

/** Formats three or more consecutive settings as a range and others as a list. */
export function formatSettings(model: SlotModel, settings: number[]): string {
  const labels = settings.map((setting) => getSettingLabel(model, setting));
  const isRange = settings.length > 2 && settings.every((setting, index) => setting === settings[0] + index);
  return isRange ? `${labels[0]}-${labels[labels.length - 1]}` : labels.join('/');
}

function describeCounter({ model, t, language }: ReasonContext, evidence: Evidence): Reason {
  const { count, trials, status, direction, nearestSettings } = evidence;
  const counter = getCounter(model.counters, evidence.counterKey);
  const figure = count === 0 ? `0/${formatNumber(trials)}` : formatPreciseRate(trials / count);
  const title = `${getCatalogLabel(counter, language)} ${counter.subsetOf ? `×${count}` : figure}`;

  if (status === 'outlier') return { kind: 'excluded', title, explanation: t('estimate.outlierReason') };
  if (status === 'correlated') return { kind: 'neutral', title, explanation: t('estimate.correlatedReason') };
  if (counter.subsetOf)
    return { kind: direction, title, explanation: t(`estimate.${direction}SubsetReason`) };

  const rate = formatPreciseRate(counter.denominators[model.settings.indexOf(nearestSettings[0])]);
  return {
    kind: direction,
    title,
    explanation: t(`estimate.${direction}Reason`, { settings: formatSettings(model, nearestSettings), rate }),
  };
}

function describeShift(t: TFunction, { startingHighProbability: start, probs }: SettingEstimate): Reason {
  const end = getHighProbability(probs);
  return {
    kind: 'shift',
    title: `${t('estimate.highProbability')} ${formatPercent(start)} → ${formatPercent(end)}`,
    explanation: t('estimate.shiftReason', {
      points: formatSignedNumber(Math.round(end * 100) - Math.round(start * 100)),
    }),
  };
}

/** Returns the hints, then the counters by influence, then the overall shift. */
export function describeReasons(
  context: ReasonContext,
  snapshot: PlaySessionSnapshot,
  estimate: SettingEstimate,
): Reason[] {
  const { model, t, language } = context;
  const hintReasons = getSettingHints(model)
    .filter((hint) => snapshot.settingHintIds?.includes(hint.id))
    .map((hint): Reason => ({
      kind: 'hint',
      title: getCatalogLabel(hint, language),
      explanation: t('estimate.hintReason', { settings: formatSettings(model, hint.allowedSettings) }),
    }));
  const counterReasons = estimate.evidence
    .filter(({ count, trials }) => count > 0 || trials > 0)
    .sort((left, right) => Math.abs(right.logLikelihoodRatio) - Math.abs(left.logLikelihoodRatio))
    .map((evidence) => describeCounter(context, evidence));
  return [...hintReasons, ...counterReasons, describeShift(t, estimate)];
}
