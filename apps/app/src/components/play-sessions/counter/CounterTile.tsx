import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, type TextVariant } from '@/components/ui';
import { TONES, type Tone } from '@/constants/theme';
import { NO_VALUE } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

/** A small tile stacks in a column, and medium ones wrap two to a row. */
export type CounterTileSize = 'small' | 'medium' | 'large';

type SizeStyle = { className: string; variant: TextVariant; rateVariant: TextVariant };

const SIZES: Record<CounterTileSize, SizeStyle> = {
  small: {
    className: 'grow justify-between px-2.5 py-1.5',
    variant: 'number',
    rateVariant: 'numberTiny',
  },
  medium: {
    className: 'w-[40%] grow justify-between px-3 py-1.5',
    variant: 'numberLarge',
    rateVariant: 'numberSmall',
  },
  large: { className: 'flex-[1.4] px-3 py-2', variant: 'numberDisplay', rateVariant: 'number' },
};

const FOUR_DIGIT_STYLE = { fontSize: 50 };

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-2';

type CounterTileProps = {
  size: CounterTileSize;
  tone: Tone;
  label: string;
  countText: string;
  rateText: string;
  /** What the counts say about the setting. */
  comment?: string;
  /** How to recognise the event. */
  caption?: string;
  rangeText?: string;
  pendingText?: string;
  /** Marks the tile that increments on a tap when the tiles beside it open a sheet. */
  hasPlusIcon?: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

export function CounterTile({
  size,
  tone,
  label,
  countText,
  rateText,
  comment,
  caption,
  rangeText,
  pendingText,
  hasPlusIcon = false,
  isDisabled,
  onPress,
  onLongPress,
}: CounterTileProps): ReactElement {
  const { t } = useTranslation();
  const { className, variant, rateVariant } = SIZES[size];
  const isLarge = size === 'large';
  const isCounted = countText !== NO_VALUE;
  // A no-break space keeps the row's height, so the first tap moves no tile.
  const placeholder = isLarge ? '0' : '\u00a0';
  const { content } = TONES[tone];
  return (
    <Card
      tone={isDisabled ? 'neutral' : tone}
      aria-label={joinDetails(`${label} ${countText}`, rateText, pendingText, comment, caption, rangeText)}
      accessibilityHint={t('counter.tileHint')}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      className={className}
    >
      <View className={ROW_CLASS_NAME}>
        <Text variant={size === 'small' ? 'labelTiny' : 'labelSmall'} color={content} className="max-w-full">
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textTertiary" className="grow">
            {caption}
          </Text>
        )}
        {comment !== undefined && (
          <Text variant="caption" color="textSecondary">
            {comment}
          </Text>
        )}
      </View>
      <View className={ROW_CLASS_NAME}>
        <View className="flex-row items-center gap-1.5">
          {(hasPlusIcon || (!isCounted && size === 'medium')) && (
            <Icon name="add-circle" size={18} color={content} />
          )}
          <Text
            variant={variant}
            color={isCounted ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={isLarge && countText.length > 3 ? FOUR_DIGIT_STYLE : undefined}
          >
            {isCounted ? countText : placeholder}
          </Text>
        </View>
        <Text
          variant={isCounted ? rateVariant : 'caption'}
          color="textSecondary"
          className={isLarge ? 'w-full' : undefined}
        >
          {isLarge && !isCounted && !isDisabled ? t('counter.tapToCount') : rateText}
        </Text>
      </View>
      {(isLarge || rangeText !== undefined || pendingText !== undefined) && (
        <View className={`${ROW_CLASS_NAME} min-h-[17px]`}>
          <Text variant="caption" color="warning">
            {pendingText}
          </Text>
          <Text variant="caption" color="textTertiary">
            {rangeText}
          </Text>
        </View>
      )}
    </Card>
  );
}
