import { eq } from 'drizzle-orm'
import type { Db } from '../../db/database'
import type { sessions, users } from '../../db/schema/account'
import { ApiError } from '../../lib/api-error'

/** Runs one at a time for a member or a session, which cannot end meanwhile. */
export const holding = <Result>(
  db: Db,
  table: typeof users | typeof sessions,
  id: string,
  work: (tx: Db) => Promise<Result>
) =>
  db.transaction(async tx => {
    const held = await tx
      .select({ id: table.id })
      .from(table)
      .where(eq(table.id, id))
      .for('no key update')
    if (held.length === 0) throw new ApiError('unauthorized', 'The session has ended')
    return work(tx)
  })
