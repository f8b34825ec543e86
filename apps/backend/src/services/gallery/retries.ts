import { LRUCache } from 'lru-cache'
import type { Context } from '../context'
import { QUICK_TRIES, RETRY_EVERY_MS } from './limits'

const REMEMBERED_PHOTOS = 10_000

/** A dead photo has a few tries at once and then earns one at a time, so a crowd cannot flood its host. */
export function createRetries({ now }: Pick<Context, 'now'>) {
  /** By source, when it will have all of its tries back. */
  const restedAt = new LRUCache<string, number>({ max: REMEMBERED_PHOTOS })
  const debtOf = (source: string) => Math.max(0, (restedAt.get(source) ?? 0) - +now())
  return {
    areSpent: (source: string) => debtOf(source) > (QUICK_TRIES - 1) * RETRY_EVERY_MS,
    spend: (source: string) => restedAt.set(source, +now() + debtOf(source) + RETRY_EVERY_MS),
  }
}
