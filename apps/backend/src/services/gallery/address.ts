import { createHash } from 'node:crypto'
import { ApiError } from '../../lib/api-error'

export interface PhotoAddress {
  noticeNo: string
  photoId: string
}

export const unknownPhoto = () => new ApiError('not_found', 'No animal has this photo')

const digest = (text: string, length: number) =>
  createHash('sha256').update(text).digest('hex').slice(0, length)

/** The provider gives every upload a new name, so a replaced photo gets a new id. */
export const photoIdOf = (source: string) => digest(source, 12)

/** Safe as a file name, whatever the client sent. */
export const cacheKeyOf = ({ noticeNo, photoId }: PhotoAddress) =>
  digest(JSON.stringify([noticeNo, photoId]), 32)
