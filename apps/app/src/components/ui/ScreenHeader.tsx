import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = { title: string; subtitle?: string; actions?: ReactNode };

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton
        icon="chevron-back"
        color="textPrimary"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1 p-1">
        <Text role="heading" variant="heading" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
