import { MAX_UPLOAD_BYTES } from '@adoption/shared'
import type { Request, Response } from 'express'
import { ApiError } from '../lib/api-error'

const MAX_UPLOADS = 32
const MAX_MB = 64
const RETRY_SECONDS = 5

/** Bounds the uploads that this server holds in memory, from their first byte until they are stored. */
export function createUploadQueue() {
  const held = { uploads: 0, bytes: 0 }

  return async function inQueue<T>(req: Request, res: Response, work: () => Promise<T>) {
    const bytes = Math.min(Number(req.headers['content-length'] ?? Infinity), MAX_UPLOAD_BYTES)
    if (held.uploads >= MAX_UPLOADS || held.bytes + bytes > MAX_MB * 2 ** 20) {
      res.setHeader('Retry-After', RETRY_SECONDS)
      throw new ApiError(
        'unavailable',
        `The queue of ${MAX_UPLOADS} uploads or ${MAX_MB} MB is full. Try again in a moment`
      )
    }
    held.uploads++
    held.bytes += bytes
    try {
      return await work()
    } finally {
      held.uploads--
      held.bytes -= bytes
    }
  }
}
