import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useSingleActivation } from './use-single-activation';

export type ListRowProps = Pick<PressableProps, 'role' | 'aria-checked'> & {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  description,
  icon,
  tone = 'secondary',
  accessory,
  onPress,
  isDisabled,
  ...props
}: ListRowProps): ReactElement {
  const handlePress = useSingleActivation(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60',
        isDisabled && 'opacity-50',
      )}
      {...props}
    >
      {icon && <IconBadge icon={icon} tone={tone} size={36} />}
      <View className="flex-1">
        <Text variant="label" color={tone === 'error' ? 'error' : 'textPrimary'}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        )}
      </View>
      {accessory ?? <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </Pressable>
  );
}
