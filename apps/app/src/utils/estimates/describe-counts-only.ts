import { getHighProbability, getVerdict } from '@rokuscope/shared';
import type { TFunction } from 'i18next';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

/** The plain-text label of a counts-only estimate, with the typical hall's P(≥4) and verdict. */
export function describeCountsOnly(t: TFunction, typicalHallProbs: number[], games: number): string {
  const verdict = t(`estimate.${getVerdict(typicalHallProbs, games)}`);
  return joinDetails(
    t('estimate.countsOnly'),
    `${t('estimate.inTypicalHall')} ${formatPercent(getHighProbability(typicalHallProbs))} ${verdict}`,
  );
}
