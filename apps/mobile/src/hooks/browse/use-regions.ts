import { api, createAtlas, placeName, type RegionList } from '@adoption/shared'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { useLanguage } from '@/i18n'
import { request } from '@/lib/network/api'

const HOUR_MS = 3_600_000

const regionsQuery = queryOptions({
  queryKey: ['regions'],
  queryFn: () => request(api.listRegions, {}),
  // A server that has not finished its first sync has none yet.
  staleTime: ({ state }) => (state.data?.items.length ? HOUR_MS : 0),
  meta: { keep: 'always' },
})

let atlas = createAtlas()

/** Every card asks, so all share one atlas for as long as the list stays the same. */
function atlasOf(list: RegionList | undefined) {
  if (list && list !== atlas.list) atlas = createAtlas(list)
  return atlas
}

export const useRegions = () => useQuery(regionsQuery)

export const useAtlas = () => atlasOf(useRegions().data)

/** A region with its province, or nothing while it is unknown. */
export const usePlaceName = (code: string | null | undefined) =>
  placeName(useAtlas().lineage(code), useLanguage())
