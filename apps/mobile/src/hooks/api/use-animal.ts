import { api, type Animal } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { request } from '@/lib/api'
import { queryClient } from '@/lib/query-client'
import { savedAnimal, useWishlistLoaded } from '@/store/wishlist'
import { listedCopies, replaceInLists } from './use-animals'

/** The newest copy on the device at once, also offline, and then the server's. */
export function useAnimal(noticeNo: string) {
  const query = useQuery({
    queryKey: ['animal', noticeNo],
    queryFn: ({ signal }) => request(api.getAnimal, { params: { noticeNo } }, { signal }),
    staleTime: 0,
  })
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

/** Puts newer copies of animals on their cards and their open details. */
export function showEverywhere(animals: Animal[]) {
  replaceInLists(new Map(animals.map(animal => [animal.noticeNo, animal])))
  for (const animal of animals) {
    queryClient.setQueryData<Animal>(
      ['animal', animal.noticeNo],
      old => old && { ...old, ...animal }
    )
  }
}
