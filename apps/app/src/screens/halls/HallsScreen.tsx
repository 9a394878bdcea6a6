import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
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
import { PrivateHallList } from '@/components/halls/PrivateHallList';
import { StationSuggestions } from '@/components/halls/StationSuggestions';
import { SuggestHallButton } from '@/components/halls/SuggestHallButton';
import { Screen } from '@/components/ui';
import { useHallSearch } from '@/hooks/halls/use-hall-search';
import { useOpenSuggestHall } from '@/hooks/halls/use-open-suggest-hall';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { useModel } from '@/hooks/models/use-models';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import {
  hallSearchStore,
  resetHallSearch,
  updateHallSearch,
  type HallScope,
} from '@/stores/halls/hall-search';

function filterByModel(modelId: string | undefined): void {
  updateHallSearch({ modelId, selectedHallId: undefined });
}

export function HallsScreen(): ReactElement {
  const { text, scope, modelId, selectedHallId } = useStore(hallSearchStore);
  const [isChoosingPrefecture, setIsChoosingPrefecture] = useState(false);
  const openSuggestHall = useOpenSuggestHall();
  const debouncedText = useDebouncedValue(text);
  const query = text === '' ? '' : debouncedText.trim();
  const isFavorites = scope.kind === 'favorites';
  const model = useModel(isFavorites ? undefined : modelId);
  const { position, failure, requestPosition } = useUserPosition({ shouldPrompt: true });
  const { directory, halls, stations, station, origin, isFiltered, markers, camera } = useHallSearch({
    scope,
    query,
    modelId: model?.id,
    position,
    isLocating: !position && !failure,
  });
  const selection = markers.find(({ id }) => id === selectedHallId);
  const prefecture = scope.kind === 'prefecture' ? scope.prefecture : undefined;
  const choosePrefecture = (): void => setIsChoosingPrefecture(true);

  // Resets the search on unmount. Sign-out remounts the tab, so the next user does not see this search.
  useEffect(() => resetHallSearch, []);

  function changeScope(newScope: HallScope): void {
    Keyboard.dismiss();
    resetHallSearch({ scope: newScope, modelId });
  }

  const map = (
    <>
      <HallMap
        camera={camera}
        halls={markers}
        selection={selection}
        station={station}
        userPosition={position}
        onSelect={(hallId) => updateHallSearch({ selectedHallId: hallId })}
        onPan={
          isFiltered
            ? undefined
            : (center) => updateHallSearch({ scope: { kind: 'mapArea', origin: center } })
        }
      />
      <HallSearchBar
        text={text}
        prefecture={prefecture}
        onChangeText={(newText) => updateHallSearch({ text: newText, selectedHallId: undefined })}
        onChoosePrefecture={choosePrefecture}
      />
      {!isFavorites && <ModelFilterChip model={model} onChange={filterByModel} />}
      <LocateButton requestPosition={requestPosition} onLocate={() => changeScope({ kind: 'user' })} />
    </>
  );
  const listHeader = (
    <View className="gap-2">
      {failure && !origin && !isFiltered && (
        <LocationNotice failure={failure} onChoosePrefecture={choosePrefecture} onRetry={requestPosition} />
      )}
      {stations.length > 0 && (
        <StationSuggestions
          stations={stations}
          onSelect={(selected) => changeScope({ kind: 'station', origin: selected })}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <MapListLayout
        map={map}
        header={
          <HallListHeader
            scope={scope}
            model={model}
            station={station}
            hasQuery={query !== ''}
            hasPosition={!failure}
            onChangeScope={changeScope}
          />
        }
      >
        <HallList
          // A new search starts at the top of the list.
          key={JSON.stringify([scope, query, model?.id])}
          directory={directory}
          halls={halls}
          origin={origin}
          selection={selection}
          header={listHeader}
          footer={
            isFavorites ? (
              <PrivateHallList query={query} />
            ) : (
              <SuggestHallButton onPress={() => openSuggestHall(query)} />
            )
          }
          emptyState={
            <NoHalls
              hasNoFavorites={isFavorites && query === ''}
              hasStations={stations.length > 0}
              onClearModelFilter={model && (() => filterByModel(undefined))}
            />
          }
        />
      </MapListLayout>
      {isChoosingPrefecture && (
        <PrefectureSheet
          value={prefecture}
          onSelect={(value) =>
            updateHallSearch({ scope: value ? { kind: 'prefecture', prefecture: value } : { kind: 'user' } })
          }
          onClose={() => setIsChoosingPrefecture(false)}
        />
      )}
    </Screen>
  );
}
