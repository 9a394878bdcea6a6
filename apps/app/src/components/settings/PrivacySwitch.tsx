import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';

type PrivacySwitchProps = {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function PrivacySwitch({ title, description, isOn, onChange }: PrivacySwitchProps): ReactElement {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: COLORS.textTertiary, true: COLORS.success }}
          thumbColor={COLORS.textPrimary}
          ios_backgroundColor={COLORS.border}
        />
      </View>
      <Text variant="bodySmall" color="textTertiary">
        {description}
      </Text>
    </Card>
  );
}
