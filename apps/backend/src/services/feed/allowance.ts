import { LRUCache } from 'lru-cache'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Member } from '../account'

export const WRITES_PER_HOUR = {
  uploads: 200,
  posts: 100,
  comments: 300,
  likes: 2000,
  reports: 30,
}

const HOUR_MS = 3_600_000

/** Returns the check that comes before each write. Every server counts for itself. */
export function createAllowance({ now }: Context) {
  const windows = new LRUCache<string, { endsAt: number; used: number }>({ max: 100_000 })

  return function admit({ id, nickname }: Member, kind: keyof typeof WRITES_PER_HOUR) {
    if (!nickname) throw new ApiError('nickname_required', 'Choose a nickname first')
    const key = `${kind} ${id}`
    const time = now().getTime()
    const open = windows.get(key)
    const { endsAt, used } = open && open.endsAt > time ? open : { endsAt: time + HOUR_MS, used: 0 }
    const limit = WRITES_PER_HOUR[kind]
    if (used >= limit)
      throw new ApiError('rate_limited', `Over the limit of ${limit} ${kind} an hour`)
    windows.set(key, { endsAt, used: used + 1 })
  }
}
