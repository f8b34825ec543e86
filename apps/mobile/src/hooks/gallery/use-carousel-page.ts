import { useState } from 'react'
import { bookmarkAt, markedPage, type Bookmark } from '@/lib/gallery/bookmark'
import type { Photo } from '@/lib/gallery/photos'
import type { PhotoFailures } from './use-photo-failures'

/** The page that the reader chose. Until then it is the card's photo, or the next if that fails. */
export function useCarouselPage(photos: Photo[], failures: PhotoFailures) {
  const working = failures.firstWorking(photos)
  const cover = bookmarkAt(photos, working ? photos.indexOf(working) : 0)
  // Remembered, so that the page stays when an earlier photo gets another try.
  const [start, setStart] = useState(cover)
  const [chosen, moveTo] = useState<Bookmark>()
  const index = markedPage(photos, chosen ?? start)
  const photo = photos[index]
  if (!chosen && photo && failures.has(photo) && index !== cover.index) setStart(cover)
  return { index, moveTo }
}
