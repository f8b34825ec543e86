import { api, isInCare, type Animal } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useAtlas } from '@/hooks/browse/use-regions'
import { request } from '@/lib/network/api'
import { markConfirmed } from '@/store/animal/confirm'
import { keepAnimals, keysOf, useCopies } from '@/store/animal/copies'
import { knownFreshness } from '@/store/animal/freshness'
import { relatedAmong } from '@/store/animal/related'
import { useToday } from '@/store/device/today'
import { useFollowed } from './use-copies'
import { useNewEdition } from './use-new-edition'

const useAnimalsOf = (noticeNos: string[] = []) =>
  useFollowed(noticeNos).flatMap(copy => copy?.animal ?? [])

const isAvailable = (animal: Animal) => isInCare(animal) && !animal.missingSince

function useSavedRelations(animal: Animal, isNeeded: boolean) {
  const atlas = useAtlas()
  const today = useToday()
  const copies = useCopies(all => (isNeeded ? all : undefined))
  return useMemo(
    () => copies && relatedAmong(copies, animal, { atlas, today }),
    [copies, animal, atlas, today]
  )
}

/** The server says which animals are related, and where it cannot, the device's copies do. */
export function useRelated(animal: Animal) {
  const { noticeNo } = animal
  const query = useQuery({
    queryKey: ['related', noticeNo],
    staleTime: 0,
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      const freshness = await knownFreshness()
      const params = { noticeNo }
      const { foundWith, similar } = await request(api.listRelated, { params }, { signal })
      const all = [...foundWith, ...similar]
      keepAnimals(all, freshness.syncedAt)
      markConfirmed(keysOf(all), freshness)
      return { foundWith: keysOf(foundWith), similar: keysOf(similar) }
    },
  })
  useNewEdition(query.refetch)
  const saved = useSavedRelations(animal, !query.data && query.isFetched)
  const keys = query.data ?? saved
  return {
    query,
    foundWith: useAnimalsOf(keys?.foundWith),
    similar: useAnimalsOf(keys?.similar).filter(isAvailable),
  }
}

export type Related = ReturnType<typeof useRelated>
