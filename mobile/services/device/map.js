/** A report's pin on the system's map, for display only. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const SPAN_DEGREES = 0.004;

export function PinMap({ lat, lng, style }) {
  // Android's map crashes the app when it was built without an API key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) return null;
  const pin = { latitude: lat, longitude: lng };
  return (
    <MapView
      liteMode
      aria-hidden
      pointerEvents="none"
      toolbarEnabled={false}
      region={{ ...pin, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      style={style}
    >
      <Marker coordinate={pin} />
    </MapView>
  );
}
