import { api, createAtlas, placeName } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useLanguage } from '@/i18n'
import { request } from '@/lib/network/api'
import { regionPath } from '@/lib/browse/regions'

const HOUR_MS = 3_600_000

export const useRegions = () =>
  useQuery({
    queryKey: ['regions'],
    queryFn: () => request(api.listRegions, {}),
    // A server that has not finished its first sync has none yet.
    staleTime: ({ state }) => (state.data?.items.length ? HOUR_MS : 0),
    meta: { keep: 'always' },
  })

export function useAtlas() {
  const { data } = useRegions()
  return useMemo(() => createAtlas(data), [data])
}

/** A region with its province, or nothing while it is unknown. */
export function usePlaceName(code: string | null) {
  return placeName(regionPath(useRegions().data, code), useLanguage())
}
