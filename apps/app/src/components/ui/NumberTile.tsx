import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatNumber, NO_VALUE } from '@/utils/format-number';
import { FieldError } from './FieldError';
import { Text } from './Text';

export type NumberTileProps = {
  label: string;
  /** The digits as typed. */
  text: string;
  isSelected: boolean;
  onPress: () => void;
  placeholder?: string;
  /** True for an identifier, such as a unit number, which has no thousands separator. */
  isIdentifier?: boolean;
  error?: string;
  /** Controls shown beside the tile. */
  accessory?: ReactNode;
  className?: string;
};

/** Shows a number that the NumberKeypad edits while the tile is selected. */
export function NumberTile({
  label,
  text,
  isSelected,
  onPress,
  placeholder = NO_VALUE,
  isIdentifier = false,
  error,
  accessory,
  className,
}: NumberTileProps): ReactElement {
  const selectionClassName = isSelected ? 'border-primary' : 'border-border';
  const displayedText = isIdentifier ? text : text.replace(/^\d+/, (digits) => formatNumber(Number(digits)));
  return (
    <View className={clsx('gap-1', className)}>
      <View className="grow flex-row flex-wrap content-stretch items-center gap-x-2">
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={text}
          aria-selected={isSelected}
          onPress={() => onPress()}
          className={clsx(
            'flex-1 justify-between self-stretch rounded-control border bg-background px-3 py-1.5 active:opacity-70',
            accessory ? 'min-w-32' : 'min-w-0',
            error ? 'border-error' : selectionClassName,
          )}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text
            variant="numberMedium"
            color={text === '' ? 'textTertiary' : 'textPrimary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {displayedText || placeholder}
          </Text>
        </Pressable>
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}
