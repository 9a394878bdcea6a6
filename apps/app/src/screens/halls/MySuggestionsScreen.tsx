import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnSuggestionList } from '@/components/halls/suggestions/OwnSuggestionList';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';

export function MySuggestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  return (
    <Screen>
      <ScreenHeader title={t('mySuggestions.title')} />
      {user ? (
        <OwnSuggestionList />
      ) : (
        <EmptyState
          icon="person"
          title={t('mySuggestions.signInTitle')}
          action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
