import type { Day, SyncRun } from '@adoption/shared'
import { sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { syncState } from '../../db/schema/sync'
import { CATALOGUE_CHANNEL } from '../catalogue'

export type SyncScope = SyncRun['scope']

export async function readState(db: Db) {
  const [state] = await db.select().from(syncState)
  return state!
}

export type SyncState = Awaited<ReturnType<typeof readState>>

/** Tells every server's catalogue, once the transaction commits. */
export const announce = (tx: Db) => tx.execute(sql`select pg_notify(${CATALOGUE_CHANNEL}, '')`)

/** Holds the row's lock until the commit, so revisions become visible in order. */
export async function advance(tx: Db, counter: 'revision' | 'directoryRevision') {
  const [state] = await tx
    .update(syncState)
    .set({ [counter]: sql`${syncState[counter]} + 1` })
    .returning({ value: syncState[counter] })
  await announce(tx)
  return state!.value
}

export async function countCall(db: Db, today: Day) {
  const { calls, callsDay } = syncState
  await db.update(syncState).set({
    calls: sql`case when ${callsDay} = ${today} then ${calls} + 1 else 1 end`,
    callsDay: today,
  })
}

export const callsOn = (state: SyncState, day: Day) => (state.callsDay === day ? state.calls : 0)
