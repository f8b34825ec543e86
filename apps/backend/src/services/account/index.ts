import type { SignInMethods } from '@adoption/shared'
import { lte } from 'drizzle-orm'
import * as tables from '../../db/schema/account'
import type { Context } from '../context'
import type { Mailer } from '../mail'
import { createDeletion } from './deletion'
import { createEmailSignIn } from './email'
import { createExport } from './export'
import { createProfiles } from './profiles'
import { createSessions } from './sessions'
import { createSocialSignIn } from './social'
import { createIssuers } from './social/issuers'
import { createUnlinking } from './social/unlinking'

export type { Member } from './sessions'

const expiring = [tables.sessions, tables.signInCodes, tables.socialAttempts, tables.pendingUnlinks]

export function createAccounts(context: Context, { mailer }: { mailer: Mailer | null }) {
  const { db, now } = context
  const sessions = createSessions(context)
  const issuers = createIssuers(context)
  const unlinking = createUnlinking(context, issuers)
  const deletion = createDeletion(context)
  deletion.onDelete(unlinking.onDelete)

  const methods: SignInMethods = {
    email: mailer !== null,
    social: issuers.map(({ provider }) => provider),
    mailboxUrl: context.demo?.mailboxUrl ?? null,
  }
  const signOutListeners: ((sessionId: string) => void)[] = []

  async function signOut(sessionId: string) {
    await sessions.end(sessionId)
    for (const listener of signOutListeners) listener(sessionId)
  }

  async function sweep() {
    for (const table of expiring) await db.delete(table).where(lte(table.expiresAt, now()))
    await unlinking.retry()
  }

  return {
    ...createProfiles(context),
    ...deletion,
    methods,
    exportData: createExport(context),
    email: createEmailSignIn(context, mailer, sessions),
    social: createSocialSignIn(context, issuers, sessions),
    memberOf: sessions.memberOf,
    signOut,
    onSignOut: (listener: (sessionId: string) => void) => void signOutListeners.push(listener),
    sweep,
  }
}

export type Accounts = ReturnType<typeof createAccounts>
