import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, Screen, ScreenHeader, ScreenScrollView, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { MessageKey } from '@/i18n/i18n';

export type LegalSection = { icon: IconName; tone: Tone; titleKey: MessageKey; bodyKey: MessageKey };

/** `children` appears above the sections. */
type LegalPageProps = { title: string; sections: LegalSection[]; children: ReactNode };

export function LegalPage({ title, sections, children }: LegalPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        {children}
        {sections.map(({ icon, tone, titleKey, bodyKey }) => (
          <View key={titleKey} className="flex-row gap-3 py-1.5">
            <IconBadge icon={icon} tone={tone} size={36} />
            <View className="flex-1 gap-1">
              <Text role="heading" variant="label">
                {t(titleKey)}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(bodyKey)}
              </Text>
            </View>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
