import { createLimiter } from '../../db/limiter'
import { ApiError } from '../../lib/api-error'
import type { Member } from '../account'
import type { Context } from '../context'

/** Returns the check that comes before each write. */
export function createAllowance({ database }: Context) {
  const limiters = {
    uploads: createLimiter(database, 'uploads', 200),
    posts: createLimiter(database, 'posts', 100),
    comments: createLimiter(database, 'comments', 300),
    likes: createLimiter(database, 'likes', 2000),
    reports: createLimiter(database, 'reports', 30),
  }

  return async function admit({ id, nickname }: Member, kind: keyof typeof limiters) {
    if (!nickname) throw new ApiError('nickname_required', 'Choose a nickname first')
    await limiters[kind].take(id)
  }
}
