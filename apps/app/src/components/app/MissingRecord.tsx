import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';

/** The whole screen for a device record that no longer exists. */
export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="document-outline"
        title={t('playSessions.missingTitle')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
