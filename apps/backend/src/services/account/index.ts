import type { SignInMethods } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { createAuth } from './auth'
import { createEmailSignIn } from './email-sign-in'
import { createProfiles } from './profiles'
import { createSessions, type Member } from './sessions'
import { createSocialSignIn } from './social-sign-in'

export type { Member }

/** Runs in the transaction that deletes the account; what it returns runs after the commit. */
export type DeletionHook = (tx: Db, memberId: string) => Promise<(() => Promise<void>) | void>

export async function createAccounts(context: Context) {
  const { db, log } = context
  const auth = createAuth(context)
  const sessions = createSessions(context)
  const email = createEmailSignIn(context, auth, sessions)
  const social = await createSocialSignIn(context, auth, sessions)
  const methods: SignInMethods = {
    email: email.available,
    social: social.providers,
    mailboxUrl: context.demo?.mailboxUrl ?? null,
  }
  const deletionHooks: DeletionHook[] = []
  const signOutListeners: ((sessionId: string) => void)[] = []

  async function signOut(sessionId: string) {
    await sessions.end(sessionId)
    for (const listener of signOutListeners) listener(sessionId)
  }

  async function deleteAccount(memberId: string) {
    const followUps = await db.transaction(async tx => {
      // The lock holds back new rows that point to the member, which the hooks would miss.
      await tx.select({ id: users.id }).from(users).where(eq(users.id, memberId)).for('update')
      const results = []
      for (const hook of deletionHooks) results.push(await hook(tx, memberId))
      await tx.delete(users).where(eq(users.id, memberId))
      return results
    })
    for (const followUp of followUps) {
      await followUp?.().catch((err: unknown) =>
        log.error({ err }, 'Could not clean up after a deleted account')
      )
    }
  }

  return {
    ...createProfiles(context),
    methods,
    email,
    social,
    memberOf: sessions.memberOf,
    signOut,
    deleteAccount,
    onSignOut: (listener: (sessionId: string) => void) => void signOutListeners.push(listener),
    onDelete: (hook: DeletionHook) => void deletionHooks.push(hook),
  }
}

export type Accounts = Awaited<ReturnType<typeof createAccounts>>
