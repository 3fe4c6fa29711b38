import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { BranchMapProps } from '../maps';

/** About 900 m. */
const SPAN_DEGREES = 0.008;

export function BranchMap({ branch }: BranchMapProps) {
  const coordinate = { latitude: branch.lat, longitude: branch.lng };
  return (
    // Static, because it sits in a scrolling page. Android's lite mode draws a bitmap.
    <MapView
      liteMode
      toolbarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      initialRegion={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} title={branch.name} />
    </MapView>
  );
}
