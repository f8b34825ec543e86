import { addDays, koreaDay, LISTED_DAYS } from '@adoption/shared'
import { and, gt, gte, or } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import pLimit from 'p-limit'
import { isAnyOf } from '../../db/any-of'
import { animals } from '../../db/schema/animals'
import {
  CATALOGUE_CHANNEL,
  createSyncState,
  firstImportOf,
  readSyncState,
  type SyncState,
} from '../../db/sync-state'
import type { Context } from '../context'
import type { Shelters } from '../shelter'
import { readChanges } from './changes'
import { createGroups, groupKeyOf } from './found-together'
import { readRow } from './listed-row'
import { createListing, type Entry } from './listing'
import { foundBefore } from './listing/intake'
import { createShelterBook } from './shelter-book'

const RETRY_MS = 2000

interface Dependants {
  shelters: Shelters
  reloadDirectory: () => Promise<void>
  /** Called for each animal that has changed, or whose company has. */
  onAnimal: (noticeNo: string) => void
  /** Called once the mirror has moved on. */
  onChange: () => void
}

type Arrival = [Entry, groupKey: string | null]

const stateOf = (head: SyncState) => ({
  revision: head.revision,
  directoryRevision: head.directoryRevision,
  syncedAt: head.lastGood?.finishedAt ?? null,
  firstImport: firstImportOf(head),
})

/** This server's copy of the listed animals, which follows the syncs of every server. */
export async function createMirror(context: Context, dependants: Dependants) {
  const { database, db, log, now, stopping } = context
  const [listing, groups] = [createListing(), createGroups()]
  const book = createShelterBook(dependants.shelters)
  const changedShelters = new Set<string>()
  const listedFrom = () => addDays(koreaDay(now()), -LISTED_DAYS)
  const queue = pLimit(1)
  let queued: Promise<void> | undefined

  await createSyncState(db)
  const state = { ...stateOf(await readSyncState(db)), revision: 0, directoryRevision: 0 }

  function regroup(noticeNo: string, groupKey: string | null) {
    for (const each of [noticeNo, ...groups.move(noticeNo, groupKey)]) dependants.onAnimal(each)
  }

  function admit([entry, groupKey]: Arrival) {
    listing.put(entry)
    regroup(entry.label.noticeNo, groupKey)
  }

  function readArrivals(take: (arrival: Arrival) => void) {
    const isRecent = gte(animals.foundDate, listedFrom())
    const isOutdated = or(
      gt(animals.revision, state.revision),
      and(isRecent, isAnyOf(animals.shelterId, [...changedShelters]))
    )
    const after = changedShelters.size > 0 ? 0 : state.revision
    return readChanges(db, after, state.revision === 0 ? isRecent : isOutdated, row => {
      const { animal, history } = readRow(row, book.shelterOf)
      take([listing.entryOf(animal, history), groupKeyOf(animal)])
    })
  }

  async function catchUp() {
    const { directoryRevision } = await readSyncState(db)
    if (directoryRevision !== state.directoryRevision) {
      await dependants.reloadDirectory()
      for (const id of book.revise()) changedShelters.add(id)
    }
    // An empty mirror has no revision to keep whole, and too much to read to hold it all back.
    const heldBack: Arrival[] = []
    const head = await readArrivals(state.revision === 0 ? admit : it => heldBack.push(it))
    const next = { ...stateOf(head), directoryRevision }
    if (isDeepStrictEqual(next, state)) return

    // Nothing is awaited from here on, so a request sees all of a revision or none of it.
    heldBack.forEach(admit)
    for (const noticeNo of foundBefore(listing, listedFrom())) {
      listing.remove(noticeNo)
      regroup(noticeNo, null)
    }
    listing.rows.trim()
    changedShelters.clear()
    Object.assign(state, next)
    dependants.onChange()
  }

  /** Resolves once the mirror shows everything committed before the call. */
  const refresh = () =>
    (queued ??= queue(() => {
      queued = undefined
      return catchUp()
    }))

  function follow() {
    if (stopping.aborted) return
    refresh().catch(err => {
      if (stopping.aborted) return
      log.warn({ err }, 'Could not refresh the catalogue')
      setTimeout(follow, RETRY_MS).unref()
    })
  }

  await database.listen(CATALOGUE_CHANNEL, follow)
  await refresh()
  return {
    listing,
    foundWith: groups.foundWith,
    shelterNames: book.names,
    state: state as Readonly<typeof state>,
    refresh,
  }
}

export type Mirror = Awaited<ReturnType<typeof createMirror>>
