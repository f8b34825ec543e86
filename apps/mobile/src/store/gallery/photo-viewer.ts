import { create } from 'zustand'
import type { Photo } from '@/lib/gallery/photos'

export interface Viewing {
  photos: Photo[]
  initialIndex: number
  /** Keeps the carousel behind the viewer on the same photo. */
  onIndexChange: (index: number) => void
}

/** What the viewer shows. Route params cannot carry it, since they must fit in an address. */
export const useViewing = create<Viewing | null>(() => null)
