import { isPlayed, type HallRow } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatGames } from '@/utils/format-number';
import { formatDiff } from '@/utils/hall-analysis/format-statistics';
import { joinDetails } from '@/utils/join-details';

type CountsRowProps = { row: HallRow; title: string; hasUnitNumber?: boolean; accessory?: ReactNode };

/** One unit's games, bonuses and diff on one day. */
export function CountsRow({ row, title, hasUnitNumber = false, accessory }: CountsRowProps): ReactElement {
  const { t } = useTranslation();
  const { unit, games, diff, big, reg } = row;
  return (
    <View className="mx-4 flex-row items-center gap-3 border-b border-border py-2">
      {hasUnitNumber && (
        <Text variant="numberSmall" color="textSecondary" className="min-w-9">
          {unit}
        </Text>
      )}
      <View className="flex-1">
        <Text variant="labelSmall" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {isPlayed(row)
            ? joinDetails(
                formatGames(games),
                big !== undefined && `BB\u00a0${big}`,
                reg !== undefined && `RB\u00a0${reg}`,
              )
            : t('hallAnalysis.unplayed')}
        </Text>
      </View>
      <Text variant="numberSmall" color={getSignColor(diff)}>
        {formatDiff(diff)}
      </Text>
      {accessory}
    </View>
  );
}
