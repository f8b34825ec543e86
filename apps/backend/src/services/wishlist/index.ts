import {
  MAX_MERGED_WISHLIST_ITEMS,
  MAX_WISHLIST_ITEMS,
  type WishlistUpdate,
} from '@adoption/shared'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import type { Catalogue } from '../catalogue'
import type { Realtime } from '../realtime'
import type { Sync } from '../sync'
import {
  countItems,
  deleteItems,
  insertItems,
  nextRevision,
  readSnapshot,
  readStandings,
  readWatchers,
} from './items'
import { createNotes } from './notes'
import { keepReceipts, dropReplays, type Stamped } from './receipts'
import { keepTaps, overruling, type Aged } from './taps'

type Tap = Stamped & Aged
type Addition = Tap & { addedAt?: string }

const keysOf = (items: { noticeNo: string }[]) => items.map(({ noticeNo }) => noticeNo)

const onceEach = <Item extends { noticeNo: string }>(items: Item[]) => [
  ...new Map(items.map(item => [item.noticeNo, item])).values(),
]

const full = (limit: number) =>
  new ApiError('wishlist_full', `This would take the wishlist past ${limit} animals`)

/** Sorts out the taps on `known` animals, those that are `fresh`, and those that are the `latest`. */
async function judge<Each extends Tap>(tx: Db, userId: string, taps: Each[], receivedAt: Date) {
  const standings = await readStandings(tx, userId, keysOf(taps))
  const known = taps.filter(({ noticeNo }) => standings.has(noticeNo))
  const { meant, ...replays } = await dropReplays(tx, userId, known)
  const latest = meant.flatMap(tap => {
    const standing = standings.get(tap.noticeNo)
    const dated = overruling(standing?.lastTap, tap, receivedAt)
    return dated ? { tap, isListed: Boolean(standing?.addedAt), ...dated } : []
  })
  return { known, latest, ...replays }
}

export function createWishlist(
  context: Context,
  { catalogue, realtime, sync }: { catalogue: Catalogue; realtime: Realtime; sync: Sync }
) {
  const { db, now } = context

  /** A device's clock may be wrong. */
  function dateOf({ addedAt }: Addition) {
    const latest = now().getTime()
    return new Date(Math.max(0, Math.min(latest, addedAt ? Date.parse(addedAt) : latest)))
  }

  /** Runs the work as one revision, and tells the member's devices where it left these animals. */
  async function revise<Result>(
    userId: string,
    noticeNos: string[],
    work: (tx: Db, receivedAt: Date) => Promise<Result>
  ) {
    // Before any wait for the lock, which would make the tap seem later.
    const receivedAt = now()
    const revised = await db.transaction(async tx => {
      const revision = await nextRevision(tx, userId, 'revision')
      const result = await work(tx, receivedAt)
      const standings = await readStandings(tx, userId, noticeNos)
      const update: WishlistUpdate = { revision, present: [], absent: [] }
      for (const noticeNo of noticeNos) {
        const standing = standings.get(noticeNo)
        if (standing?.addedAt) {
          const addedAt = standing.addedAt.toISOString()
          update.present.push({ noticeNo, addedAt, lastKnownStatus: standing.status })
        } else update.absent.push(noticeNo)
      }
      return { update, result }
    })
    realtime.send(userId, 'wishlistChanged', revised.update)
    return revised
  }

  /** Adds all the known animals, or none if they would take the list past the limit. */
  async function addWithin(
    limit: number,
    tx: Db,
    userId: string,
    additions: Addition[],
    receivedAt: Date
  ) {
    const { known, fresh, latest, refusedBefore } = await judge(tx, userId, additions, receivedAt)
    const rows = latest
      .filter(({ isListed }) => !isListed)
      .map(({ tap }) => ({ userId, noticeNo: tap.noticeNo, addedAt: dateOf(tap) }))
    const fits = rows.length === 0 || (await countItems(tx, userId)) + rows.length <= limit
    if (fits && rows.length > 0) await insertItems(tx, rows)
    if (fits) await keepTaps(tx, userId, latest)
    await keepReceipts(tx, userId, fresh, { refused: !fits, receivedAt })
    return { refused: !fits || refusedBefore, known }
  }

  sync.onChanges(async (_tx, { statusChanged }) => async () => {
    if (statusChanged.length === 0) return
    const watchers = await readWatchers(db, keysOf(statusChanged))
    const changed = await catalogue.findMany([...new Set(watchers.flatMap(row => row.noticeNos))])
    for (const { userId, noticeNos } of watchers) {
      const animals = noticeNos.flatMap(noticeNo => changed.get(noticeNo) ?? [])
      realtime.send(userId, 'wishlistStatusChanged', { animals })
    }
  })

  return {
    notes: createNotes(context, realtime),

    list: (userId: string) => readSnapshot(db, userId),

    async add(userId: string, addition: Addition) {
      // A refusal is committed too: a late twin of this request must not succeed in its place.
      const { update, result } = await revise(userId, [addition.noticeNo], (tx, at) =>
        addWithin(MAX_WISHLIST_ITEMS, tx, userId, [addition], at)
      )
      if (result.known.length === 0) throw new ApiError('not_found', 'No such animal')
      if (result.refused) throw full(MAX_WISHLIST_ITEMS)
      return update
    },

    async remove(userId: string, removal: Tap) {
      const { update } = await revise(userId, [removal.noticeNo], async (tx, receivedAt) => {
        const { fresh, latest } = await judge(tx, userId, [removal], receivedAt)
        if (latest.length > 0) await deleteItems(tx, userId, [removal.noticeNo])
        await keepTaps(tx, userId, latest)
        await keepReceipts(tx, userId, fresh, { refused: false, receivedAt })
      })
      return update
    },

    async merge(userId: string, items: Addition[]) {
      const additions = onceEach(items)
      await revise(userId, keysOf(additions), async (tx, at) => {
        const { refused } = await addWithin(MAX_MERGED_WISHLIST_ITEMS, tx, userId, additions, at)
        // Rolled back, receipts and all, so that the same list can be offered again.
        if (refused) throw full(MAX_MERGED_WISHLIST_ITEMS)
      })
      return readSnapshot(db, userId)
    },

    async lookUp(items: { noticeNo: string; updatedAt?: string; digest?: string }[]) {
      const animals = await catalogue.findMany(keysOf(items))
      return onceEach(items).flatMap(({ noticeNo, updatedAt, digest }) => {
        const animal = animals.get(noticeNo)
        const isSame = digest ? animal?.digest === digest : animal?.updatedAt === updatedAt
        return animal && !isSame ? animal : []
      })
    },
  }
}
