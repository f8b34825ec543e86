import { editedNote, isBlankNote, type NoteEdit } from '@adoption/shared'
import type { wishlistNotes } from '../../../db/schema/wishlist'
import type { Stamped } from '../receipts'
import { overruling, type Aged } from '../taps'

const DEVICES_REMEMBERED = 20

export type Edit = NoteEdit & Stamped & Aged
export type NoteRow = Omit<typeof wishlistNotes.$inferSelect, 'userId'>

/** The note after an edit. One that its device has sent before, or has replaced since, is ignored. */
export function afterEdit(row: NoteRow | undefined, edit: Edit, receivedAt: Date): NoteRow {
  const { noticeNo, device, sequence } = edit
  const receipts = row?.receipts ?? []
  const earlier = receipts.find(receipt => receipt.device === device)
  if (row && earlier && (sequence ?? Infinity) <= earlier.sequence) return row

  const lastStep = row?.steppedAt && { device: row.steppedOn, tappedAt: row.steppedAt }
  const newStep = edit.step && overruling(lastStep, edit, receivedAt)
  const stepped = newStep ?? lastStep
  const note = editedNote(row, { ...edit, step: newStep && edit.step })
  const others = receipts.filter(receipt => receipt !== earlier).slice(1 - DEVICES_REMEMBERED)
  return {
    noticeNo,
    ...note,
    steppedAt: stepped?.tappedAt ?? null,
    steppedOn: stepped?.device ?? null,
    addedAt: isBlankNote(note) ? null : (row?.addedAt ?? receivedAt),
    receipts: device && sequence !== undefined ? [...others, { device, sequence }] : receipts,
  }
}
