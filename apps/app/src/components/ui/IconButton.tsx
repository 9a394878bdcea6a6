import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { useSingleActivation } from './use-single-activation';

type IconButtonVariant = 'plain' | 'filled' | 'danger' | 'primary';

const VARIANTS: Record<IconButtonVariant, { className: string; color: ColorName }> = {
  plain: { className: 'h-11 w-11 rounded-full', color: 'textSecondary' },
  filled: {
    className: 'h-[52px] w-[52px] rounded-control border border-border bg-surfaceRaised',
    color: 'textPrimary',
  },
  danger: {
    className: 'h-[52px] w-[52px] rounded-control border border-error bg-errorContainer',
    color: 'error',
  },
  primary: { className: 'h-14 w-14 rounded-full bg-primary', color: 'onPrimary' },
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** Calls `onPress` for every press. By default, the second press of a double tap is ignored. */
  isRepeatable?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  isSelected,
  isRepeatable,
  className,
}: IconButtonProps): ReactElement {
  const handlePress = useSingleActivation(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className={clsx(
        'items-center justify-center active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={24} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
