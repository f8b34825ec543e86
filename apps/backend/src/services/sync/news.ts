import { addDays, koreaDay, noticePeriod, type Day } from '@adoption/shared'
import { subHours } from 'date-fns/subHours'
import type { SyncState } from '../../db/sync-state'
import type { AnimalRecord } from '../../provider/animal-record'
import { RECENT_DAYS } from './searches'

/**
 * Tells whether a record that is seen for the first time is news. It is not in a first import, nor
 * when its notice is old, nor when its own dates show that the last good sync should have had it.
 */
export function newsTest({ lastFullDay, lastGood }: SyncState, today: Day) {
  if (!lastFullDay || !lastGood) return () => false
  const recentFrom = addDays(today, -RECENT_DAYS)
  // That sync may have read its first page before midnight.
  const lastLooked = koreaDay(subHours(lastGood.finishedAt, 1))

  return (record: AnimalRecord) => {
    const { start } = noticePeriod({ ...record, noticeChanges: [] })
    const published = start > record.foundDate ? start : record.foundDate
    // A record appears on its notice's first day, or later if that is when it was typed in.
    const hasJustAppeared = published >= lastLooked || (record.editedOn ?? today) >= lastLooked
    return published >= recentFrom && hasJustAppeared
  }
}
