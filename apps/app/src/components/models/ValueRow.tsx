import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { COLORS, type ColorName } from '@/constants/theme';

type ValueRowProps = {
  label: string;
  value: string;
  /** From 0 to 1; draws a bar below the value. */
  progress?: number;
  barColor?: ColorName;
};

export function ValueRow({ label, value, progress, barColor = 'secondary' }: ValueRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="bodySmall" color="textSecondary" className="flex-1">
          {label}
        </Text>
        <Text variant="numberSmall">{value}</Text>
      </View>
      {progress !== undefined && <ProgressBar progress={progress} color={COLORS[barColor]} height={6} />}
    </View>
  );
}
