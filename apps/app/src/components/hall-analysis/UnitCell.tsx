import { isPlayed, type UnitStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { COLORS, getSignColor, getTranslucentColor } from '@/constants/theme';
import { formatGames, NO_VALUE } from '@/utils/format-number';
import { formatDiff } from '@/utils/hall-analysis/format-statistics';
import { GRID_COLUMN_COUNT } from '@/utils/hall-analysis/unit-grid';
import { joinDetails } from '@/utils/join-details';

const FULL_TINT_DIFF = 4000;
const MIN_TINT_OPACITY = 0.08;

/** The strongest tint on which the text keeps a contrast of 4.5:1. */
const MAX_TINT_OPACITY = 0.42;

function getBackgroundColor(diff: number | null): string {
  if (!diff) return COLORS.surface;
  const intensity = Math.min(1, Math.abs(diff) / FULL_TINT_DIFF);
  return getTranslucentColor(
    getSignColor(diff),
    MIN_TINT_OPACITY + intensity * (MAX_TINT_OPACITY - MIN_TINT_OPACITY),
  );
}

type UnitCellProps = { unit: UnitStatistics; onPress: () => void };

export function UnitCell({ unit, onPress }: UnitCellProps): ReactElement {
  const { t } = useTranslation();
  const valueText = unit.diff === null ? formatGames(unit.games) : formatDiff(unit.diff);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        t('playSessions.unitLabel', { unit: unit.unit }),
        isPlayed(unit) ? valueText : t('hallAnalysis.unplayed'),
        unit.isLikelyHigh && t('hallAnalysis.likelyHighTag'),
      )}
      onPress={() => onPress()}
      className="p-0.5 active:opacity-60"
      style={{ width: `${100 / GRID_COLUMN_COUNT}%` }}
    >
      <View
        className="h-12 items-center justify-center rounded-[10px] border"
        style={{
          backgroundColor: getBackgroundColor(unit.diff),
          borderColor: unit.isLikelyHigh ? COLORS.warning : COLORS.border,
        }}
      >
        <View className="flex-row items-center gap-0.5">
          {unit.isLikelyHigh && <Icon name="star" size={10} color="warning" />}
          <Text
            variant="numberSmall"
            color={isPlayed(unit) ? 'textPrimary' : 'textTertiary'}
            allowFontScaling={false}
          >
            {unit.unit}
          </Text>
        </View>
        <Text variant="caption" allowFontScaling={false}>
          {isPlayed(unit) ? valueText.replace(',', '') : NO_VALUE}
        </Text>
      </View>
    </Pressable>
  );
}
