import { createLimiter } from '../../db/limiter'
import { ApiError, Refusal } from '../../lib/api-error'
import type { Member } from '../account'
import type { Context } from '../context'
import { objectionToNickname, screenNickname } from './screening'

const suspended = () => new Refusal('suspended', 'The operator has suspended you from the feed')

/** Returns the check that comes before each write. */
export function createAllowance({ database }: Context) {
  const limiters = {
    uploads: createLimiter(database, 'uploads', 200),
    posts: createLimiter(database, 'posts', 100),
    comments: createLimiter(database, 'comments', 300),
    likes: createLimiter(database, 'likes', 2000),
    reports: createLimiter(database, 'reports', 30),
  }

  return async function admit({ id, nickname, suspendedAt }: Member, kind: keyof typeof limiters) {
    if (suspendedAt) throw suspended()
    if (!nickname) throw new ApiError('nickname_required', 'Choose a nickname first')
    // It may be older than the rule that it breaks.
    if ((kind === 'posts' || kind === 'comments') && objectionToNickname(nickname)) {
      throw new Refusal('nickname_disallowed', 'Your nickname is no longer allowed. Choose another')
    }
    await limiters[kind].take(id)
  }
}

/** A nickname shows in the feed, so a suspended member changes only one that has to be changed. */
export function admitNickname({ nickname, suspendedAt }: Member, wanted?: string) {
  if (!wanted) return
  if (suspendedAt && nickname && wanted !== nickname && !objectionToNickname(nickname)) {
    throw suspended()
  }
  screenNickname(wanted)
}
