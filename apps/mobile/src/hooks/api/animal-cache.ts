import { api, type Animal, type AnimalFilter } from '@adoption/shared'
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query'
import type { DatedPage } from '@/lib/animal-list'
import { request } from '@/lib/api'
import { queryClient } from '@/lib/query-client'
import { useToday } from '@/store/today'

export async function fetchPage(
  filter: AnimalFilter,
  signal: AbortSignal,
  cursor?: string
): Promise<DatedPage> {
  const today = useToday.getState()
  const page = await request(api.listAnimals, { query: { ...filter, today, cursor } }, { signal })
  return { ...page, day: today }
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
    queryFn: ({ signal }) => request(api.getAnimal, { params: { noticeNo } }, { signal }),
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

function replaceInLists(newer: Map<string, Animal>) {
  for (const { filter, pages, updatedAt } of cachedLists()) {
    const replaced = pages.map(page => ({
      ...page,
      items: page.items.map(animal => newer.get(animal.noticeNo) ?? animal),
    }))
    // The rest of the list is no fresher for it.
    queryClient.setQueryData(
      listQuery(filter).queryKey,
      data => data && { ...data, pages: replaced },
      { updatedAt }
    )
  }
}

/** Puts newer copies of animals on their cards and their open details. */
export function showEverywhere(animals: Animal[]) {
  replaceInLists(new Map(animals.map(animal => [animal.noticeNo, animal])))
  for (const animal of animals) {
    queryClient.setQueryData(
      animalQuery(animal.noticeNo).queryKey,
      old => old && { ...old, ...animal }
    )
  }
}
