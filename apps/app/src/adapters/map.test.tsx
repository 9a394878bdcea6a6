import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { deviceMap } from './map';
import { loadMapAssets } from './map-assets';

const mockEaseTo = jest.fn();

jest.mock('./map-assets', () => ({ loadMapAssets: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class NativeComponent extends Component {
    easeTo = mockEaseTo;
    getClusterExpansionZoom = () => Promise.resolve(11);
    render() {
      return <View testID={this.props.mapStyle ? 'map' : this.props.id} {...this.props} />;
    }
  }
  return {
    Map: NativeComponent,
    Camera: NativeComponent,
    GeoJSONSource: NativeComponent,
    Layer: NativeComponent,
  };
});

const CAMERA = { lat: 35, lng: 139, zoom: 14 };

async function renderMap() {
  const handlers = { onSelect: jest.fn(), onPan: jest.fn(), onError: jest.fn() };
  render(<deviceMap.MapView camera={CAMERA} halls={[]} hasLatinLabels={false} {...handlers} />);
  await act(async () => {});
  if (screen.queryByTestId('map')) fireEvent(screen.getByTestId('map'), 'didFinishLoadingMap');
  return handlers;
}

function pressFeatures(...markers) {
  const features = markers.map(({ lng, ...properties }) => ({
    geometry: { coordinates: [lng, 35] },
    properties,
  }));
  const event = { stopPropagation() {}, nativeEvent: { features, lngLat: [139, 35] } };
  return act(async () => screen.getByTestId('halls').props.onPress(event));
}

beforeEach(() => {
  mockEaseTo.mockClear();
  loadMapAssets.mockResolvedValue({
    archiveUrl: 'file:///map.pmtiles',
    glyphsUrl: 'file:///{fontstack}/{range}.pbf',
  });
});

it('reads tiles and glyphs from local files', async () => {
  await renderMap();
  expect(screen.getByTestId('map').props.mapStyle).toMatchObject({
    glyphs: 'file:///{fontstack}/{range}.pbf',
    sources: { basemap: { url: 'pmtiles://file:///map.pmtiles' } },
  });
});

it('moves to the camera once the map has loaded', async () => {
  await renderMap();
  expect(mockEaseTo.mock.calls).toEqual([[{ center: [139, 35], zoom: 14 }]]);
});

it('selects the hall nearest to a press', async () => {
  const { onSelect } = await renderMap();
  await pressFeatures({ lng: 139.002, hallId: 'far' }, { lng: 139.001, hallId: 'near' });
  expect(onSelect).toHaveBeenCalledWith('near');
});

it('zooms into a pressed cluster', async () => {
  await renderMap();
  await pressFeatures({ lng: 139.5, cluster_id: 7 });
  expect(mockEaseTo).toHaveBeenLastCalledWith({ center: [139.5, 35], zoom: 11 });
});

it('reports a pan, but not the end of its own animation', async () => {
  const { onPan } = await renderMap();
  for (const center of [
    [139, 35],
    [140, 36],
  ])
    fireEvent(screen.getByTestId('map'), 'regionDidChange', {
      nativeEvent: { center, userInteraction: true },
    });
  expect(onPan.mock.calls).toEqual([[{ lat: 36, lng: 140 }]]);
});

it('reports assets that fail to load', async () => {
  loadMapAssets.mockRejectedValue(new Error('ENOSPC'));
  const { onError } = await renderMap();
  expect(onError).toHaveBeenCalled();
});
