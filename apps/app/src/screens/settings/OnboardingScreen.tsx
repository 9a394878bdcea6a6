import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LanguageChip } from '@/components/settings/LanguageChip';
import { BrandMark, Card, IconBadge, Screen, ScreenScrollView, Text, type IconName } from '@/components/ui';
import { APP_NAME } from '@/constants/brand';
import type { Tone } from '@/constants/theme';
import { updateDevice, type Device } from '@/stores/settings/device';

const CHOICES: { startTab: Device['startTab']; icon: IconName; tone: Tone }[] = [
  { startTab: 'estimate', icon: 'stats-chart', tone: 'primary' },
  { startTab: 'feed', icon: 'chatbubbles', tone: 'secondary' },
  { startTab: 'halls', icon: 'location', tone: 'success' },
  { startTab: 'guide', icon: 'language', tone: 'warning' },
];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGlow>
      <ScreenScrollView>
        <View className="items-end">
          <LanguageChip />
        </View>
        <View className="items-center gap-1 pb-4">
          <BrandMark size={88} />
          <Text variant="wordmark">{APP_NAME}</Text>
          <Text color="textSecondary" className="text-center">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <Text role="heading" variant="heading">
          {t('onboarding.question')}
        </Text>
        <View className="flex-row flex-wrap gap-3">
          {CHOICES.map(({ startTab, icon, tone }) => (
            <Card
              key={startTab}
              onPress={() => updateDevice({ startTab, onboarded: true })}
              className="min-h-40 grow basis-2/5 gap-1 p-4"
            >
              <IconBadge icon={icon} tone={tone} />
              <Text variant="heading" className="mt-3">
                {t(`onboarding.${startTab}Title`)}
              </Text>
              <Text variant="bodySmall" color="textTertiary">
                {t(`onboarding.${startTab}Body`)}
              </Text>
            </Card>
          ))}
        </View>
        <Text variant="caption" color="textTertiary" className="mt-auto pt-2 text-center">
          {t('onboarding.footer')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
