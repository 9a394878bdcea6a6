import type { PlayTotals } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatPayoutRate } from '@/utils/format-number';
import { formatAverageGames, formatDiff } from '@/utils/hall-analysis/format-statistics';

type MeansRowProps = { totals: PlayTotals; isMuted?: boolean };

/** Shows `totals` per played unit and day. */
export function MeansRow({ totals, isMuted = false }: MeansRowProps): ReactElement {
  const { t } = useTranslation();
  const { meanDiff, payoutRate, winCount, unitCount } = totals;
  const color = isMuted ? 'textTertiary' : 'textPrimary';
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      {meanDiff !== null && (
        <Stat
          label={t('hallAnalysis.meanDiff')}
          value={formatDiff(meanDiff)}
          color={isMuted ? color : getSignColor(Math.round(meanDiff))}
        />
      )}
      <Stat label={t('hallAnalysis.averageGames')} value={formatAverageGames(totals)} color={color} />
      {meanDiff !== null && (
        <>
          <Stat label={t('hallAnalysis.payoutRate')} value={formatPayoutRate(payoutRate)} color={color} />
          <Stat label={t('hallAnalysis.wins')} value={`${winCount}/${unitCount}`} color={color} />
        </>
      )}
    </View>
  );
}
