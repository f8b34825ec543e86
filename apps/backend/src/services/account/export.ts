import { createLimiter } from '../../db/limiter'
import type { Context } from '../context'
import { memberData } from './member-data'

/** Returns how to read all of a member's data, as of one instant. */
export function createExport({ database, db, now, publicUrl }: Context) {
  const limiter = createLimiter(database, 'exports', 20)

  return async function exportData(memberId: string) {
    await limiter.take(memberId)
    const data: Record<string, Record<string, unknown>[]> = {}
    await db.transaction(
      async tx => {
        for (const [kind, { table, fields, of }] of Object.entries(memberData)) {
          data[kind] = await tx
            .select(fields)
            .from(table)
            .where(of(memberId))
            .execute({ publicUrl })
        }
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' }
    )
    return { exportedAt: now().toISOString(), data }
  }
}
