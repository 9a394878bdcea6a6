import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { COLORS, PRIMARY_GLOW_STYLE, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSingleActivation } from './use-single-activation';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'danger' | 'plain';

const VARIANTS: Record<ButtonVariant, { className: string; color: ColorName }> = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surfaceRaised', color: 'textPrimary' },
  tonal: { className: 'bg-secondaryContainer', color: 'onSecondaryContainer' },
  danger: { className: 'border border-error/40 bg-errorContainer', color: 'error' },
  plain: { className: '', color: 'onPrimaryContainer' },
};

const SIZE_CLASSES = {
  regular: 'min-h-[52px] rounded-control px-4',
  small: 'min-h-11 rounded-xl px-3',
  floating: 'min-h-[52px] rounded-full px-5',
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Calls `onPress` for every press. By default, the second press of a double tap is ignored. */
  isRepeatable?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  isRepeatable,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { color } = VARIANTS[variant];
  const handlePress = useSingleActivation(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-1 active:opacity-70',
        SIZE_CLASSES[size],
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
      style={variant === 'primary' && size !== 'small' && !isDisabled ? PRIMARY_GLOW_STYLE : undefined}
    >
      {isLoading ? <ActivityIndicator color={COLORS[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={size === 'small' ? 'labelSmall' : 'label'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
