import { promisify } from 'node:util'
import { api, MAX_UPLOAD_BYTES, MAX_UPLOAD_MB } from '@adoption/shared'
import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'
import { ApiError } from '../lib/api-error'

const FIELD = api.uploadMedia.upload
const FORM_OVERHEAD_BYTES = 16 * 1024
/** A phone that has lost its network must not keep its place in the queue. */
const MAX_PAUSE_MS = 30_000

const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1024 }
const readForm = promisify(multer({ limits }).single(FIELD))

const tooLarge = () => new ApiError('too_large', `A photo must be at most ${MAX_UPLOAD_MB} MB`)
const badForm = (cause: string) =>
  new ApiError('invalid_request', `${cause}. Send a multipart form with one file in "${FIELD}"`)

export async function readUpload(req: Request, res: Response) {
  // multer would read a body of any length to its end before it refuses.
  if (Number(req.headers['content-length']) > MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES) {
    throw tooLarge()
  }
  // multer would wait for ever for a request that has already gone.
  if (req.destroyed) throw badForm('The upload was cut off')
  req.setTimeout(MAX_PAUSE_MS)
  await readForm(req, res).catch((error: Error) => {
    const overLimit = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    throw overLimit ? tooLarge() : badForm(error.message)
  })
  req.setTimeout(0)
  if (!req.file) throw badForm('No file')
  return req.file.buffer
}
