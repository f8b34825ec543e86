import { isInCare } from '@adoption/shared'
import type { Db } from '../../db/database'
import type { AnimalRow } from '../../db/schema/animals'
import { readingOf, type Reading } from '../animal/reading'
import type { Catalogue } from '../catalogue'
import type { Context } from '../context'
import type { Regions } from '../regions'
import { readPlaces, type Places } from '../shelter/places'
import type { AnimalState } from './history'
import { storeAnimals } from './store'

/** The embedded database holds up every other query while it writes a batch. */
export const BATCH_SIZE = { embedded: 200, postgres: 1000 }

export interface AnimalChanges {
  /** Seen for the first time, with a notice that has just been published. */
  added: AnimalRow[]
  statusChanged: AnimalRow[]
  /** In care, with a new last entry in `noticeChanges`. */
  noticeChanged: AnimalRow[]
}

/**
 * Runs in the transaction that stores the changes. What it returns runs after the commit, when the
 * catalogue shows them.
 */
export type ChangeHook = (tx: Db, changes: AnimalChanges) => Promise<(() => Promise<void>) | void>

export interface SyncDeps {
  regions: Regions
  catalogue: Catalogue
}

type Unread = Omit<AnimalState, keyof Reading | 'placeId'> & { isNews?: boolean }

/** Completes animals with their reading and their place, and stores them. It serves one run. */
export function createWriter(
  { database, db, log, now, stopping }: Context,
  { regions, catalogue }: SyncDeps,
  { hooks = [] as ChangeHook[], counts = { added: 0, updated: 0, statusChanged: 0 } } = {}
) {
  const batchSize = database.pool ? BATCH_SIZE.postgres : BATCH_SIZE.embedded
  let knownPlaces: Places | undefined

  async function writeBatch(batch: Unread[]) {
    const places = (knownPlaces ??= await readPlaces(db, regions))
    const states = batch.map(each => ({
      ...each,
      ...readingOf(each),
      placeId: places.enter(each.shelterName, each.shelterAddress),
    }))
    const news = new Set(batch.flatMap(each => (each.isNews ? each.providerId : [])))
    const { stored, followUps } = await db.transaction(async tx => {
      const stored = await storeAnimals(tx, states, now())
      const changes = {
        added: stored.added.filter(row => news.has(row.providerId)),
        statusChanged: stored.statusChanged,
        noticeChanged: stored.noticeChanged.filter(isInCare),
      }
      const followUps = []
      if (Object.values(changes).some(rows => rows.length > 0)) {
        for (const hook of hooks) followUps.push(await hook(tx, changes))
      }
      return { stored, followUps }
    })
    counts.added += stored.added.length
    counts.updated += stored.updated.length
    counts.statusChanged += stored.statusChanged.length
    await catalogue.refresh()
    for (const followUp of followUps) {
      await followUp?.().catch(err => log.error({ err }, 'Could not pass on a change'))
    }
  }

  return async function write(animals: Unread[]) {
    for (let start = 0; start < animals.length; start += batchSize) {
      stopping.throwIfAborted()
      await writeBatch(animals.slice(start, start + batchSize))
    }
  }
}

export type Write = ReturnType<typeof createWriter>
