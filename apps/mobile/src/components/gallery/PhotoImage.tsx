import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useFailed } from '@/hooks/gallery/use-failed'
import { useOnline } from '@/hooks/network/use-online'
import { photoUrl, type Photo, type PhotoSize } from '@/lib/gallery/photos'
import { loadedUrls, substitutesFor } from '@/lib/gallery/substitutes'
import { reportPhoto } from '@/store/gallery/dead-photos'
import type { LayerProps } from './layer'
import { PhotoLayer } from './PhotoLayer'

interface Props extends Pick<LayerProps, 'fit' | 'fades' | 'priority' | 'onLoad'> {
  readonly photo: Photo
  readonly size: PhotoSize
  /** Drawn until there is a photo to see. */
  readonly waiting?: ReactNode
  /** Neither the photo nor any substitute could be loaded. */
  readonly onError?: () => void
}

/** Fills its parent, which has the size and the label. A substitute lies under it while it loads. */
export function PhotoImage({ photo, size, waiting, fades, onLoad, onError, ...manner }: Props) {
  const wanted = photoUrl(photo, size)
  const [shown, setShown] = useState('')
  const failed = useFailed(wanted)
  const online = useOnline()
  const missed = failed.has(wanted)
  const cached = loadedUrls.has(wanted) && !missed
  const substitutes = cached ? [] : substitutesFor(photo, size, missed && !online)
  const working = (uris: string[]) => uris.filter(uri => !failed.has(uri)).slice(0, 1)
  const layers = [...working(substitutes), ...working([wanted])]
  const lost = layers.length === 0

  const giveUp = useEffectEvent(() => {
    reportPhoto(photo, { dead: true })
    onError?.()
  })
  useEffect(() => {
    if (lost) giveUp()
  }, [lost])

  function show(uri: string) {
    loadedUrls.add(uri)
    reportPhoto(photo, { dead: false })
    setShown(before => (before === wanted ? before : uri))
  }

  return (
    <>
      {layers.map(uri => (
        <PhotoLayer
          key={uri}
          uri={uri}
          {...manner}
          // A preview would hide the substitute, and a fade would outlast it.
          {...(layers.length === 1 && { fades, preview: photo.info?.preview })}
          onLoad={event => {
            show(uri)
            onLoad?.(event)
          }}
          onError={() => failed.add(uri)}
        />
      ))}
      {!lost && !layers.includes(shown) && waiting}
    </>
  )
}
