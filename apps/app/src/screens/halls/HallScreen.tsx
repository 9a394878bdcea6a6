import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckinButton } from '@/components/cards/missions/CheckinButton';
import { HallMissions } from '@/components/cards/missions/HallMissions';
import { ClosedHallNotice } from '@/components/halls/ClosedHallNotice';
import { FavoriteButton } from '@/components/halls/FavoriteButton';
import { HallActions } from '@/components/halls/HallActions';
import { HallFactsCard } from '@/components/halls/HallFactsCard';
import { HallLocationCard } from '@/components/halls/HallLocationCard';
import { InstalledModels } from '@/components/halls/InstalledModels';
import { SuggestionTopicSheet } from '@/components/halls/suggestions/SuggestionTopicSheet';
import { RecentPosts } from '@/components/posts/RecentPosts';
import {
  EmptyState,
  ErrorState,
  RefreshControl,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
} from '@/components/ui';
import { useSuggestionTopic } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { useHall, useHallRefresh } from '@/hooks/halls/use-hall';

export function HallScreen({ route }: StaticScreenProps<{ hallId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hall, detail, isMissing, hasFailed, error, refetch } = useHall(route.params.hallId);
  const confirmationDates = detail?.confirmationDates;
  const { topic, openTopic, closeTopic } = useSuggestionTopic(route.params.hallId);
  const refresh = useHallRefresh(route.params.hallId);

  function renderContent(): ReactElement {
    if (isMissing) {
      const openHalls = (): void => navigation.navigate('Home', { screen: 'Halls' }, { pop: true });
      return (
        <EmptyState
          icon="location-outline"
          title={t('halls.notFoundTitle')}
          action={{ label: t('halls.browseHalls'), onPress: openHalls }}
        />
      );
    }
    if (!hall && hasFailed) return <ErrorState error={error} onRetry={refetch} />;
    if (!hall) {
      return (
        <ScreenScrollView>
          <Skeleton className="h-64" />
          <Skeleton className="h-20" />
          <Skeleton className="h-20" />
        </ScreenScrollView>
      );
    }
    return (
      <>
        <ScreenScrollView
          refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} />}
        >
          <HallLocationCard
            hall={hall}
            confirmationDate={hall.isClosed ? confirmationDates?.isClosed : confirmationDates?.position}
            onSuggestPosition={() => openTopic('position')}
          />
          {hall.isClosed ? (
            <ClosedHallNotice onSuggestReopening={() => openTopic('closure')} />
          ) : (
            <>
              <HallActions hall={hall} />
              <HallFactsCard hall={hall} confirmationDates={confirmationDates} onSuggest={openTopic} />
              <InstalledModels hallId={hall.id} onSuggest={() => openTopic('installedModels')} />
              <HallMissions hallId={hall.id} />
            </>
          )}
          <RecentPosts hall={hall} />
        </ScreenScrollView>
        {!hall.isClosed && (
          <ScreenFooter>
            <CheckinButton hall={hall} />
          </ScreenFooter>
        )}
        {topic && (
          <SuggestionTopicSheet hall={hall} topic={topic} onSelect={openTopic} onClose={closeTopic} />
        )}
      </>
    );
  }

  return (
    <Screen hasGlow>
      <ScreenHeader title={hall?.name ?? t('halls.hall')} actions={hall && <FavoriteButton hall={hall} />} />
      {renderContent()}
    </Screen>
  );
}
