import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { create } from 'zustand'
import type { Bookmark } from '@/lib/gallery/bookmark'
import type { Photo } from '@/lib/gallery/photos'

export interface Viewing {
  photos: Photo[]
  bookmark: Bookmark
  /** Keeps the carousel behind the viewer on the same photo. */
  onMove: (bookmark: Bookmark) => void
  /** The screen behind the viewer. */
  opener: { setOptions: (options: NativeStackNavigationOptions) => void }
}

/** What the viewer shows. Route params cannot carry it, since they must fit in an address. */
export const useViewing = create<Viewing | null>(() => null)
