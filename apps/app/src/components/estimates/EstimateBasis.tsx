import { getHighProbability, isCountsOnly, type SettingEstimate } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useTendencyLabel } from '@/hooks/estimates/use-tendency-label';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { LabelledSnapshot } from '@/utils/play-sessions/play-session';
import { VERDICT_STYLES } from './VerdictTag';

type EstimateBasisProps = { snapshot: LabelledSnapshot; estimate: SettingEstimate };

/** Names the distribution behind an estimate. A counts-only estimate is optimistic, so the typical one follows it. */
export function EstimateBasis({ snapshot, estimate }: EstimateBasisProps): ReactElement {
  const { t } = useTranslation();
  const tendencyLabel = useTendencyLabel(snapshot, snapshot.fittedDayCount);
  if (!isCountsOnly(snapshot)) {
    return (
      <Text variant="caption" color="textSecondary">
        {joinDetails(t('estimate.hallTendency'), tendencyLabel)}
      </Text>
    );
  }
  const { probs, verdict } = estimate.typicalHallEstimate;
  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails(t('estimate.countsOnly'), t('estimate.inTypicalHall'))}{' '}
      <Text variant="figureTiny">{formatPercent(getHighProbability(probs))}</Text>{' '}
      <Text variant="labelTiny" color={VERDICT_STYLES[verdict].tone}>
        {t(`estimate.${verdict}`)}
      </Text>
    </Text>
  );
}
