import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Text, type TextVariant } from './Text';

type StatProps = {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  accessory?: ReactNode;
  className?: string;
};

export function Stat({
  label,
  value,
  variant = 'number',
  color,
  accessory,
  className,
}: StatProps): ReactElement {
  return (
    <View className={className}>
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Text variant={variant} color={color} className="shrink">
          {value}
        </Text>
        {accessory}
      </View>
    </View>
  );
}
