import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, type TextVariant } from '@/components/ui';
import { TONES, type Tone } from '@/constants/theme';
import { joinDetails } from '@/utils/join-details';

/** A small tile stacks in a column, and medium ones wrap two to a row. */
export type CounterTileSize = 'small' | 'medium' | 'large';

const SIZES: Record<CounterTileSize, { className: string; variant: TextVariant }> = {
  small: { className: 'grow justify-between px-2.5 py-1.5', variant: 'figure' },
  medium: { className: 'w-[40%] grow px-3 py-2', variant: 'figureLarge' },
  large: { className: 'min-h-36 flex-[1.6] justify-between px-3 py-2.5', variant: 'figureDisplay' },
};

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-2';

type CounterTileProps = {
  size: CounterTileSize;
  tone: Tone;
  label: string;
  countText: string;
  rateText: string;
  /** What the counts say about the setting. */
  comment?: string;
  /** How to recognise the event, and since when it is counted. */
  caption?: string;
  pendingText?: string;
  /** Marks a tile that counts among tiles that do not. */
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
  pendingText,
  hasPlusIcon = false,
  isDisabled,
  onPress,
  onLongPress,
}: CounterTileProps): ReactElement {
  const { t } = useTranslation();
  const { className, variant } = SIZES[size];
  const countFigure = (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
      {countText}
    </Text>
  );
  return (
    <Card
      tone={isDisabled ? 'neutral' : tone}
      aria-label={joinDetails(`${label} ${countText}`, rateText, pendingText, comment, caption)}
      accessibilityHint={t('counter.tileHint')}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      className={className}
    >
      <View className={ROW_CLASS_NAME}>
        <Text
          variant={size === 'small' ? 'labelTiny' : 'labelSmall'}
          color={TONES[tone].content}
          className="max-w-full"
        >
          {label}
        </Text>
        {comment !== undefined && (
          <Text variant="caption" color="textSecondary">
            {comment}
          </Text>
        )}
      </View>
      {size === 'large' && countFigure}
      <View className={ROW_CLASS_NAME}>
        {size !== 'large' && (
          <View className="flex-row items-center gap-1.5">
            {hasPlusIcon && <Icon name="add-circle" size={22} color={TONES[tone].content} />}
            {countFigure}
          </View>
        )}
        <Text variant={size === 'large' ? 'figureSmall' : 'figureTiny'} color="textSecondary">
          {rateText}
        </Text>
        {Boolean(caption || pendingText) && (
          <Text variant="caption" color="textTertiary" className={size === 'large' ? 'max-w-full' : 'w-full'}>
            {caption}{' '}
            <Text variant="caption" color="warning">
              {pendingText}
            </Text>
          </Text>
        )}
      </View>
    </Card>
  );
}
