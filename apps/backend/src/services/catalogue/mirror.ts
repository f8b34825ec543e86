import { addDays, koreaDay } from '@adoption/shared'
import pLimit from 'p-limit'
import type { Context } from '../context'
import { CATALOGUE_CHANNEL, createSyncState } from '../../db/sync-state'
import { readChanges } from './changes'
import { dayNumber } from './entry'
import { createListing } from './listing'

/** Older records that still say "in care" are mostly ones that nobody closed. */
export const LISTED_DAYS = 180
const RETRY_MS = 2000

interface Dependants {
  reloadDirectory: () => Promise<void>
  /** Called as the mirror moves on, with the animals that changed. */
  onChange: (noticeNos: string[]) => void
}

/** This server's copy of the listed animals, which follows the syncs of every server. */
export async function createMirror(context: Context, { reloadDirectory, onChange }: Dependants) {
  const { database, db, log, now, stopping } = context
  const listing = createListing()
  const state = { revision: 0, directoryRevision: 0, syncedAt: null as string | null }
  const listedFrom = () => addDays(koreaDay(now()), -LISTED_DAYS)
  const queue = pLimit(1)
  let queued: Promise<void> | undefined

  async function catchUp() {
    const from = state.revision === 0 ? listedFrom() : undefined
    const { entries, ...head } = await readChanges(db, state.revision, from)
    if (head.directoryRevision !== state.directoryRevision) await reloadDirectory()
    const hasSynced = head.syncedAt !== state.syncedAt
    const hasChanged = hasSynced || head.revision !== state.revision
    // Nothing is awaited from here on, so a request sees all of a revision or none of it.
    entries.forEach(listing.put)
    if (hasSynced) listing.dropFoundBefore(dayNumber(listedFrom()))
    Object.assign(state, head)
    if (hasChanged) onChange(entries.map(entry => entry.noticeNo))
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

  await createSyncState(db)
  await database.listen(CATALOGUE_CHANNEL, follow)
  await refresh()
  return { listing, state: state as Readonly<typeof state>, listedFrom, refresh }
}
