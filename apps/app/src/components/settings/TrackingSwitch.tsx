import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useDevice } from '@/hooks/settings/use-device';
import { updateDevice } from '@/stores/settings/device';

export function TrackingSwitch(): ReactElement {
  const { t } = useTranslation();
  const { trackingAllowed } = useDevice();
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('more.tracking')}
        </Text>
        <Switch
          aria-label={t('more.tracking')}
          value={trackingAllowed}
          onValueChange={(isAllowed) => updateDevice({ trackingAllowed: isAllowed })}
          trackColor={{ false: COLORS.textTertiary, true: COLORS.success }}
          thumbColor={COLORS.textPrimary}
          ios_backgroundColor={COLORS.border}
        />
      </View>
      <Text variant="bodySmall" color="textTertiary">
        {t('more.trackingBody')}
      </Text>
    </Card>
  );
}
