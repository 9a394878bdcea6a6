import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

type SelectRowProps = { label: string; value: string; onPress: () => void };

/** Shows a choice and opens its picker. */
export function SelectRow({ label, value, onPress }: SelectRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <Text variant="bodySmall" color="textSecondary" className="shrink">
        {label}
      </Text>
      <Text variant="labelSmall" className="flex-1 text-right">
        {value}
      </Text>
      <Icon name="chevron-down" size={16} color="textTertiary" />
    </Pressable>
  );
}
