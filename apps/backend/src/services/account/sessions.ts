import type { SignedIn } from '@adoption/shared'
import { and, eq, gt, lte, sql } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { sessions, users } from '../../db/schema/account'
import { digestOf } from './digest'
import { profileColumns } from './profiles'

const DAY_MS = 86_400_000
const LIFETIME_MS = 180 * DAY_MS

export interface Member {
  id: string
  sessionId: string
  /** Null until the first sign-in has chosen one. */
  nickname: string | null
}

export function createSessions({ db, log, now }: Context) {
  const nextExpiry = () => new Date(now().getTime() + LIFETIME_MS)

  const lookUp = db
    .select({
      id: users.id,
      nickname: users.nickname,
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.token, sql.placeholder('digest')),
        gt(sessions.expiresAt, sql.placeholder('now'))
      )
    )
    .prepare('member_of_token')

  /** Who holds the token. Using a session renews it, at most once a day. */
  async function memberOf(token: string): Promise<Member | null> {
    const [found] = await lookUp.execute({ digest: digestOf(token), now: now().toISOString() })
    if (!found) return null
    const { expiresAt, ...member } = found
    if (nextExpiry().getTime() - expiresAt.getTime() > DAY_MS) {
      await db
        .update(sessions)
        .set({ expiresAt: nextExpiry() })
        .where(eq(sessions.id, member.sessionId))
        .catch((err: unknown) => log.warn({ err }, 'Could not renew a session'))
    }
    return member
  }

  /** Makes usable the session that better-auth has just stored under its plain token. */
  async function activate(token: string): Promise<SignedIn> {
    const [user] = await db
      .update(sessions)
      .set({ token: digestOf(token), expiresAt: nextExpiry() })
      .from(users)
      .where(and(eq(sessions.token, token), eq(users.id, sessions.userId)))
      .returning(profileColumns)
    if (!user) throw new ApiError('unauthorized', 'The account was deleted')
    await db.delete(sessions).where(lte(sessions.expiresAt, now()))
    return { token, user }
  }

  async function end(sessionId: string) {
    await db.delete(sessions).where(eq(sessions.id, sessionId))
  }

  return { memberOf, activate, end }
}

export type Sessions = ReturnType<typeof createSessions>
