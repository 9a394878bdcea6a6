import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, DivergingBar, Icon, Text } from '@/components/ui';
import { usePeriodLabel } from '@/hooks/balance/use-period-label';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import type { BalanceGroup, Grouping } from '@/utils/balance/groups';
import { getMonthPeriod } from '@/utils/balance/period';

type GroupRowProps = {
  group: BalanceGroup;
  grouping: Grouping;
  /** The positive amount that fills one half of the bar: losses extend left of its centre, wins right. */
  scaleYen: number;
  onPress?: () => void;
};

export function GroupRow({ group, grouping, scaleYen, onPress }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const [latestSession] = group.sessions;
  const machine = useMachine(latestSession);
  const { balanceYen } = group.totals;

  function getTitle(): string {
    if (grouping === 'model') return machine.name;
    if (grouping === 'hall') return latestSession.hallName ?? t('balance.noHall');
    return getPeriodLabel(getMonthPeriod(group.key));
  }

  return (
    <Card testID="balance-group" onPress={onPress} className="mt-2 gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {getTitle()}
        </Text>
        <BalanceText yen={balanceYen} />
        {onPress && <Icon name="chevron-forward" size={16} color="textTertiary" />}
      </View>
      <DivergingBar value={balanceYen} fullScale={scaleYen} />
      <Text variant="caption" color="textTertiary">
        {t('playSessions.monthRecord', group.totals)}
      </Text>
    </Card>
  );
}
