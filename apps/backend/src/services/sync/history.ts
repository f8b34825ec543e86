import { noticeChangesAfter } from '@adoption/shared'
import type { AnimalRow } from '../../db/schema/animals'
import { formerValues } from '../catalogue/listed-row'
import { formerPhotosAfter } from '../gallery/former-photos'

/** Far more than can happen while someone pages through a list. */
const SORT_KEYS_KEPT = 8

const newHistory = (noticeNo: string, revision: number, at: Date) => ({
  noticeNo,
  statusChanges: [],
  noticeChanges: [],
  formerPhotos: [],
  formerSortKeys: [],
  firstRevision: revision,
  revision,
  firstSeenAt: at,
  updatedAt: at,
})

/** An animal as it is now, without what only earlier syncs can tell. */
export type AnimalState = Omit<AnimalRow, keyof ReturnType<typeof newHistory>>

export const firstRow = (noticeNo: string, state: AnimalState, revision: number, at: Date) => ({
  ...state,
  ...newHistory(noticeNo, revision, at),
})

export function revisedRow(old: AnimalRow, state: AnimalState, revision: number, at: Date) {
  const { status, otherOutcome } = state
  const seenAt = at.toISOString()
  const row: AnimalRow = { ...old, ...state, revision }
  // Devices keep the newer of two copies, so this must grow even if the clock does not.
  row.updatedAt = new Date(Math.max(at.getTime(), old.updatedAt.getTime() + 1))
  if (status !== old.status || otherOutcome !== old.otherOutcome) {
    row.statusChanges = [...old.statusChanges, { status, otherOutcome, seenAt }]
  }
  row.noticeChanges = noticeChangesAfter(old, row, seenAt)
  row.formerPhotos = formerPhotosAfter(old, row.photoSources)
  const values = formerValues(old, row)
  if (values) {
    const former = { until: revision, ...values }
    row.formerSortKeys = [...old.formerSortKeys, former].slice(-SORT_KEYS_KEPT)
  }
  return row
}
