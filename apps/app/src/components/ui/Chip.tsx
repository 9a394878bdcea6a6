import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'button' | 'tab';
};

export function Chip({ label, onPress, isSelected = false, icon, role = 'button' }: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
  return (
    <Pressable
      role={role}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary/50 bg-primaryContainer' : 'border-border',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="labelSmall" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
