import { koreaDay, type SyncRun } from '@adoption/shared'
import { callsOn, type SyncState } from '../../db/sync-state'

export type SyncScope = SyncRun['scope']

/** A full sync that keeps failing must leave the recent ones enough calls for the rest of the day. */
const FULL_SYNC_CALL_LIMIT = 1200
/** With one more sync's worth, this keeps a day under 2,500 calls. */
const CALL_LIMIT = 2300

/** The sync that the schedule calls for, if any. */
export function dueScope(state: SyncState, now: Date, freshMs: number): SyncScope | undefined {
  const today = koreaDay(now)
  const calls = callsOn(state, today)
  const age = state.lastGood ? now.getTime() - Date.parse(state.lastGood.finishedAt) : Infinity
  if (calls >= CALL_LIMIT || Math.abs(age) < freshMs) return undefined
  return state.lastFullDay !== today && calls < FULL_SYNC_CALL_LIMIT ? 'full' : 'recent'
}
