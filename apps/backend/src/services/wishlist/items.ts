import assert from 'node:assert'
import type { WishlistSnapshot } from '@adoption/shared'
import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import { wishlistItems as items, wishlists, wishlistTaps as taps } from '../../db/schema/wishlist'

/** Starts the member's next revision. Other writes to that list wait until this transaction ends. */
export async function nextRevision(tx: Db, userId: string, of: 'revision' | 'notesRevision') {
  const [row] = await tx
    .insert(wishlists)
    .values({ userId, [of]: 1 })
    .onConflictDoUpdate({
      target: wishlists.userId,
      set: { [of]: sql`${wishlists[of]} + 1` },
    })
    .returning({ revision: wishlists[of] })
  assert(row)
  return row.revision
}

/** One statement, so that the items are those of the revision. */
export async function readSnapshot(db: Db, userId: string): Promise<WishlistSnapshot> {
  const rows = await db
    .select({
      revision: wishlists.revision,
      item: { noticeNo: items.noticeNo, addedAt: items.addedAt },
      status: animals.status,
    })
    .from(wishlists)
    .leftJoin(items, eq(items.userId, wishlists.userId))
    .leftJoin(animals, eq(animals.noticeNo, items.noticeNo))
    .where(eq(wishlists.userId, userId))
    .orderBy(desc(items.addedAt), items.noticeNo)
  return {
    revision: rows[0]?.revision ?? 0,
    items: rows.flatMap(({ item, status }) =>
      item && status
        ? { noticeNo: item.noticeNo, addedAt: item.addedAt.toISOString(), lastKnownStatus: status }
        : []
    ),
  }
}

/** The known animals among these, each with its last tap and, if it is listed, since when. */
export async function readStandings(tx: Db, userId: string, noticeNos: string[]) {
  const rows = await tx
    .select({
      noticeNo: animals.noticeNo,
      status: animals.status,
      addedAt: items.addedAt,
      lastTap: taps,
    })
    .from(animals)
    .leftJoin(items, and(eq(items.noticeNo, animals.noticeNo), eq(items.userId, userId)))
    .leftJoin(taps, and(eq(taps.noticeNo, animals.noticeNo), eq(taps.userId, userId)))
    .where(inArray(animals.noticeNo, noticeNos))
  return new Map(rows.map(row => [row.noticeNo, row]))
}

export const countItems = (tx: Db, userId: string) => tx.$count(items, eq(items.userId, userId))

export const insertItems = (tx: Db, rows: (typeof items.$inferInsert)[]) =>
  tx.insert(items).values(rows)

export const deleteItems = (tx: Db, userId: string, noticeNos: string[]) =>
  tx.delete(items).where(and(eq(items.userId, userId), inArray(items.noticeNo, noticeNos)))

/** Each member who lists any of these animals, with which. */
export const readWatchers = (db: Db, noticeNos: string[]) =>
  db
    .select({ userId: items.userId, noticeNos: sql<string[]>`array_agg(${items.noticeNo})` })
    .from(items)
    .where(inArray(items.noticeNo, noticeNos))
    .groupBy(items.userId)
