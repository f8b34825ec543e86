import { api, isInCare, type Animal } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { request } from '@/lib/network/api'
import { markConfirmed } from '@/store/animal/confirm'
import { keepAnimals, keysOf } from '@/store/animal/copies'
import { knownFreshness } from '@/store/animal/freshness'
import { useFollowed } from './use-copies'
import { useNewEdition } from './use-new-edition'

const useAnimalsOf = (noticeNos: string[] = []) =>
  useFollowed(noticeNos).flatMap(copy => copy?.animal ?? [])

const isAvailable = (animal: Animal) => isInCare(animal) && !animal.missingSince

/** The server says which animals are related. They are shown from the device's copies. */
export function useRelated(noticeNo: string) {
  const query = useQuery({
    queryKey: ['related', noticeNo],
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
  return {
    query,
    foundWith: useAnimalsOf(query.data?.foundWith),
    similar: useAnimalsOf(query.data?.similar).filter(isAvailable),
  }
}

export type Related = ReturnType<typeof useRelated>
