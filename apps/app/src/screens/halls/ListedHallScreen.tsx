import { useNavigation } from '@react-navigation/native';
import { isActiveHall } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckinButton } from '@/components/cards/missions/CheckinButton';
import { HallMissions } from '@/components/cards/missions/HallMissions';
import { FavoriteButton } from '@/components/halls/FavoriteButton';
import { HallActions } from '@/components/halls/HallActions';
import { HallDetailsCard } from '@/components/halls/HallDetailsCard';
import { HallHeading } from '@/components/halls/HallHeading';
import { InactiveHallNotice } from '@/components/halls/InactiveHallNotice';
import { InstalledModels } from '@/components/halls/InstalledModels';
import { OwnHallSuggestions } from '@/components/halls/suggestions/OwnHallSuggestions';
import { SuggestionTopicSheet } from '@/components/halls/suggestions/SuggestionTopicSheet';
import { MyHallSection } from '@/components/my-hall/MyHallSection';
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
import { useLatestPosition } from '@/hooks/halls/use-latest-position';
import { getDirectionsUrl } from '@/utils/halls/directions-url';

type ListedHallScreenProps = { hallId: string };

export function ListedHallScreen({ hallId }: ListedHallScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hallState = useHall(hallId);
  const { hall, detail, isMissing, hasFailed, error, refetch } = hallState;
  const { position, reportPosition } = useLatestPosition();
  const { topic, openTopic, closeTopic } = useSuggestionTopic(hallId);
  const refresh = useHallRefresh(hallId);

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
          <HallHeading hall={hall} userPosition={position} />
          {!isActiveHall(hall) && <InactiveHallNotice hall={hall} onSuggest={openTopic} />}
          <MyHallSection hall={{ id: hall.id, name: hall.name }} />
          {!hall.isClosed && (
            <>
              <HallActions hall={hall} directionsUrl={getDirectionsUrl(hall)} />
              <HallDetailsCard
                hall={hall}
                confirmationDates={detail?.confirmationDates}
                userPosition={position}
                onSuggest={openTopic}
              />
              <InstalledModels hallState={hallState} onSuggest={() => openTopic('installedModels')} />
            </>
          )}
          <OwnHallSuggestions hallId={hall.id} />
          {!hall.isClosed && <HallMissions hallId={hall.id} />}
          <RecentPosts hall={hall} />
        </ScreenScrollView>
        {!hall.isClosed && (
          <ScreenFooter>
            <CheckinButton hall={hall} onLocate={reportPosition} />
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
      <ScreenHeader title={t('halls.hall')} actions={hall && <FavoriteButton hall={hall} />} />
      {renderContent()}
    </Screen>
  );
}
