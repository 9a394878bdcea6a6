import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Text } from './Text';

type SwitchRowProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isHeading?: boolean;
};

export function SwitchRow({ label, isOn, onChange, isHeading = false }: SwitchRowProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Text
        variant={isHeading ? 'label' : 'bodySmall'}
        color={isHeading ? 'textPrimary' : 'textSecondary'}
        className="flex-1"
      >
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: COLORS.textTertiary, true: COLORS.success }}
        thumbColor={COLORS.textPrimary}
        ios_backgroundColor={COLORS.border}
      />
    </View>
  );
}
