import { api, createAtlas, placeName } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { useTranslation } from '@/i18n'
import { request } from '@/lib/network/api'

const HOUR_MS = 3_600_000

export const useRegions = () =>
  useQuery({
    queryKey: ['regions'],
    queryFn: () => request(api.listRegions, {}),
    // A server that has not finished its first sync has none yet.
    staleTime: ({ state }) => (state.data?.items.length ? HOUR_MS : 0),
    meta: { keep: 'always' },
  })

/** Every card asks, so all share one query and one atlas. */
export const AtlasContext = createContext(createAtlas())

export const useAtlas = () => use(AtlasContext)

/** A region with its province, or nothing while it is unknown. */
export const usePlaceName = (code: string | null | undefined) =>
  placeName(useAtlas().lineage(code), useTranslation().language)
