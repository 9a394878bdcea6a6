import { getSettingLabel, type SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { COLORS, SETTING_COLORS } from '@/constants/theme';

export const SETTING_BADGE_SIZE = 20;

type SettingBadgeProps = { model: SlotModel; setting: number; isExcluded?: boolean };

export function SettingBadge({ model, setting, isExcluded = false }: SettingBadgeProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-md"
      style={{
        width: SETTING_BADGE_SIZE,
        minHeight: SETTING_BADGE_SIZE,
        backgroundColor: isExcluded ? COLORS.surfaceRaised : SETTING_COLORS[setting - 1],
      }}
    >
      <Text variant="numberTiny" color={isExcluded ? 'textTertiary' : 'background'}>
        {isExcluded ? '·' : getSettingLabel(model, setting)}
      </Text>
    </View>
  );
}
