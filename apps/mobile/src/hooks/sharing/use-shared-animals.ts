import { api } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useShallow } from 'zustand/shallow'
import { useFollowed } from '@/hooks/animal/use-copies'
import { request } from '@/lib/network/api'
import { isBadLink } from '@/lib/sharing/bad-link'
import { shareCodeOf } from '@/lib/sharing/paths'
import { keepAnimals, keysOf, useCopies, type Copies } from '@/store/animal/copies'

function keysAmong(copies: Copies, codes: string[]) {
  const byCode = new Map([...copies].map(([key, { animal }]) => [shareCodeOf(animal), key]))
  return [...new Set(codes.map(code => byCode.get(code) ?? code))].filter(key => copies.has(key))
}

/** The animals that a link names, kept current. Until the server answers, those that the device has. */
export function useSharedAnimals(codes: string[]) {
  const query = useQuery({
    queryKey: ['shared-animals', codes],
    gcTime: 0,
    async queryFn({ signal }) {
      const { items } = await request(api.findSharedAnimals, { query: { a: codes } }, { signal })
      keepAnimals(items)
      return keysOf(items)
    },
  })
  const noticeNos = useCopies(useShallow(copies => query.data ?? keysAmong(copies, codes)))
  return {
    query,
    animals: useFollowed(noticeNos).flatMap(copy => copy?.animal ?? []),
    leadsNowhere: query.data?.length === 0 || isBadLink(query.error),
  }
}
