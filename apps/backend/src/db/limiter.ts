import { hash } from 'node:crypto'
import { getTableName } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { ApiError } from '../lib/api-error'
import type { Database } from './database'
import { allowances } from './schema/limits'

/**
 * Allows each key so many of `what` in the hour from its first, counted by all servers together.
 * `what` is a plural noun, which names both the counter and the refusal. It keeps the real time, and
 * must not be used inside a transaction.
 */
export function createLimiter(database: Database, what: string, perHour: number) {
  const limiter = new RateLimiterPostgres({
    storeType: 'pool',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        database.executeSql(text, values),
    },
    tableName: getTableName(allowances),
    tableCreated: true,
    keyPrefix: what,
    points: perHour,
    duration: 3600,
  })
  // A key may be someone's address, and a count outlives their account.
  const stored = (key: string) => hash('sha256', key, 'base64url')
  const giveBack = async (key: string) => void (await limiter.reward(stored(key)))

  return {
    /** Throws `rate_limited` past the limit. A refusal is not counted. */
    async take(key: string) {
      await limiter.consume(stored(key)).catch(async (refusal: unknown) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal
        await giveBack(key)
        throw new ApiError('rate_limited', `Over the limit of ${perHour} ${what} an hour`)
      })
    },
    giveBack,
    reset: async (key: string) => void (await limiter.delete(stored(key))),
  }
}
