import { View } from 'react-native';

/** Tests read the map's props, and fire its events, on the element with testID "map". */
function MapView(props) {
  return <View testID="map" {...props} />;
}

export function createFakeMap() {
  return { MapView };
}
