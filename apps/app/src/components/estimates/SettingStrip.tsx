import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SETTING_COLORS } from '@/constants/theme';

type SettingStripProps = { probs: number[] };

/** A stacked bar with one segment per setting, whose width is proportional to its probability. */
export function SettingStrip({ probs }: SettingStripProps): ReactElement {
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
      {SETTING_COLORS.map(
        (color, index) =>
          probs[index] > 0 && (
            <View key={color} style={{ flex: probs[index] * 100, backgroundColor: color }} />
          ),
      )}
    </View>
  );
}
