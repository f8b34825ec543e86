import { MAX_NOTE_TEXTS, MAX_NOTES } from '@adoption/shared'
import { ApiError } from '../../../lib/api-error'
import type { Context } from '../../context'
import type { Realtime } from '../../realtime'
import { nextRevision } from '../items'
import { afterEdit, type Edit } from './edit'
import { countNotes, itemsOf, readNote, readNotes, writeNote } from './rows'

export const createNotes = ({ db, now }: Context, realtime: Realtime) => ({
  list: (userId: string) => readNotes(db, userId),

  /** A refusal is rolled back, receipt and all, so that the same edit can be offered again. */
  async edit(userId: string, edit: Edit) {
    const receivedAt = now()
    const update = await db.transaction(async tx => {
      const revision = await nextRevision(tx, userId, 'notesRevision')
      const before = await readNote(tx, userId, edit.noticeNo)
      const after = afterEdit(before, edit, receivedAt)
      if (after.addedAt && !before?.addedAt && (await countNotes(tx, userId)) >= MAX_NOTES) {
        throw new ApiError('notes_full', `A member can have notes on ${MAX_NOTES} animals`)
      }
      if (after.texts.length > MAX_NOTE_TEXTS) {
        throw new ApiError('too_large', `A note holds ${MAX_NOTE_TEXTS} texts. Replace some`)
      }
      await writeNote(tx, userId, after)
      return { revision, present: itemsOf(after), absent: after.addedAt ? [] : [after.noticeNo] }
    })
    realtime.send(userId, 'notesChanged', update)
    return update
  },
})
