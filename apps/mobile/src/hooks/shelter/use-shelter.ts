import { api } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { request } from '@/lib/network/api'
import { useCopies, type Copies } from '@/store/animal/copies'
import { useFreshness } from '@/store/animal/freshness'

const savedShelter = (copies: Copies, id: string) =>
  [...copies.values()]
    .map(({ animal }) => animal.shelter)
    .find(shelter => shelter.placeId === id || shelter.id === id)

/** By its `placeId` or a register number. Until the server answers, one of its animals tells of it. */
export function useShelter(id: string) {
  const query = useQuery({
    queryKey: ['shelter', id],
    staleTime: 0,
    refetchOnWindowFocus: false,
    queryFn: ({ signal }) => request(api.getShelter, { params: { id } }, { signal }),
  })
  const { data, refetch } = query

  useEffect(
    () =>
      useFreshness.subscribe((freshness, before) => {
        if (before && freshness?.edition !== before.edition) void refetch()
      }),
    [refetch]
  )

  return { shelter: useCopies(copies => data ?? savedShelter(copies, id)), query }
}
