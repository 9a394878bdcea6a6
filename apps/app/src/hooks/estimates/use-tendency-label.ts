import type { PlaySessionSnapshot } from '@rokuscope/shared';
import { useTranslation } from 'react-i18next';

/** Names the distribution behind `snapshot`. `dayCount` is the number of days behind a fitted one, where known. */
export function useTendencyLabel(
  {
    hallTendency = 'uniform',
    settingDistribution,
  }: Pick<PlaySessionSnapshot, 'hallTendency' | 'settingDistribution'>,
  dayCount: number | undefined,
): string {
  const { t } = useTranslation();
  if (!settingDistribution) return t(`estimate.${hallTendency}`);
  return dayCount === undefined ? t('estimate.fitted') : t('estimate.fittedDays', { dayCount });
}
