import { createHash } from 'node:crypto'

export interface PhotoAddress {
  noticeNo: string
  photoId: string
}

const digest = (text: string, length: number) =>
  createHash('sha256').update(text).digest('hex').slice(0, length)

/** The provider gives every upload a new name, so a replaced photo gets a new id. */
export const photoIdOf = (source: string) => digest(source, 12)

/** Safe as a file name, whatever the client sent. */
export const cacheKeyOf = ({ noticeNo, photoId }: PhotoAddress) =>
  digest(JSON.stringify([noticeNo, photoId]), 32)
