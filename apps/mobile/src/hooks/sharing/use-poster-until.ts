import { useEffect } from 'react'
import { removePosterSoon } from '@/lib/sharing/poster'

/** A shared link's poster gives way once the screen has something to show in its place. */
export function usePosterUntil(isReady: boolean) {
  useEffect(() => {
    if (isReady) removePosterSoon()
  }, [isReady])
}
