import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnHallSuggestion } from '@/api/generated/client';
import { EmptyState, PagedList, Skeleton } from '@/components/ui';
import { useOwnSuggestions } from '@/hooks/halls/suggestions/use-own-suggestions';
import { OwnSuggestionCard } from './OwnSuggestionCard';

export function OwnSuggestionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useOwnSuggestions();
  const openHalls = (): void => navigation.navigate('Home', { screen: 'Halls' }, { pop: true });

  function renderSuggestion(suggestion: OwnHallSuggestion): ReactElement {
    const { hallId } = suggestion;
    const openHall = hallId === null ? undefined : () => navigation.navigate('Hall', { hallId });
    return (
      <View className="pt-3">
        <OwnSuggestionCard suggestion={suggestion} hasHallName onPress={openHall} />
      </View>
    );
  }

  return (
    <PagedList
      list={list}
      renderItem={renderSuggestion}
      skeleton={<Skeleton className="mt-3 h-28" />}
      emptyState={
        <EmptyState
          icon="create"
          title={t('mySuggestions.emptyTitle')}
          message={t('mySuggestions.emptyBody')}
          action={{ label: t('halls.browseHalls'), onPress: openHalls }}
        />
      }
    />
  );
}
