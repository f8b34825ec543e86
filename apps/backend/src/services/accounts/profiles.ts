import { nicknameKeyOf, type Language, type Profile } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import { ApiError } from '../../api-error'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'

export const profileColumns = { id: users.id, nickname: users.nickname, language: users.language }

function theProfile([profile]: Profile[]) {
  if (!profile) throw new ApiError('unauthorized', 'The account was deleted')
  return profile
}

function explainClash(error: Error): never {
  const { constraint } = (error.cause ?? {}) as { constraint?: string }
  if (constraint !== users.nicknameKey.uniqueName) throw error
  throw new ApiError('nickname_taken', 'Another member has this nickname')
}

export function createProfiles({ db, now }: Context) {
  return {
    profileOf: (memberId: string) =>
      db.select(profileColumns).from(users).where(eq(users.id, memberId)).then(theProfile),

    updateProfile: (memberId: string, changes: { nickname?: string; language?: Language }) =>
      db
        .update(users)
        .set({
          ...changes,
          nicknameKey: changes.nickname && nicknameKeyOf(changes.nickname),
          updatedAt: now(),
        })
        .where(eq(users.id, memberId))
        .returning(profileColumns)
        .then(theProfile, explainClash),
  }
}
