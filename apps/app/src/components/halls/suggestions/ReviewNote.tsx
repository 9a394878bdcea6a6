import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function ReviewNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <Icon name="shield-checkmark-outline" size={16} color="textTertiary" />
      <Text variant="caption" color="textTertiary" className="flex-1">
        {t('hallSuggestions.reviewNote')}
      </Text>
    </View>
  );
}
