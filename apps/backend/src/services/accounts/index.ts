import type { Context } from '../../context'
import type { Db } from '../../db/database'

export interface Member {
  id: string
  sessionId: string
  /** Null until the first sign-in has chosen one. */
  nickname: string | null
}

/** Runs in the transaction that deletes the account; what it returns runs after the commit. */
export type DeletionHook = (tx: Db, memberId: string) => Promise<(() => Promise<void>) | void>

export interface Accounts {
  memberOf: (token: string) => Promise<Member | null>
  onDelete: (hook: DeletionHook) => void
}

export async function createAccounts(_context: Context): Promise<Accounts> {
  return { memberOf: async () => null, onDelete() {} }
}
