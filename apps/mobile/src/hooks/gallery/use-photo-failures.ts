import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'
import { onOnlineChange } from '@/lib/network/connection'
import type { Photo } from '@/lib/gallery/photos'

/**
 * The photos that did not load. They all get another try when the connection or the screen returns,
 * or once a recycled row has had another `owner`.
 */
export function usePhotoFailures(owner?: string) {
  const [paths, setPaths] = useState<string[]>([])
  const navigation = use(NavigationContext)
  const anyFailed = paths.length > 0

  useEffect(() => {
    if (!anyFailed) return
    const retryAll = () => setPaths([])
    const stops = [
      onOnlineChange(online => online && retryAll()),
      navigation?.addListener('focus', retryAll),
    ]
    return () => {
      stops.forEach(stop => stop?.())
      retryAll()
    }
  }, [anyFailed, navigation, owner])

  const has = ({ path }: Photo) => paths.includes(path)

  return {
    anyFailed,
    has,
    /** The first that has not failed, going round from the cover. */
    firstWorking: (photos: Photo[], coverIndex = 0) =>
      [...photos.slice(coverIndex), ...photos.slice(0, coverIndex)].find(photo => !has(photo)),
    add: ({ path }: Photo) => setPaths(failed => [...failed, path]),
    retry: ({ path }: Photo) => setPaths(failed => failed.filter(other => other !== path)),
  }
}

export type PhotoFailures = ReturnType<typeof usePhotoFailures>
