import type { Response } from 'express'

/** Any site's page may show it. */
const send = (res: Response, type: string, image: Buffer, caching: string) =>
  res
    .set('Cache-Control', caching)
    .set('Cross-Origin-Resource-Policy', 'cross-origin')
    .type(type)
    .send(image)

/** For an image whose address never shows anything else. */
export const sendImage = (res: Response, webp: Buffer, caches: 'public' | 'private' = 'public') =>
  send(res, 'image/webp', webp, `${caches}, max-age=31536000, immutable`)

export const sendChangingImage = (res: Response, jpeg: Buffer) =>
  send(res, 'image/jpeg', jpeg, 'public, max-age=3600')
