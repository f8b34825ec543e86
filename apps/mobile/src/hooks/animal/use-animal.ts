import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { savedAnimal, useWishlistLoaded } from '@/store/wishlist'
import { animalQuery, listedCopies } from './animal-cache'

/** The newest copy on the device at once, also offline, and then the server's. */
export function useAnimal(noticeNo: string) {
  const query = useQuery(animalQuery(noticeNo))
  const { data, isFetchedAfterMount, isSuccess } = query
  const confirmed = isFetchedAfterMount && isSuccess
  const wishlistLoaded = useWishlistLoaded()

  const animal = useMemo(() => {
    if (confirmed) return data
    const saved = wishlistLoaded ? savedAnimal(noticeNo) : undefined
    const copies = [data, ...listedCopies(noticeNo), saved && { ...saved, syncedAt: null }]
    return copies
      .filter(copy => copy !== undefined)
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0]
  }, [confirmed, data, noticeNo, wishlistLoaded])

  return { animal, query }
}
