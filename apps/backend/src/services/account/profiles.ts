import { nicknameKeyOf, type Language, type Profile } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { users } from '../../db/schema/account'

export const profileColumns = { id: users.id, nickname: users.nickname, language: users.language }

const accountColumns = { ...profileColumns, createdAt: users.createdAt }

function theAccount([account]: (Profile & { createdAt: Date })[]) {
  if (!account) throw new ApiError('unauthorized', 'The account was deleted')
  return { ...account, createdAt: account.createdAt.toISOString() }
}

function explainClash(error: Error): never {
  const { constraint } = (error.cause ?? {}) as { constraint?: string }
  if (constraint !== users.nicknameKey.uniqueName) throw error
  throw new ApiError('nickname_taken', 'Another member has this nickname')
}

export function createProfiles({ db, now }: Context) {
  return {
    profileOf: (memberId: string) =>
      db.select(accountColumns).from(users).where(eq(users.id, memberId)).then(theAccount),

    updateProfile: (memberId: string, changes: { nickname?: string; language?: Language }) =>
      db
        .update(users)
        .set({
          ...changes,
          nicknameKey: changes.nickname && nicknameKeyOf(changes.nickname),
          updatedAt: now(),
        })
        .where(eq(users.id, memberId))
        .returning(accountColumns)
        .then(theAccount, explainClash),
  }
}
