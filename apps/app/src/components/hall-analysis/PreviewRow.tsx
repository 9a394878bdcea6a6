import { isPlayed, type HallRow } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatGames } from '@/utils/format-number';
import { formatDiff } from '@/utils/hall-analysis/format-statistics';
import { joinDetails } from '@/utils/join-details';

type PreviewRowProps = { row: HallRow; onRemove?: () => void };

export function PreviewRow({ row, onRemove }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { unit, modelName, games, diff, big, reg } = row;
  return (
    <View className="mx-4 flex-row items-center gap-3 border-b border-border py-2">
      <Text variant="figureSmall" color="textSecondary" className="min-w-9">
        {unit}
      </Text>
      <View className="flex-1">
        <Text variant="labelSmall" color={modelName ? 'textPrimary' : 'textTertiary'} numberOfLines={1}>
          {modelName || t('hallAnalysis.unknownModel')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {isPlayed(row)
            ? joinDetails(
                formatGames(games),
                big !== undefined && `BB ${big}`,
                reg !== undefined && `RB ${reg}`,
              )
            : t('hallAnalysis.unplayed')}
        </Text>
      </View>
      <Text variant="figureSmall" color={getSignColor(diff)}>
        {formatDiff(diff)}
      </Text>
      {onRemove && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('hallAnalysis.removeRow', { unit })}
          onPress={onRemove}
          className="-mx-2"
        />
      )}
    </View>
  );
}
