import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, Stat, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import type { BalanceTotals } from '@/utils/balance/totals';
import { formatSignedYen, formatYen } from '@/utils/format-number';

type TotalsCardProps = { totals: BalanceTotals };

export function TotalsCard({ totals }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { balanceYen, investmentYen, payoutYen, winYen, lossYen } = totals;
  return (
    <Card tone="secondary" testID="balance-totals">
      <View>
        <BalanceText yen={balanceYen} variant="figureExtraLarge" />
        <Text variant="caption" color="textSecondary">
          {t('playSessions.monthRecord', totals)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-2 border-t border-border pt-3">
        <Stat label={t('playSessions.investment')} value={formatYen(investmentYen)} className="w-1/2" />
        <Stat label={t('playSessions.payout')} value={formatYen(payoutYen)} className="w-1/2" />
        <Stat
          label={t('balance.losses')}
          value={formatSignedYen(-lossYen)}
          color={getSignColor(-lossYen)}
          className="w-1/2"
        />
        <Stat
          label={t('balance.wins')}
          value={formatSignedYen(winYen)}
          color={getSignColor(winYen)}
          className="w-1/2"
        />
      </View>
    </Card>
  );
}
