import { useState, type CSSProperties, type SyntheticEvent } from 'react'
import { loadInTurn } from '@/lib/gallery/photo-queue.web'
import { loadedUrls } from '@/lib/gallery/substitutes'
import { ANCHORS, FADE_MS, type LayerProps } from './layer'

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' }

const LOOKS = {
  awaited: { opacity: 0 },
  fading: { transition: `opacity ${FADE_MS}ms` },
  shown: {},
}

/** expo-image measures and draws each photo several times over, and cannot wait for a turn. */
export function PhotoLayer({ uri, fit = 'cover', onLoad, onError, ...manner }: LayerProps) {
  const [phase, setPhase] = useState<keyof typeof LOOKS>(loadedUrls.has(uri) ? 'shown' : 'awaited')
  const [{ preview, fades, askedAt, load }] = useState(() => ({
    ...manner,
    askedAt: performance.now(),
    load: (image: HTMLImageElement) => loadInTurn(image, uri, manner.priority),
  }))
  const { left, top } = ANCHORS[fit]
  const fitted = { ...FILL, objectFit: fit, objectPosition: `${left} ${top}` }

  function show({ currentTarget: image }: SyntheticEvent<HTMLImageElement>) {
    // A browser does not say whether it had the file, so a quick one counts as cached.
    setPhase(
      fades && phase === 'awaited' && performance.now() - askedAt > FADE_MS ? 'fading' : 'shown'
    )
    onLoad?.({ source: { width: image.naturalWidth, height: image.naturalHeight } })
  }

  return (
    <>
      {preview && phase !== 'shown' && (
        <img src={preview} alt="" draggable={false} style={fitted} />
      )}
      <img
        ref={load}
        alt=""
        draggable={false}
        onLoad={show}
        onError={onError}
        onTransitionEnd={() => setPhase('shown')}
        style={{ ...fitted, ...LOOKS[phase] }}
      />
    </>
  )
}
