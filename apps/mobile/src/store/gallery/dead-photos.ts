import { create } from 'zustand'
import type { Photo } from '@/lib/gallery/photos'
import { isOnline, onOnlineChange } from '@/lib/network/connection'

type Findings = ReadonlyMap<string, boolean>

/** By path, whether a photo is dead, where this device has found otherwise than the server said. */
export const useDeadPhotos = create<Findings>(() => new Map())

export const isDead = (photo: Photo, findings = useDeadPhotos.getState()) =>
  findings.get(photo.path) ?? photo.dead ?? false

export function reportPhoto(photo: Photo, { dead }: { dead: boolean }) {
  if (!isOnline() || dead === isDead(photo)) return
  useDeadPhotos.setState(findings => new Map(findings).set(photo.path, dead), true)
}

// Photos fail before the app learns that it is offline.
onOnlineChange(() => useDeadPhotos.setState(new Map(), true))
