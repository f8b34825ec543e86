import type { Shelter } from '@adoption/shared'
import { streetAddress } from '@adoption/shared/shelter'
import { Platform } from 'react-native'

/** Hands the device's map app the address, since the provider's pins are often kilometres out. */
export function navigationLink({ name, address }: Shelter) {
  // Brackets, commas and slashes have a meaning in these links, even when escaped.
  const words = (streetAddress(address) || name).replace(/[(),/\s]+/g, ' ').trim()
  const place = encodeURIComponent(words)
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}`,
    android: `geo:0,0?q=${place}`,
    default: `https://map.kakao.com/link/search/${place}`,
  })
}
