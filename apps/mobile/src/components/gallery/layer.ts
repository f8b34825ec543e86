import type { Size } from '@/lib/gallery/zoom'

/** A third of the shelters' photos are upright, and a centred crop cuts the head off most of them. */
export const ANCHORS = {
  cover: { left: '50%', top: '28%' },
  contain: { left: '50%', top: '50%' },
} as const

export const FADE_MS = 150

export interface LayerProps {
  /** It may not change: a view that is given another source shows the old one meanwhile. */
  readonly uri: string
  readonly fit?: keyof typeof ANCHORS
  readonly preview?: string
  /** Unless it comes from a cache. */
  readonly fades?: boolean
  readonly priority?: 'low' | 'normal' | 'high'
  readonly allowDownscaling?: boolean
  readonly onLoad?: (event: { source: Size }) => void
  readonly onError?: () => void
}
