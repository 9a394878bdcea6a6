import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';

/** The whole screen for a link to a model that the catalogue lacks. */
export function MissingModel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('models.title')} />
      <EmptyState
        icon="help-circle-outline"
        title={t('models.missingTitle')}
        action={{
          label: t('models.showAll'),
          onPress: () => navigation.dispatch(StackActions.replace('Models')),
        }}
      />
    </Screen>
  );
}
