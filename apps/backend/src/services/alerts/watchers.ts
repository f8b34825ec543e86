import { and, eq, sql, type SQL } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { alertPrefs } from '../../db/schema/alerts'
import { wishlistItems } from '../../db/schema/wishlist'

const { userId, noticeNo } = wishlistItems

export interface Watched {
  noticeNo: string
  memberIds: string[]
}

/** Those of these animals that are on wishlists, each with the members who want to hear of it. */
export const findWatched = (db: Db, noticeNos: string[], only?: SQL): Promise<Watched[]> =>
  db
    .select({ noticeNo, memberIds: sql<string[]>`json_agg(${userId})` })
    .from(wishlistItems)
    .leftJoin(alertPrefs, eq(alertPrefs.userId, userId))
    .where(
      and(isAnyOf(noticeNo, noticeNos), sql`${alertPrefs.interestedAlerts} is not false`, only)
    )
    .groupBy(noticeNo)
