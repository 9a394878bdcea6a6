import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';

/** A header action. Its label is below the icon so that the title keeps its width on a small phone. */
export function HelpLinesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('helpLines.headerLabel')}
      onPress={() => navigation.navigate('HelpLines')}
      className="min-h-11 min-w-11 items-center justify-center rounded-xl bg-infoContainer px-2.5 active:opacity-60"
    >
      <Icon name="call" size={16} color="info" />
      <Text variant="caption" color="info">
        {t('helpLines.headerLabel')}
      </Text>
    </Pressable>
  );
}
