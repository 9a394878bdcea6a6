import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatAllowedSettings } from '@/utils/estimates/describe-hints';

type ConfirmationBannerProps = { model: SlotModel; allowedSettings: number[] };

/** Shows `allowedSettings`. Renders nothing when it holds all of the model's settings. */
export function ConfirmationBanner({ model, allowedSettings }: ConfirmationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (allowedSettings.length === model.settings.length) return null;
  return (
    <View
      testID="confirmation-banner"
      className="flex-row items-center gap-2 rounded-xl bg-warningContainer px-3 py-1.5"
    >
      <Icon name="trophy" size={16} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {t('hints.confirmed', { meaning: formatAllowedSettings(model, allowedSettings, language) })}
      </Text>
    </View>
  );
}
