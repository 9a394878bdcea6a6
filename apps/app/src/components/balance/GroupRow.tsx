import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, DivergingBar, Icon, Text } from '@/components/ui';
import { useGroupTitle } from '@/hooks/balance/use-group-title';
import type { BalanceGroup, Grouping } from '@/utils/balance/groups';
import { formatPercent } from '@/utils/format-number';
import { WinLossText } from './WinLossText';

type GroupRowProps = {
  group: BalanceGroup;
  grouping: Grouping;
  /** The positive amount that fills one half of the bar: losses extend left of its centre, wins right. */
  scaleYen: number;
  onPress: (title: string) => void;
};

export function GroupRow({ group, grouping, scaleYen, onPress }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const title = useGroupTitle(group, grouping);
  const { balanceYen, returnRate } = group.totals;
  return (
    <Card testID="balance-group" onPress={() => onPress(title)} className="mt-2 gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <BalanceText yen={balanceYen} />
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </View>
      <DivergingBar value={balanceYen} fullScale={scaleYen} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <WinLossText totals={group.totals} />
        {returnRate !== null && (
          <Text variant="caption" color="textSecondary">
            {t('balance.returnRate')} {formatPercent(returnRate, 1)}
          </Text>
        )}
      </View>
    </Card>
  );
}
