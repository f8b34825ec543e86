import { randomUUID } from 'node:crypto'
import type { Profile, SignedIn } from '@adoption/shared'
import { and, eq, gt, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { sessions, users } from '../../db/schema/account'
import { digestOf, randomSecret } from './secrets'
import { writeAs } from './write-as'

export const SESSION_DAYS = 180
const DAY_MS = 86_400_000

export interface Member {
  id: string
  sessionId: string
  /** Null until the first sign-in has chosen one. */
  nickname: string | null
  suspendedAt: Date | null
}

export function createSessions({ db, log, now }: Context) {
  const nextExpiry = () => new Date(now().getTime() + SESSION_DAYS * DAY_MS)

  const lookUp = db
    .select({
      id: users.id,
      nickname: users.nickname,
      suspendedAt: users.suspendedAt,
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

  async function start(user: Profile): Promise<SignedIn> {
    const token = randomSecret()
    const session = { id: randomUUID(), token: digestOf(token), expiresAt: nextExpiry() }
    await writeAs(db, user.id, tx => tx.insert(sessions).values({ ...session, userId: user.id }))
    return { token, user }
  }

  async function end(sessionId: string) {
    await db.delete(sessions).where(eq(sessions.id, sessionId))
  }

  return { memberOf, start, end }
}

export type Sessions = ReturnType<typeof createSessions>
