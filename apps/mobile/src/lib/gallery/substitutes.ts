import { photoUrl, type Photo, type PhotoSize } from './photos'

const SHARPEST_FIRST = ['card', 'grid', 'thumbnail'] as const

/** The addresses that have loaded since launch, and so come from the device's cache. */
export const loadedUrls = new Set<string>()

/**
 * What may show in place of a size that has not loaded, best first: the photo's other sizes, and the
 * photo that it replaced. With `anyStored`, also those that an earlier launch may have cached.
 */
export function substitutesFor(photo: Photo, size: PhotoSize, anyStored: boolean) {
  const formers = photo.former ? [photo.former] : []
  const others = [photo, ...formers]
    .flatMap(each => SHARPEST_FIRST.map(other => photoUrl(each, other)))
    .filter(url => url !== photoUrl(photo, size))
  return [
    ...others.filter(url => loadedUrls.has(url)),
    ...formers.map(former => photoUrl(former, size)),
    ...(anyStored ? others : []),
  ]
}
