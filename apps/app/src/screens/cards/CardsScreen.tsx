import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PackInventory } from '@/components/cards/PackInventory';
import { SeriesPreview } from '@/components/cards/SeriesPreview';
import { MissionList } from '@/components/cards/missions/MissionList';
import {
  QueryPlaceholder,
  RefreshControl,
  Screen,
  ScreenScrollView,
  Skeleton,
  TabHeader,
} from '@/components/ui';
import { refreshCardCollection, useCardCollection } from '@/hooks/cards/use-card-collection';
import { refreshMissions, useMissions } from '@/hooks/cards/use-missions';

export function CardsScreen(): ReactElement {
  const { t } = useTranslation();
  const collection = useCardCollection();
  const missions = useMissions();
  const refresh = useMutation({
    mutationFn: () => Promise.all([refreshCardCollection(), refreshMissions()]),
  });

  return (
    <Screen hasGlow>
      <TabHeader title={t('tabs.cards')} />
      <ScreenScrollView
        refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} />}
      >
        {collection.data && missions.data ? (
          <>
            <PackInventory unopenedPacks={collection.data.unopenedPacks} />
            {collection.data.packs.slice(0, 1).map((pack) => (
              <SeriesPreview key={pack.id} pack={pack} />
            ))}
            <MissionList missions={missions.data} />
            {/* Older series follow the missions, which therefore stay near the top. */}
            {collection.data.packs.slice(1).map((pack) => (
              <SeriesPreview key={pack.id} pack={pack} />
            ))}
          </>
        ) : (
          <QueryPlaceholder queries={[collection, missions]}>
            <Skeleton className="h-36" />
            <Skeleton className="h-52" />
            <Skeleton className="h-24" />
            <Skeleton className="h-24" />
          </QueryPlaceholder>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
