import type { Shelter } from '@adoption/shared'
import { Platform } from 'react-native'

/** The part after the origin or scheme of the link that opens an animal. */
export const animalPath = (noticeNo: string) => `app/animals/${encodeURIComponent(noticeNo)}`

export const dialLink = (phone: string) => `tel:${phone.replace(/[^\d+]/g, '')}`

/** Opens the device's map app at the shelter, or searches for its address without coordinates. */
export function navigationLink({ name, address, lat, lng }: Shelter) {
  const point = lat === null || lng === null ? null : `${lat},${lng}`
  // Brackets, commas and slashes have a meaning in these links, even when escaped.
  const plain = (text: string) => encodeURIComponent(text.replace(/[(),/\s]+/g, ' ').trim())
  switch (Platform.OS) {
    case 'ios':
      return `https://maps.apple.com/?daddr=${point ?? plain(address)}`
    case 'android':
      return `geo:0,0?q=${point ? `${point}(${plain(name)})` : plain(address)}`
    default:
      return `https://map.kakao.com/link/${point ? `to/${plain(name)},${point}` : `search/${plain(address)}`}`
  }
}
