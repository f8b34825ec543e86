import { eq } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'

/** Locks the member before anything else, as deleting an account does, so the two cannot deadlock. */
export const writeAs = <Result>(db: Db, memberId: string, work: (tx: Db) => Promise<Result>) =>
  db.transaction(async tx => {
    const [member] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, memberId))
      .for('key share')
    if (!member) throw new ApiError('unauthorized', 'The account was deleted')
    return work(tx)
  })
