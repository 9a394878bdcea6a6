import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, type TextVariant } from '@/components/ui';
import { TONES, type Tone } from '@/constants/theme';
import { joinDetails } from '@/utils/join-details';

export type CounterTileSize = 'small' | 'medium' | 'large';

const SIZES: Record<CounterTileSize, { className: string; bodyClassName: string; variant: TextVariant }> = {
  small: {
    className: 'grow justify-between px-2.5 py-1.5',
    bodyClassName: 'flex-row flex-wrap items-center justify-between gap-x-1',
    variant: 'figure',
  },
  medium: { className: 'flex-1 px-3 py-2.5', bodyClassName: '', variant: 'figureLarge' },
  large: {
    className: 'min-h-36 flex-[1.6] px-3 py-2.5',
    bodyClassName: 'grow justify-center',
    variant: 'figureDisplay',
  },
};

type CounterTileProps = {
  size: CounterTileSize;
  tone: Tone;
  label: string;
  countText: string;
  rateText: string;
  comment?: string;
  pendingText?: string;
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
  pendingText,
  isDisabled,
  onPress,
  onLongPress,
}: CounterTileProps): ReactElement {
  const { t } = useTranslation();
  const { className, bodyClassName, variant } = SIZES[size];
  return (
    <Card
      tone={isDisabled ? 'neutral' : tone}
      aria-label={joinDetails(`${label} ${countText}`, rateText, pendingText, comment)}
      accessibilityHint={t('counter.tileHint')}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      className={className}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant={size === 'small' ? 'labelTiny' : 'labelSmall'}
          color={TONES[tone].content}
          className="max-w-full"
        >
          {label}
        </Text>
        {size !== 'small' && (
          <Text variant="caption" color="textSecondary">
            {comment}
          </Text>
        )}
      </View>
      <View className={bodyClassName}>
        <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
          {countText}
        </Text>
        {size !== 'large' && (
          <Text variant="figureTiny" color={pendingText ? 'warning' : 'textSecondary'}>
            {pendingText ?? rateText}
          </Text>
        )}
      </View>
      {size === 'large' && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="figureSmall" color="textSecondary">
            {rateText}
          </Text>
          <Text variant="caption" color="warning">
            {pendingText}
          </Text>
        </View>
      )}
    </Card>
  );
}
