import {
  hasStationWord,
  isActiveHall,
  searchHalls,
  sortByDistance,
  type Coordinates,
} from '@rokuscope/shared';
import { useMemo } from 'react';
import type { Hall, Station } from '@/api/generated/client';
import type { HallScope } from '@/stores/halls/hall-search';
import { frameHalls, JAPAN_CAMERA, type MapCamera } from '@/utils/halls/map/camera';
import { useFavoriteHallIds } from './use-favorite-halls';
import { useHallDirectory, type DirectoryState } from './use-hall-directory';
import { useStations } from './use-stations';

/** Limits a list that has an origin but no filter, which would otherwise contain every hall in Japan. */
const NEARBY_HALL_COUNT = 50;
const FRAMED_RESULT_COUNT = 10;

type HallSearchOptions = {
  scope: HallScope;
  query: string;
  /** A model that the halls must have installed. */
  modelId: string | undefined;
  position: Coordinates | undefined;
  isLocating: boolean;
};

type HallSearchResult = {
  directory: DirectoryState;
  /** Undefined while the directory or the position is loading. */
  halls: Hall[] | undefined;
  stations: Station[];
  /** The station that was chosen, or that the query names. */
  station: Station | undefined;
  /** The point that distances are measured from. */
  origin: Coordinates | undefined;
  /** True with a query, a model, a prefecture or the favourites. `markers` is then limited to `halls`. */
  isFiltered: boolean;
  markers: Hall[];
  camera: MapCamera | undefined;
};

/** Of the stations that share the best match's name, returns the nearest. */
function chooseStation(stations: Station[], position: Coordinates | undefined): Station | undefined {
  const sameNameStations = stations.filter(({ name }) => name === stations[0].name);
  return (position ? sortByDistance(sameNameStations, position) : sameNameStations).at(0);
}

/** Derives the list and the map of the Halls screen from one scope and query. */
export function useHallSearch({
  scope,
  query,
  modelId,
  position,
  isLocating,
}: HallSearchOptions): HallSearchResult {
  const directory = useHallDirectory();
  const favoriteIds = useFavoriteHallIds();
  const prefecture = scope.kind === 'prefecture' ? scope.prefecture : undefined;
  const isFavorites = scope.kind === 'favorites';
  const isSearch = query !== '' || isFavorites || prefecture !== undefined;
  const isFiltered = isSearch || modelId !== undefined;

  const stations = useStations(isFavorites ? '' : query, prefecture);
  const scopeOrigin = 'origin' in scope ? scope.origin : position;
  const queryStation = hasStationWord(query) ? chooseStation(stations, scopeOrigin) : undefined;
  const origin = queryStation ?? scopeOrigin;

  const allHalls = directory.halls;
  const isAwaitingOrigin = isLocating && !origin && !isSearch;
  const halls = useMemo(() => {
    if (!allHalls || isAwaitingOrigin) return undefined;
    const candidates = isFavorites ? allHalls.filter(({ id }) => favoriteIds.includes(id)) : allHalls;
    const results = searchHalls(candidates, {
      query,
      modelId,
      prefecture,
      origin,
      includesInactive: isFavorites,
    });
    return origin && !isFiltered ? results.slice(0, NEARBY_HALL_COUNT) : results;
  }, [allHalls, favoriteIds, isAwaitingOrigin, isFavorites, isFiltered, modelId, origin, prefecture, query]);

  // Memoised, because each new `markers` array is sent to the native map in full.
  const markedHalls = isFiltered ? halls : allHalls;
  const markers = useMemo(() => markedHalls?.filter(isActiveHall) ?? [], [markedHalls]);

  function getCamera(): MapCamera | undefined {
    if (isSearch)
      return frameHalls(markers.slice(0, query === '' ? undefined : FRAMED_RESULT_COUNT), queryStation);
    if (scope.kind === 'mapArea' && !isFiltered) return undefined;
    return origin ? frameHalls(halls ?? [], origin) : JAPAN_CAMERA;
  }

  return {
    directory,
    halls,
    stations,
    station: queryStation ?? (scope.kind === 'station' ? scope.origin : undefined),
    origin,
    isFiltered,
    markers,
    camera: getCamera(),
  };
}
