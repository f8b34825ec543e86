import { daySchema, keySchema, sorts, type AnimalFilter } from '@adoption/shared'
import { z } from 'zod'
import { ApiError } from '../../lib/api-error'

const cursorSchema = z
  .tuple([z.enum(sorts), daySchema, z.int32().min(0), z.int(), z.int(), keySchema])
  .transform(([sort, today, revision, rank, firstSeen, noticeNo]) => ({
    sort,
    today,
    revision,
    rank,
    firstSeen,
    noticeNo,
  }))

/** The last animal of a page, in the order as it stood on the first page's day and revision. */
export type Cursor = z.output<typeof cursorSchema>

export const encodeCursor = ({ sort, today, revision, rank, firstSeen, noticeNo }: Cursor) =>
  Buffer.from(JSON.stringify([sort, today, revision, rank, firstSeen, noticeNo])).toString(
    'base64url'
  )

export function decodeCursor(text: string, sort: AnimalFilter['sort']) {
  let cursor: Cursor
  try {
    cursor = cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()))
  } catch {
    throw new ApiError('invalid_cursor', 'cursor: Not one that this server gave')
  }
  if (cursor.sort === sort) return cursor
  throw new ApiError('invalid_cursor', `cursor: Made for the sort ${cursor.sort}, not ${sort}`)
}
