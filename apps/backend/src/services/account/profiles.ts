import { nicknameKeyOf, socialProviders, type ProfileChanges } from '@adoption/shared'
import { eq, sql, type SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { socialLinks, users } from '../../db/schema/account'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { readableAddress } from './email/address'

export async function readProfile(db: Db, which: SQL) {
  const [found] = await db
    .select({ user: users, provider: socialLinks.provider })
    .from(users)
    .leftJoin(socialLinks, eq(socialLinks.userId, users.id))
    .where(which)
  if (!found) throw new ApiError('unauthorized', 'The account was deleted')
  const { id, nickname, language, email, agreedAt, createdAt } = found.user
  return {
    id,
    nickname,
    language,
    email: email && readableAddress(email),
    provider: socialProviders.find(name => name === found.provider) ?? null,
    agreedAt: agreedAt && agreedAt.toISOString(),
    createdAt: createdAt.toISOString(),
  }
}

function explainClash(error: Error): never {
  const { constraint } = (error.cause ?? {}) as { constraint?: string }
  if (constraint !== users.nicknameKey.uniqueName) throw error
  throw new ApiError('nickname_taken', 'Another member has this nickname')
}

export function createProfiles({ db, now }: Context) {
  const profileOf = (memberId: string) => readProfile(db, eq(users.id, memberId))

  async function updateProfile(memberId: string, { nickname, language, agreed }: ProfileChanges) {
    await db
      .update(users)
      .set({
        nickname,
        nicknameKey: nickname && nicknameKeyOf(nickname),
        language,
        agreedAt: agreed && sql`coalesce(${users.agreedAt}, ${now().toISOString()})`,
      })
      .where(eq(users.id, memberId))
      .catch(explainClash)
    return profileOf(memberId)
  }

  return { profileOf, updateProfile }
}
