import type { Coordinates, Prefecture } from '@rokuscope/shared';
import type { Hall, HallMarker, Station } from '@/api/generated/client';
import type { PagedListState } from '@/hooks/use-paged-list';
import { useRecords } from '@/hooks/use-records';
import { favoriteHallCollection } from '@/stores/halls/halls';
import { filterHalls } from '@/utils/halls/filter-halls';
import { removeDuplicateHalls } from '@/utils/halls/hall-reference';
import { frameHalls, JAPAN_CAMERA, type MapCamera } from '@/utils/halls/map/camera';
import { useHallList, useHallMarkers, useStations } from './use-hall-list';

/** The halls that a search applies to. 'user' covers all of Japan when the position is unknown. */
export type HallScope =
  | { kind: 'user' }
  | { kind: 'favorites' }
  | { kind: 'prefecture'; prefecture: Prefecture }
  | { kind: 'station'; origin: Station }
  | { kind: 'mapArea'; origin: Coordinates };

type HallDirectoryOptions = {
  scope: HallScope;
  query: string;
  /** A model that the halls must have installed. */
  modelId: string | undefined;
  position: Coordinates | undefined;
  isLocating: boolean;
};

type HallDirectory = {
  list: PagedListState<Hall>;
  stations: Station[];
  /** The point that distances are measured from. */
  origin: Coordinates | undefined;
  /** The map shows only the listed halls, and panning it leaves the list unchanged. */
  isFiltered: boolean;
  markers: HallMarker[];
  camera: MapCamera | undefined;
};

/** Derives the list and the map of the Halls screen from one scope and query. */
export function useHallDirectory({
  scope,
  query,
  modelId,
  position,
  isLocating,
}: HallDirectoryOptions): HallDirectory {
  const origin = 'origin' in scope ? scope.origin : position;
  const prefecture = scope.kind === 'prefecture' ? scope.prefecture : undefined;
  const filter = { query, modelId, prefecture, origin };
  const isFavorites = scope.kind === 'favorites';
  const isSearch = query !== '' || isFavorites || prefecture !== undefined;
  const isFiltered = isSearch || modelId !== undefined;
  const isAwaitingOrigin = isLocating && !origin && !isSearch;

  const serverList = useHallList(isFavorites || isAwaitingOrigin ? undefined : filter);
  const favoriteHalls = useRecords(favoriteHallCollection);
  const stations = useStations(isFavorites ? '' : query, prefecture);
  const allMarkers = useHallMarkers();

  const list = isFavorites ? { ...serverList, items: filterHalls(favoriteHalls, filter) } : serverList;
  const halls = list.items ?? [];

  function getCamera(): MapCamera | undefined {
    if (isSearch) return frameHalls(halls);
    if (scope.kind === 'mapArea' && !isFiltered) return undefined;
    return origin ? frameHalls(halls, origin) : JAPAN_CAMERA;
  }

  return {
    list,
    stations,
    origin,
    isFiltered,
    markers: isFiltered
      ? halls.filter(({ isClosed }) => !isClosed)
      : removeDuplicateHalls([...allMarkers, ...halls]),
    camera: getCamera(),
  };
}
