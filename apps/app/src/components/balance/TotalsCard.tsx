import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, Stat } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import type { BalanceTotals } from '@/utils/balance/totals';
import { formatPercent, formatSignedYen, formatYen, NO_VALUE } from '@/utils/format-number';
import { WinLossText } from './WinLossText';

type TotalsCardProps = { totals: BalanceTotals };

export function TotalsCard({ totals }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { balanceYen, investmentYen, payoutYen, returnRate, hourlyYen, winYen, lossYen } = totals;
  return (
    <Card tone="secondary" testID="balance-totals" className="gap-2.5 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <BalanceText yen={balanceYen} variant="numberLarge" />
        <WinLossText totals={totals} />
      </View>
      <View className="flex-row flex-wrap gap-2 border-t border-border pt-2.5">
        <View className="grow gap-2">
          <Stat label={t('money.investment')} value={formatYen(investmentYen)} />
          <Stat label={t('money.payout')} value={formatYen(payoutYen)} />
        </View>
        <View className="grow gap-2">
          <Stat
            label={t('balance.returnRate')}
            value={returnRate === null ? NO_VALUE : formatPercent(returnRate, 1)}
          />
          <Stat
            label={t('balance.hourly')}
            value={hourlyYen === null ? NO_VALUE : formatSignedYen(hourlyYen)}
          />
        </View>
        <View className="grow gap-2">
          <Stat
            label={t('balance.losses')}
            value={formatSignedYen(-lossYen)}
            color={getSignColor(-lossYen)}
          />
          <Stat label={t('balance.wins')} value={formatSignedYen(winYen)} color={getSignColor(winYen)} />
        </View>
      </View>
    </Card>
  );
}
