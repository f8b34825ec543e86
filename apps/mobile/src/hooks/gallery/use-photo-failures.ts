import type { Photo } from '@/lib/gallery/photos'
import { isDead, useDeadPhotos } from '@/store/gallery/dead-photos'
import { useFailed } from './use-failed'

/** The photos that failed in this view, until they get another try, and those known to be dead. */
export function usePhotoFailures(owner?: string) {
  const failed = useFailed(owner)
  const findings = useDeadPhotos()

  return {
    has: ({ path }: Photo) => failed.has(path),
    add: ({ path }: Photo) => failed.add(path),
    retry: ({ path }: Photo) => failed.retry(path),
    isDead: (photo: Photo) => isDead(photo, findings),
    /** The first that has not failed here. The dead ones are tried last. */
    firstWorking(photos: Photo[]) {
      const untried = photos.filter(({ path }) => !failed.has(path))
      return untried.find(photo => !isDead(photo, findings)) ?? untried[0]
    },
  }
}

export type PhotoFailures = ReturnType<typeof usePhotoFailures>
