import type { Coordinates } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hall } from '@/api/generated/client';
import { Notice, PagedList } from '@/components/ui';
import { useMissionHallIds } from '@/hooks/cards/use-missions';
import type { PagedListState } from '@/hooks/use-paged-list';
import { HallListSkeleton } from './HallListSkeleton';
import { HallRow } from './HallRow';
import { SelectedHallRow } from './SelectedHallRow';

type HallListProps = {
  list: PagedListState<Hall>;
  origin: Coordinates | undefined;
  /** This hall is pinned above the others. */
  selectedHallId: string | undefined;
  header: ReactNode;
  emptyState: ReactElement;
};

export function HallList({ list, origin, selectedHallId, header, emptyState }: HallListProps): ReactElement {
  const { t } = useTranslation();
  const missionHallIds = useMissionHallIds();
  const isCachedOnly = list.items !== undefined && (list.isPaused || list.error !== null);

  return (
    <>
      {selectedHallId && (
        <SelectedHallRow
          hallId={selectedHallId}
          origin={origin}
          hasMission={missionHallIds.has(selectedHallId)}
        />
      )}
      <PagedList
        list={list}
        renderItem={(hall) =>
          hall.id === selectedHallId ? (
            <View />
          ) : (
            <HallRow hall={hall} origin={origin} hasMission={missionHallIds.has(hall.id)} />
          )
        }
        skeleton={<HallListSkeleton />}
        emptyState={emptyState}
        header={
          <View className="gap-2">
            {header}
            {isCachedOnly && <Notice tone="warning" icon="cloud-offline" message={t('halls.cachedOnly')} />}
          </View>
        }
      />
    </>
  );
}
