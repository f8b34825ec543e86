import { api, type Animal, type AnimalFilter } from '@adoption/shared'
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query'
import type { DatedPage } from '@/lib/browse/animal-list'
import { request } from '@/lib/network/api'
import { queryClient } from '@/lib/cache/query-client'
import { useToday } from '@/store/device/today'
import { wishlist } from '@/store/wishlist'
import { updateLinkedAnimals } from '@/hooks/feed/cache'
import { revise } from '@/lib/cache/revise'

export async function fetchPage(
  filter: AnimalFilter,
  signal: AbortSignal,
  cursor?: string
): Promise<DatedPage> {
  const today = useToday.getState()
  const page = await request(api.listAnimals, { query: { ...filter, today, cursor } }, { signal })
  showEverywhere(page.items)
  return { ...page, day: today }
}

async function fetchAnimal(noticeNo: string, signal: AbortSignal) {
  const { syncedAt, ...animal } = await request(api.getAnimal, { params: { noticeNo } }, { signal })
  showEverywhere([animal])
  return { ...animal, syncedAt }
}

// The date is not in the key, or a list cached yesterday would not be found offline today.
export const listQuery = (filter: AnimalFilter) =>
  infiniteQueryOptions({
    queryKey: ['animals', filter],
    queryFn: ({ pageParam, signal }) => fetchPage(filter, signal, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  })

export const animalQuery = (noticeNo: string) =>
  queryOptions({
    queryKey: ['animal', noticeNo],
    queryFn: ({ signal }) => fetchAnimal(noticeNo, signal),
    staleTime: 0,
  })

export const cachedLists = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['animals'] })
    .map(({ queryKey, state }) => ({
      filter: queryKey[1] as AnimalFilter,
      pages: (state.data as InfiniteData<DatedPage> | undefined)?.pages ?? [],
      updatedAt: state.dataUpdatedAt,
    }))

/** Every copy of an animal in the cached lists, with the time that it was known to be right. */
export const listedCopies = (noticeNo: string) =>
  cachedLists()
    .flatMap(({ pages }) => pages)
    .flatMap(({ items, syncedAt }) =>
      items.filter(animal => animal.noticeNo === noticeNo).map(animal => ({ ...animal, syncedAt }))
    )

function updateLists(newest: (held: Animal) => Animal) {
  for (const { filter, pages } of cachedLists()) {
    if (pages.every(({ items }) => items.every(held => newest(held) === held))) continue
    revise<InfiniteData<DatedPage>>(listQuery(filter).queryKey, data => ({
      ...data,
      pages: data.pages.map(page => ({ ...page, items: page.items.map(newest) })),
    }))
  }
}

function updateDetail(animal: Animal) {
  queryClient.setQueryData(animalQuery(animal.noticeNo).queryKey, held =>
    held && animal.updatedAt > held.updatedAt ? { ...animal, syncedAt: held.syncedAt } : undefined
  )
}

/** Replaces every older copy of these animals, so that no two screens disagree about one. */
export function showEverywhere(animals: Animal[]) {
  const byNoticeNo = new Map(animals.map(animal => [animal.noticeNo, animal]))
  function newest(held: Animal) {
    const heard = byNoticeNo.get(held.noticeNo)
    return heard && heard.updatedAt > held.updatedAt ? heard : held
  }
  updateLists(newest)
  updateLinkedAnimals(newest)
  animals.forEach(updateDetail)
  wishlist.receiveAnimals(animals)
}
