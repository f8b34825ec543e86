import type { Shelter } from '@adoption/shared'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** Android's map throws as it mounts unless the app was built with a Google key. */
const canDrawMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true

/** Null where no map of this shelter can be drawn. */
export const pinOf = ({ lat, lng, name, address }: Shelter) =>
  lat !== null && lng !== null && canDrawMap() ? { lat, lng, name, address } : null
