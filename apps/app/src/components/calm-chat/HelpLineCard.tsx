import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import type { HelpLine } from '@/constants/help-lines';
import { CallButton } from './CallButton';

type HelpLineCardProps = { helpLine: HelpLine };

export function HelpLineCard({ helpLine }: HelpLineCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label">{t(`helpLines.${helpLine.id}Name`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`helpLines.${helpLine.id}Details`)}
        </Text>
      </View>
      <CallButton phoneNumber={helpLine.phoneNumber} />
      {'regionalNumber' in helpLine && (
        <View className="gap-1.5">
          <Text variant="bodySmall" color="textSecondary">
            {t(`helpLines.${helpLine.id}Region`)}
          </Text>
          <CallButton phoneNumber={helpLine.regionalNumber} size="small" />
        </View>
      )}
    </Card>
  );
}
