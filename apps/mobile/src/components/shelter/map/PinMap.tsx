import Constants from 'expo-constants'
import { Platform, StyleSheet } from 'react-native'
import MapView, { Marker } from 'react-native-maps'
import { useColors } from '@/theme'
import type { PinMapProps } from './props'

const SPAN_DEGREES = 0.02

/** Android's map throws as it mounts unless the app was built with a Google key. */
export const canDrawMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true

export function PinMap({ lat, lng, name, address }: PinMapProps) {
  const colors = useColors()
  const coordinate = { latitude: lat, longitude: lng }
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      initialRegion={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
    >
      <Marker coordinate={coordinate} title={name} description={address} pinColor={colors.brand} />
    </MapView>
  )
}
