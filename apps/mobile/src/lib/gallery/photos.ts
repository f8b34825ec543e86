import { photoWidths, type PhotoInfo, type PhotoSet } from '@adoption/shared'
import { serverUrl } from '@/lib/network/server-url'

export interface Photo {
  path: string
  info: PhotoInfo | null
  /** The photo that this one replaced, which shows until this one has loaded. */
  former?: Photo
  /** The server had nothing to show for it when it last tried. */
  dead?: boolean
}

export type PhotoSize = keyof typeof photoWidths

export function photosOf(set: PhotoSet): Photo[] {
  const { imageUrls, imageInfo, formerImageUrls = [], deadIndexes = [], coverIndex = 0 } = set
  return imageUrls.map((path, index) => {
    const photo = { path, info: imageInfo[index] ?? null }
    const former = formerImageUrls[index]
    if (former) return { ...photo, former: { path: former, info: null } }
    return { ...photo, dead: index < coverIndex || deadIndexes.includes(index) }
  })
}

export const photoUrl = ({ path }: Photo, size: PhotoSize) =>
  `${serverUrl}${path}?w=${photoWidths[size]}`

/** The page in view and its neighbours are loaded; the others wait. */
export const isNear = (page: number, current: number) => Math.abs(page - current) <= 1
