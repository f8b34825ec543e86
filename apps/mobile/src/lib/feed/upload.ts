import { api } from '@adoption/shared'
import { request } from '@/lib/network/api'
import { filePart } from './photo-file'

const TIMEOUT_MS = 120_000

/** Answers the photo's address on the server. Progress goes from 0 to 1. */
export async function uploadPhoto(
  uri: string,
  signal: AbortSignal,
  onProgress: (share: number) => void
) {
  const form = new FormData()
  form.append(api.uploadMedia.upload, await filePart(uri))
  const { urls } = await request(
    api.uploadMedia,
    {},
    {
      form,
      signal,
      timeout: TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }
  )
  return urls
}
