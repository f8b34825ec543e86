import { useEffect } from 'react'
import { useFreshness } from '@/store/animal/freshness'

/** Asks again whenever the server's animals have changed, for an answer that no copy holds. */
export function useNewEdition(refetch: () => unknown) {
  useEffect(
    () =>
      useFreshness.subscribe((freshness, before) => {
        if (before && freshness?.edition !== before.edition) refetch()
      }),
    [refetch]
  )
}
