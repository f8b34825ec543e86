import { photoWidths, type PhotoInfo, type PhotoSet } from '@adoption/shared'
import { serverUrl } from '@/lib/network/server-url'

export interface Photo {
  path: string
  info: PhotoInfo | null
}

export type PhotoSize = keyof typeof photoWidths

export const photosOf = ({ imageUrls, imageInfo }: PhotoSet): Photo[] =>
  imageUrls.map((path, index) => ({ path, info: imageInfo[index] ?? null }))

export const photoUrl = ({ path }: Photo, size: PhotoSize) =>
  `${serverUrl}${path}?w=${photoWidths[size]}`

/** The page in view and its neighbours are loaded; the others wait. */
export const isNear = (page: number, current: number) => Math.abs(page - current) <= 1
