import { asc, desc, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { z } from 'zod'
import { ApiError } from '../../lib/api-error'

export interface PageQuery {
  cursor?: string
  limit: number
}

const cursorSchema = z.tuple([z.string().regex(/^\d{1,14}$/), z.uuid()])

/** Pages by time and id. A cursor holds both, so it outlives the row that it came from. */
export function byTime(
  { createdAt, id }: { createdAt: PgColumn; id: PgColumn },
  first: 'newest' | 'oldest'
) {
  const [direction, beyond] = first === 'newest' ? [desc, sql`<`] : [asc, sql`>`]
  return {
    order: [direction(createdAt), direction(id)],
    after: (cursor?: string) => {
      if (!cursor) return undefined
      const parts = cursorSchema.safeParse(cursor.split('_')).data
      if (!parts) throw new ApiError('invalid_cursor', 'The cursor is not one that this list gave')
      const time = new Date(Number(parts[0])).toISOString()
      return sql`(${createdAt}, ${id}) ${beyond} (${time}::timestamptz, ${parts[1]}::uuid)`
    },
  }
}

/** Takes up to one row more than the limit, which tells that there is a next page. */
export function toPage<Row extends { createdAt: Date; id: string }>(rows: Row[], limit: number) {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  }
}
