import { useEffect, useState } from 'react'
import { onOnlineChange } from '@/lib/connection'
import type { Photo } from '@/lib/photos'

/** The photos that did not load. They all get another try when the connection returns. */
export function usePhotoFailures() {
  const [paths, setPaths] = useState<string[]>([])
  const anyFailed = paths.length > 0

  useEffect(() => {
    if (!anyFailed) return
    return onOnlineChange(online => {
      if (online) setPaths([])
    })
  }, [anyFailed])

  return {
    has: ({ path }: Photo) => paths.includes(path),
    add: ({ path }: Photo) => setPaths(failed => [...failed, path]),
    retry: ({ path }: Photo) => setPaths(failed => failed.filter(other => other !== path)),
  }
}

export type PhotoFailures = ReturnType<typeof usePhotoFailures>
