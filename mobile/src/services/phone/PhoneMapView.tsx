import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colours } from '@/constants/theme';
import type { MapViewProps } from '../Device';

const A_FEW_STREETS = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

export function PhoneMapView({ pin, onMovePin }: MapViewProps) {
  const coordinate = { latitude: pin.lat, longitude: pin.lng };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, ...A_FEW_STREETS }}
      // A still picture costs far less data than a live map.
      liteMode={!onMovePin}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate: tapped } }) =>
        onMovePin?.({ lat: tapped.latitude, lng: tapped.longitude })
      }
    >
      <Marker coordinate={coordinate} pinColor={colours.primary} />
    </MapView>
  );
}
