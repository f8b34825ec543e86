import type { Response } from 'express'

/** For an image whose address never shows anything else. */
export function sendImage(res: Response, webp: Buffer, caches: 'public' | 'private' = 'public') {
  res
    .set('Cache-Control', `${caches}, max-age=31536000, immutable`)
    .set('Cross-Origin-Resource-Policy', 'cross-origin')
    .type('image/webp')
    .send(webp)
}
