import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
  type GeoJSONSourceRef,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { getDistanceMeters, type Coordinates } from '@rokuscope/shared';
import { useEffect, useEffectEvent, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { createBaseStyle, MAX_ZOOM, MIN_ZOOM } from '@/utils/halls/map/base-style';
import { JAPAN_CAMERA, type MapCamera } from '@/utils/halls/map/camera';
import {
  CLUSTER_OPTIONS,
  createMarkerCollection,
  findPressedMarker,
  MARKER_LAYERS,
  type Marker,
  type MarkerSourceId,
} from '@/utils/halls/map/marker-layers';
import { loadMapAssets, type MapAssets } from './map-assets';

const MIN_PAN_DISTANCE_M = 10;

export type MapViewProps = {
  /** The map moves when `lat`, `lng` or `zoom` changes. While `camera` is undefined, the map keeps its position. */
  camera: MapCamera | undefined;
  halls: Marker[];
  selection?: Coordinates;
  station?: Coordinates;
  userPosition?: Coordinates;
  hasLatinLabels: boolean;
  /** `hallId` is undefined when the press hits no hall marker. */
  onSelect?: (hallId: string | undefined) => void;
  /** Reports the centre after the player moved the map or opened a cluster. */
  onPan?: (center: Coordinates) => void;
  onError: () => void;
};

export type MapAdapter = { MapView: ComponentType<MapViewProps> };

function renderLayers(sourceId: MarkerSourceId): ReactElement[] {
  return MARKER_LAYERS[sourceId].map((layer) => <Layer key={layer.id} {...layer} />);
}

function MapView({
  camera,
  halls,
  selection,
  station,
  userPosition,
  hasLatinLabels,
  onSelect,
  onPan,
  onError,
}: MapViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const hallSourceRef = useRef<GeoJSONSourceRef>(null);
  const [assets, setAssets] = useState<MapAssets>();
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialCamera] = useState(camera ?? JAPAN_CAMERA);
  const reportError = useEffectEvent(onError);
  const { lat, lng, zoom } = camera ?? JAPAN_CAMERA;
  const shouldMove = isLoaded && camera !== undefined;

  useEffect(() => {
    loadMapAssets().then(setAssets, () => reportError());
  }, []);

  useEffect(() => {
    if (shouldMove) cameraRef.current?.easeTo({ center: [lng, lat], zoom });
  }, [shouldMove, lat, lng, zoom]);

  function reportPan({ center: [centerLng, centerLat], userInteraction }: ViewStateChangeEvent): void {
    const center = { lat: centerLat, lng: centerLng };
    // Android also sets userInteraction after the easeTo animation, so a move that ends at `camera` is not reported.
    const isAtCamera = camera && getDistanceMeters(camera, center) < MIN_PAN_DISTANCE_M;
    if (isLoaded && userInteraction && !isAtCamera) onPan?.(center);
  }

  async function openMarker({ features, lngLat }: PressEventWithFeatures): Promise<void> {
    const marker = findPressedMarker(features, { lng: lngLat[0], lat: lngLat[1] });
    onSelect?.(marker?.hallId);
    if (marker?.clusterId === undefined) return;
    const expansionZoom = await hallSourceRef.current?.getClusterExpansionZoom(marker.clusterId);
    cameraRef.current?.easeTo({ center: [marker.lng, marker.lat], zoom: expansionZoom });
    onPan?.({ lat: marker.lat, lng: marker.lng });
  }

  if (!assets) return null;
  return (
    <MapLibreMap
      mapStyle={{ ...createBaseStyle(assets.archiveUrl, hasLatinLabels), glyphs: assets.glyphsUrl }}
      // A SurfaceView is not clipped by rounded corners and lags in screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={() => onSelect?.(undefined)}
      onRegionDidChange={(event) => reportPan(event.nativeEvent)}
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: [initialCamera.lng, initialCamera.lat], zoom: initialCamera.zoom }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <GeoJSONSource
        ref={hallSourceRef}
        id="halls"
        data={createMarkerCollection(halls)}
        {...CLUSTER_OPTIONS}
        onPress={(event) => {
          event.stopPropagation();
          void openMarker(event.nativeEvent);
        }}
      >
        {renderLayers('halls')}
      </GeoJSONSource>
      <GeoJSONSource id="selection" data={createMarkerCollection([selection])}>
        {renderLayers('selection')}
      </GeoJSONSource>
      <GeoJSONSource id="station" data={createMarkerCollection([station])}>
        {renderLayers('station')}
      </GeoJSONSource>
      <GeoJSONSource id="user" data={createMarkerCollection([userPosition])}>
        {renderLayers('user')}
      </GeoJSONSource>
    </MapLibreMap>
  );
}

export const deviceMap: MapAdapter = { MapView };
