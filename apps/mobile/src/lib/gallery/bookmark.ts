import type { Photo } from './photos'

/** A reader's place among photos that may change. */
export interface Bookmark {
  index: number
  path: string
}

export const bookmarkAt = (photos: Photo[], index: number): Bookmark => ({
  index,
  path: photos[index]?.path ?? '',
})

/** The page of the marked photo or of its replacement, or else the nearest that is left. */
export function markedPage(photos: Photo[], { index, path }: Bookmark) {
  const found = photos.findIndex(photo => photo.path === path || photo.former?.path === path)
  return found >= 0 ? found : Math.max(0, Math.min(index, photos.length - 1))
}
