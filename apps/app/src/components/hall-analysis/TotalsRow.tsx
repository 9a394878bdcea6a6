import type { PlayTotals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatNumber, formatPayoutRate } from '@/utils/format-number';
import { formatAverageGames, formatDiff } from '@/utils/hall-analysis/format-statistics';

type TotalsRowProps = { totals: PlayTotals };

export function TotalsRow({ totals }: TotalsRowProps): ReactElement {
  const { t } = useTranslation();
  const { diff, payoutRate, winCount, unitCount } = totals;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
      <Stat label={t('hallAnalysis.totalDiff')} value={formatDiff(diff)} color={getSignColor(diff)} />
      {winCount === null ? (
        <>
          <Stat label={t('hallAnalysis.averageGames')} value={formatAverageGames(totals)} />
          <Stat label={t('hallAnalysis.playedUnits')} value={formatNumber(unitCount)} />
        </>
      ) : (
        <>
          <Stat label={t('hallAnalysis.payoutRate')} value={formatPayoutRate(payoutRate)} />
          <Stat label={t('hallAnalysis.wins')} value={`${winCount}/${unitCount}`} />
        </>
      )}
    </View>
  );
}
