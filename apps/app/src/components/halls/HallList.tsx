import type { Coordinates } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Hall } from '@/api/generated/client';
import { List, RefreshControl } from '@/components/ui';
import { useMissionHallIds } from '@/hooks/cards/use-missions';
import type { DirectoryState } from '@/hooks/halls/use-hall-directory';
import { useIsOnline } from '@/hooks/use-is-online';
import { DirectoryPlaceholder } from './DirectoryPlaceholder';
import { HallRow } from './HallRow';

type HallListProps = {
  directory: DirectoryState;
  halls: Hall[] | undefined;
  origin: Coordinates | undefined;
  /** This hall is pinned above the others. */
  selection: Hall | undefined;
  header: ReactElement;
  footer: ReactElement;
  emptyState: ReactElement | null;
};

export function HallList({
  directory,
  halls,
  origin,
  selection,
  header,
  footer,
  emptyState,
}: HallListProps): ReactElement {
  const missionHallIds = useMissionHallIds();
  const isOnline = useIsOnline();
  const refresh = useMutation({ mutationFn: () => directory.refetch() });

  function renderHall(hall: Hall): ReactElement {
    return (
      <HallRow
        hall={hall}
        origin={origin}
        hasMission={missionHallIds.has(hall.id)}
        isSelected={hall === selection}
      />
    );
  }

  function renderPlaceholder(): ReactElement | null {
    if (!halls) return <DirectoryPlaceholder directory={directory} />;
    return halls.length === 0 ? emptyState : null;
  }

  return (
    <>
      {selection && renderHall(selection)}
      <List
        data={halls?.filter((hall) => hall !== selection) ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderHall(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={halls && footer}
        refreshControl={
          <RefreshControl refreshing={refresh.isPending && isOnline} onRefresh={refresh.mutate} />
        }
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </>
  );
}
