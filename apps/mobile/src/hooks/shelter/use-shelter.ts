import { api } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useNewEdition } from '@/hooks/animal/use-new-edition'
import { request } from '@/lib/network/api'
import { useCopies, type Copies } from '@/store/animal/copies'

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
  useNewEdition(query.refetch)
  return { shelter: useCopies(copies => query.data ?? savedShelter(copies, id)), query }
}
