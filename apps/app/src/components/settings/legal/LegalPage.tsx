import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge, Screen, ScreenHeader, ScreenScrollView, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

type LegalSection = { icon: IconName; tone: Tone; heading: string; body: string };

/** `children` appears above the sections. */
type LegalPageProps = { title: string; sections: LegalSection[]; children: ReactNode };

export function LegalPage({ title, sections, children }: LegalPageProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        {children}
        {sections.map(({ icon, tone, heading, body }) => (
          <View key={heading} className="flex-row gap-3 py-1.5">
            <IconBadge icon={icon} tone={tone} size={36} />
            <View className="flex-1 gap-1">
              <Text role="heading" variant="label">
                {heading}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {body}
              </Text>
            </View>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
