import { createAtlas } from '@adoption/shared'
import { useEffect, useMemo, type ReactNode } from 'react'
import { AtlasContext, useRegions } from '@/hooks/browse/use-regions'
import { useFreshness } from '@/store/animal/freshness'

export function AtlasProvider({ children }: { readonly children: ReactNode }) {
  const { data, refetch } = useRegions()
  const atlas = useMemo(() => createAtlas(data), [data])
  const isMissing = !data?.items.length

  useEffect(() => {
    if (isMissing) return useFreshness.subscribe(() => void refetch({ cancelRefetch: false }))
  }, [isMissing, refetch])

  return <AtlasContext value={atlas}>{children}</AtlasContext>
}
