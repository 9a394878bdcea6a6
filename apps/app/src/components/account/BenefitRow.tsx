import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconBadge, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

type BenefitRowProps = { icon: IconName; tone: Tone; text: string };

export function BenefitRow({ icon, tone, text }: BenefitRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge icon={icon} tone={tone} size={36} />
      <Text variant="bodySmall" color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
