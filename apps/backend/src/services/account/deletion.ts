import { eq } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import type { Context } from '../context'

/** Runs in the transaction that deletes the account; what it returns runs after the commit. */
export type DeletionHook = (tx: Db, memberId: string) => Promise<(() => Promise<void>) | void>

/** Foreign keys take a member's rows along. Hooks are for the rest, such as counts and files. */
export function createDeletion({ db, log }: Context) {
  const hooks: DeletionHook[] = []

  async function deleteAccount(memberId: string) {
    const followUps = await db.transaction(async tx => {
      // The lock holds back new rows that point to the member, which the hooks would miss.
      await tx.select({ id: users.id }).from(users).where(eq(users.id, memberId)).for('update')
      const results = []
      for (const hook of hooks) results.push(await hook(tx, memberId))
      await tx.delete(users).where(eq(users.id, memberId))
      return results
    })
    for (const followUp of followUps) {
      await followUp?.().catch((err: unknown) =>
        log.error({ err }, 'Could not clean up after a deleted account')
      )
    }
  }

  return { deleteAccount, onDelete: (hook: DeletionHook) => void hooks.push(hook) }
}
