import { StyleSheet } from 'react-native'
import MapView, { Marker } from 'react-native-maps'
import { useColors } from '@/theme'
import type { PinMapProps } from './props'

const SPAN_DEGREES = 0.02

export function PinMap({ lat, lng, name, address, still }: PinMapProps) {
  const colors = useColors()
  const coordinate = { latitude: lat, longitude: lng }
  return (
    <MapView
      // It reads its first region only once.
      key={`${lat},${lng}`}
      style={StyleSheet.absoluteFill}
      liteMode={still}
      toolbarEnabled={false}
      initialRegion={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
    >
      <Marker coordinate={coordinate} title={name} description={address} pinColor={colors.brand} />
    </MapView>
  )
}
