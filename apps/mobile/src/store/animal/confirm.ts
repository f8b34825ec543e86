import { api, keySchema, MAX_WISHLIST_ITEMS, type Freshness } from '@adoption/shared'
import { request } from '@/lib/network/api'
import { copyOf, keepAnimals, savedAnimals } from './copies'
import { knownFreshness } from './freshness'

/** The edition at which the server was last asked about each animal, in this launch. */
export const confirmedAt = new Map<string, string>()

export function markConfirmed(noticeNos: string[], { edition }: Freshness) {
  for (const noticeNo of noticeNos) confirmedAt.set(noticeNo, edition)
}

async function lookUp(noticeNos: string[]) {
  const freshness = await knownFreshness()
  const due = noticeNos
    .filter(noticeNo => confirmedAt.get(noticeNo) !== freshness.edition)
    // One key from a bad link would get the whole call refused.
    .filter(noticeNo => keySchema.safeParse(noticeNo).success)
  while (due.length > 0) {
    const asked = due.splice(0, MAX_WISHLIST_ITEMS)
    const items = asked.map(noticeNo => ({ noticeNo, digest: copyOf(noticeNo)?.animal.digest }))
    keepAnimals((await request(api.lookUpAnimals, { body: { items } })).items)
    markConfirmed(asked, freshness)
  }
  keepAnimals(savedAnimals(noticeNos), freshness.syncedAt)
}

const wanted = new Set<string>()
let batch: Promise<void> | undefined
let last = Promise.resolve()

/**
 * Brings these copies up to the server's edition, which costs no request where they are. Calls
 * that are made together share one, which waits for the one before so as not to repeat it.
 */
export async function confirmCopies(noticeNos: Iterable<string>) {
  for (const noticeNo of noticeNos) wanted.add(noticeNo)
  if (wanted.size === 0) return
  batch ??= last.then(() => {
    const all = [...wanted]
    wanted.clear()
    batch = undefined
    return lookUp(all)
  })
  last = batch.catch(() => {})
  await batch
}
