import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton, EmptyState, Screen } from '@/components/ui';

type MissingRecordProps = { isLoading?: boolean };

/** The whole screen for a device record that is still loading or no longer exists. */
export function MissingRecord({ isLoading = false }: MissingRecordProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      {isLoading ? (
        <CardListSkeleton />
      ) : (
        <EmptyState
          icon="document-outline"
          title={t('playSessions.missingTitle')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
