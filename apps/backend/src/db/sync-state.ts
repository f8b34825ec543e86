import type { Day, FirstImport } from '@adoption/shared'
import { sql } from 'drizzle-orm'
import assert from 'node:assert'
import type { Db } from './database'
import { syncState } from './schema/sync'

/** Notified whenever a sync commits something that the catalogue shows. */
export const CATALOGUE_CHANNEL = 'catalogue'

export type SyncState = typeof syncState.$inferSelect

export const createSyncState = (db: Db) => db.insert(syncState).values({}).onConflictDoNothing()

export async function readSyncState(db: Db) {
  const [state] = await db.select().from(syncState)
  assert(state)
  return state
}

/** A first import that ended with no animal has failed too: the national list is never empty. */
export function firstImportOf({ lastFullDay, lastGood, failure }: SyncState): FirstImport {
  if (lastFullDay) return 'done'
  return failure || lastGood ? 'failed' : 'running'
}

/** Every server hears it once the transaction commits. */
export const announce = (tx: Db) => tx.execute(sql`select pg_notify(${CATALOGUE_CHANNEL}, '')`)

/** Holds the row's lock until the commit, so revisions become visible in order. */
export async function advance(tx: Db, counter: 'revision' | 'directoryRevision') {
  const [state] = await tx
    .update(syncState)
    .set({ [counter]: sql`${syncState[counter]} + 1` })
    .returning({ value: syncState[counter] })
  assert(state)
  await announce(tx)
  return state.value
}

export async function countCall(db: Db, today: Day) {
  const { calls, callsDay } = syncState
  await db.update(syncState).set({
    calls: sql`case when ${callsDay} = ${today} then ${calls} + 1 else 1 end`,
    callsDay: today,
  })
}

export const callsOn = (state: SyncState, day: Day) => (state.callsDay === day ? state.calls : 0)
