import type { Atlas } from '@adoption/shared'
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location'

const RECENT_MS = 10 * 60_000

export type LocateProblem = 'refused' | 'unavailable' | 'abroad'

/** The district that the phone is in. Its position goes no further than this function. */
export async function locateDistrict(
  atlas: Atlas
): Promise<{ code: string } | { problem: LocateProblem }> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { problem: 'refused' }
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low }))
    const district = atlas.nearestDistrict({ lat: coords.latitude, lng: coords.longitude })
    return district ? { code: district.code } : { problem: 'abroad' }
  } catch {
    return { problem: 'unavailable' }
  }
}
