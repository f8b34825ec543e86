import { useState } from 'react'
import type { Draft } from '@/lib/feed/post-draft'
import { uploadPhoto } from '@/lib/feed/upload'

/** Uploads each of a form's photos once, however many tries its post takes. */
export function usePhotoUploads() {
  const [uploaded] = useState(() => new Map<string, string[]>())
  const [progress, setProgress] = useState(0)

  /** Answers the photos' addresses on the server. */
  async function uploadAll(photos: Draft['photos'], signal: AbortSignal) {
    const imageUrls: string[] = []
    for (const [index, { uri, onServer }] of photos.entries()) {
      const show = (share: number) => setProgress((index + share) / photos.length)
      show(0)
      const urls = onServer ? [uri] : (uploaded.get(uri) ?? (await uploadPhoto(uri, signal, show)))
      uploaded.set(uri, urls)
      imageUrls.push(...urls)
    }
    setProgress(1)
    return imageUrls
  }

  return { progress, uploadAll, forgetUploads: () => uploaded.clear() }
}
