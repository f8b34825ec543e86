import { sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { wishlistTaps as taps } from '../../db/schema/wishlist'

/** A tap as its device tells of it. An age needs no agreement between clocks. */
export interface Aged {
  device?: string
  ageMs: number
}

/** The same on the server's clock. */
interface Dated {
  device: string | null
  tappedAt: Date
}

/**
 * The tap with its date, unless the last one was made later. A device's own taps are in the order
 * of their sequence, whatever its clock did between them.
 */
export function overruling(last: Dated | null | undefined, tap: Aged, receivedAt: Date) {
  const now = receivedAt.getTime()
  const madeAt = Math.max(0, now - tap.ageMs)
  // Another server's clock may be ahead, and a tap made just now must still win.
  const lastAt = Math.min(now, last?.tappedAt.getTime() ?? 0)
  if (madeAt < lastAt && tap.device !== last?.device) return undefined
  return { device: tap.device ?? null, tappedAt: new Date(Math.max(madeAt, lastAt)) }
}

export async function keepTaps(
  tx: Db,
  userId: string,
  latest: (Dated & { tap: { noticeNo: string } })[]
) {
  if (latest.length === 0) return
  await tx
    .insert(taps)
    .values(
      latest.map(({ tap, device, tappedAt }) => ({
        userId,
        noticeNo: tap.noticeNo,
        device,
        tappedAt,
      }))
    )
    .onConflictDoUpdate({
      target: [taps.userId, taps.noticeNo],
      set: { device: sql`excluded.device`, tappedAt: sql`excluded.tapped_at` },
    })
}
