import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { formatCeilingCount, getCeilingName } from '@/i18n/catalog-labels';
import { formatNumber, formatPayoutRate, formatPercent, NO_VALUE } from '@/utils/format-number';
import type { RankedSeat } from '@/utils/hall-analysis/seats/rank-seats';
import type { SeatField } from '@/utils/hall-analysis/seats/seats';
import { joinDetails } from '@/utils/join-details';

/**
 * Shared by the rows and the header. Their font scale is capped at MAX_COLUMN_FONT_SCALE, so that the text fits
 * these widths and the columns stay aligned.
 */
export const SEAT_COLUMN_CLASSES: Record<SeatField, string> = {
  unit: 'min-w-10',
  games: 'min-w-[52px] text-right',
  big: 'min-w-6 text-right',
  reg: 'min-w-6 text-right',
  ceilingCount: 'min-w-[52px] text-right',
  misses: 'min-w-11 text-right',
};
export const MAX_COLUMN_FONT_SCALE = 1.1;

type SeatRowProps = {
  rankedSeat: RankedSeat;
  fields: SeatField[];
  isSelected: boolean;
  onSelect: () => void;
  /** Shown while the row is selected. */
  actions: ReactNode;
};

export function SeatRow({ rankedSeat, fields, isSelected, onSelect, actions }: SeatRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { seat, score } = rankedSeat;

  function describeSeat(): { value: string; detail: string } {
    if (rankedSeat.kind === 'implausible') return { value: NO_VALUE, detail: t('seats.implausible') };
    if (rankedSeat.kind === 'estimate') {
      const payoutRate = formatPayoutRate(rankedSeat.payoutRate);
      return { value: formatPercent(score), detail: t('seats.expectedPayout', { payoutRate }) };
    }
    const { ceiling, limit, remaining } = rankedSeat.distance;
    return {
      value: formatCeilingCount(ceiling, remaining, language),
      detail: joinDetails(getCeilingName(ceiling, language), formatCeilingCount(ceiling, limit, language)),
    };
  }

  const { value, detail } = describeSeat();
  return (
    <View className={clsx('rounded-card border bg-surface', isSelected ? 'border-primary' : 'border-border')}>
      <Pressable
        role="button"
        aria-selected={isSelected}
        testID="seat-row"
        onPress={() => onSelect()}
        className="min-h-11 flex-row items-center gap-2 px-3 active:opacity-60"
      >
        {fields.map((field) => (
          <Text
            key={field}
            variant="number"
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            className={SEAT_COLUMN_CLASSES[field]}
          >
            {field === 'unit' ? seat.unit : formatNumber(seat[field])}
          </Text>
        ))}
        <View aria-hidden className="ml-1 h-2 flex-1 overflow-hidden rounded-full bg-border">
          <LinearGradient
            colors={[COLORS.secondary, COLORS.primary]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ width: `${score * 100}%`, height: '100%', borderRadius: 4 }}
          />
        </View>
        <Text
          variant="number"
          className={clsx('shrink text-right', rankedSeat.kind === 'distance' ? 'min-w-16' : 'min-w-9')}
        >
          {value}
        </Text>
      </Pressable>
      {(isSelected || rankedSeat.kind === 'implausible') && (
        <View className="flex-row flex-wrap items-center justify-end gap-y-1 px-3 pb-2">
          <Text
            variant="bodySmall"
            color={rankedSeat.kind === 'implausible' ? 'warning' : 'textSecondary'}
            className="shrink grow"
          >
            {detail}
          </Text>
          {isSelected && <View className="flex-row items-center">{actions}</View>}
        </View>
      )}
    </View>
  );
}
