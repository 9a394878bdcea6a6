import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import type { HelpLine } from '@/constants/help-lines';
import { showToast } from '@/utils/toast';

type HelpLineCardProps = { helpLine: HelpLine };

export function HelpLineCard({ helpLine: { id, phoneNumber } }: HelpLineCardProps): ReactElement {
  const { t } = useTranslation();

  function openDialer(): void {
    openURL(`tel:${phoneNumber.replaceAll('-', '')}`).catch(() =>
      showToast('info', t('helpLines.callFailed', { phoneNumber })),
    );
  }

  return (
    <Card>
      <View className="gap-1">
        <Text variant="label">{t(`helpLines.${id}Name`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`helpLines.${id}Details`)}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon="call"
        label={phoneNumber}
        accessibilityLabel={t('helpLines.call', { phoneNumber })}
        onPress={openDialer}
      />
    </Card>
  );
}
