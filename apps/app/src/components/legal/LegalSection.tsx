import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconBadge, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

type LegalSectionProps = { icon: IconName; tone: Tone; title: string; body: string };

export function LegalSection({ icon, tone, title, body }: LegalSectionProps): ReactElement {
  return (
    <View className="flex-row gap-3 py-1.5">
      <IconBadge icon={icon} tone={tone} size={36} />
      <View className="flex-1 gap-1">
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {body}
        </Text>
      </View>
    </View>
  );
}
