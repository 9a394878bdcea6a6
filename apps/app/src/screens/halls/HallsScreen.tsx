import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { HallList } from '@/components/halls/HallList';
import { HallListHeader } from '@/components/halls/HallListHeader';
import { HallMap } from '@/components/halls/HallMap';
import { HallSearchBar } from '@/components/halls/HallSearchBar';
import { LocateButton } from '@/components/halls/LocateButton';
import { LocationNotice } from '@/components/halls/LocationNotice';
import { MapListLayout } from '@/components/halls/MapListLayout';
import { ModelFilterChip } from '@/components/halls/ModelFilterChip';
import { NoHalls } from '@/components/halls/NoHalls';
import { PrefectureSheet } from '@/components/halls/PrefectureSheet';
import { StationSuggestions } from '@/components/halls/StationSuggestions';
import { Screen } from '@/components/ui';
import { useHallDirectory, type HallScope } from '@/hooks/halls/use-hall-directory';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { useModel } from '@/hooks/models/use-models';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { hallModelFilterStore, setHallModelFilter } from '@/stores/halls/hall-model-filter';

export function HallsScreen(): ReactElement {
  const modelFilter = useStore(hallModelFilterStore);
  const [text, setText] = useState('');
  const [scope, setScope] = useState<HallScope>({ kind: 'user' });
  const [selectedHallId, setSelectedHallId] = useState<string>();
  const [isChoosingPrefecture, setIsChoosingPrefecture] = useState(false);
  const debouncedText = useDebouncedValue(text);
  const query = text === '' ? '' : debouncedText.trim();
  const isFavorites = scope.kind === 'favorites';
  const model = useModel(isFavorites ? undefined : modelFilter.modelId);
  const { position, failure, requestPosition } = useUserPosition({ shouldPrompt: true });
  const { list, stations, origin, isFiltered, markers, camera } = useHallDirectory({
    scope,
    query,
    modelId: model?.id,
    position,
    isLocating: !position && !failure,
  });
  const selection = markers.find(({ id }) => id === selectedHallId);
  const prefecture = scope.kind === 'prefecture' ? scope.prefecture : undefined;
  const choosePrefecture = (): void => setIsChoosingPrefecture(true);

  function filterByModel(modelId: string | undefined): void {
    setSelectedHallId(undefined);
    setHallModelFilter(modelId);
  }

  function resetSearch(newScope: HallScope): void {
    Keyboard.dismiss();
    setText('');
    setSelectedHallId(undefined);
    setScope(newScope);
  }

  const map = (
    <>
      <HallMap
        camera={camera}
        halls={markers}
        selection={selection}
        userPosition={position}
        onSelect={setSelectedHallId}
        onPan={isFiltered ? undefined : (center) => setScope({ kind: 'mapArea', origin: center })}
      />
      <HallSearchBar
        text={text}
        prefecture={prefecture}
        onChangeText={setText}
        onChoosePrefecture={choosePrefecture}
      />
      {!isFavorites && <ModelFilterChip model={model} onChange={filterByModel} />}
      <LocateButton requestPosition={requestPosition} onLocate={() => resetSearch({ kind: 'user' })} />
    </>
  );
  const listHeader = (
    <>
      {failure && !origin && !isFiltered && (
        <LocationNotice failure={failure} onChoosePrefecture={choosePrefecture} onRetry={requestPosition} />
      )}
      {stations.length > 0 && (
        <StationSuggestions
          stations={stations}
          onSelect={(station) => resetSearch({ kind: 'station', origin: station })}
        />
      )}
    </>
  );

  return (
    <Screen>
      <MapListLayout
        map={map}
        header={
          <HallListHeader
            scope={scope}
            model={model}
            hasQuery={query !== ''}
            hasPosition={!failure}
            onChangeScope={resetSearch}
          />
        }
      >
        <HallList
          // A new search starts at the top of the list.
          key={JSON.stringify([scope, query, model?.id])}
          list={list}
          origin={origin}
          selectedHallId={selection?.id}
          header={listHeader}
          emptyState={
            <NoHalls
              query={query}
              isFavorites={isFavorites}
              onClearModelFilter={model && (() => filterByModel(undefined))}
              hasStations={stations.length > 0}
            />
          }
        />
      </MapListLayout>
      {isChoosingPrefecture && (
        <PrefectureSheet
          value={prefecture}
          onSelect={(value) => setScope(value ? { kind: 'prefecture', prefecture: value } : { kind: 'user' })}
          onClose={() => setIsChoosingPrefecture(false)}
        />
      )}
    </Screen>
  );
}
