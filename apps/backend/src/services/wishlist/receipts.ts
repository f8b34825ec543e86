import { and, eq, inArray, lt, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { wishlistReceipts as receipts } from '../../db/schema/wishlist'

/** Far longer than any request is under way. A retry after this is judged by its age alone. */
const KEPT_MS = 30 * 86_400_000

/** A change to one animal. Without `device` and `sequence` it always counts as new. */
export interface Stamped {
  noticeNo: string
  device?: string
  sequence?: number
  undoes?: number
}

/**
 * Leaves out the changes that their device has sent before, or has replaced since. Of the `fresh`
 * rest, those are `meant` that do more than take back a tap which never arrived.
 */
export async function dropReplays<Change extends Stamped>(
  tx: Db,
  userId: string,
  changes: Change[]
) {
  const noticeNos = changes.map(({ noticeNo }) => noticeNo)
  const rows = await tx
    .select()
    .from(receipts)
    .where(and(eq(receipts.userId, userId), inArray(receipts.noticeNo, noticeNos)))
  const keyOf = ({ noticeNo, device }: Stamped) => JSON.stringify([noticeNo, device])
  const latest = new Map(rows.map(row => [keyOf(row), row]))

  const fresh: Change[] = []
  let refusedBefore = false
  for (const change of changes) {
    const receipt = latest.get(keyOf(change))
    if (!receipt || (change.sequence ?? Infinity) > receipt.sequence) fresh.push(change)
    else if (receipt.refused && change.sequence === receipt.sequence) refusedBefore = true
  }
  const meant = fresh.filter(
    ({ undoes = -1, ...change }) => (latest.get(keyOf(change))?.sequence ?? -1) >= undoes
  )
  return { fresh, meant, refusedBefore }
}

export async function keepReceipts(
  tx: Db,
  userId: string,
  changes: Stamped[],
  outcome: { refused: boolean; receivedAt: Date }
) {
  const rows = changes.flatMap(({ noticeNo, device, sequence }) =>
    device === undefined || sequence === undefined
      ? []
      : { userId, noticeNo, device, sequence, ...outcome }
  )
  if (rows.length === 0) return
  await tx
    .insert(receipts)
    .values(rows)
    .onConflictDoUpdate({
      target: [receipts.userId, receipts.noticeNo, receipts.device],
      set: { sequence: sql`excluded.sequence`, ...outcome },
    })
  const expiry = new Date(outcome.receivedAt.getTime() - KEPT_MS)
  await tx.delete(receipts).where(and(eq(receipts.userId, userId), lt(receipts.receivedAt, expiry)))
}
