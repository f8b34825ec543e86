import { nicknameKeyOf, type MemberStanding } from '@adoption/shared'
import { desc, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm'
import { users } from '../../db/schema/account'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'

type User = typeof users.$inferSelect

/** Nobody writes without a nickname, and it cannot be taken back. */
export const nickname = sql<string>`${users.nickname}`

export const noSuchMember = () => new ApiError('not_found', 'No such member')

const named = (idOrNickname: string) =>
  or(eq(users.id, idOrNickname), eq(users.nicknameKey, nicknameKeyOf(idOrNickname)))

function standingOf(user?: User): MemberStanding {
  if (!user) throw noSuchMember()
  const { id, nickname, suspendedAt } = user
  return { id, nickname, suspendedAt: suspendedAt?.toISOString() ?? null }
}

/** Members as the operator names them: by id or by nickname. */
export function createMembers({ db, now }: Context) {
  async function setSuspended(name: string, suspendedAt: SQL | null) {
    const [user] = await db.update(users).set({ suspendedAt }).where(named(name)).returning()
    return standingOf(user)
  }

  return {
    suspend: (name: string) =>
      setSuspended(name, sql`coalesce(${users.suspendedAt}, ${now().toISOString()})`),
    reinstate: (name: string) => setSuspended(name, null),

    async idOf(name: string) {
      const [user] = await db.select().from(users).where(named(name))
      return standingOf(user).id
    },

    async suspended() {
      const rows = await db
        .select()
        .from(users)
        .where(isNotNull(users.suspendedAt))
        .orderBy(desc(users.suspendedAt))
      return { items: rows.map(standingOf) }
    },
  }
}
