import {
  animalNoteSchema,
  noteSteps,
  type AnimalNote,
  type ErrorCode,
  type NoteEdit,
} from '@adoption/shared'
import { z } from 'zod'
import { combined, notesOf, withEdit, writesSomething, type Edit } from '../core/notes'
import { createEngine } from '../engine'
import { changeSchema, slotsOf } from '../engine/format'
import type { Ports, Transport } from '../engine/ports'
import type { Call } from '../engine/resource'

export interface NotePorts extends Ports<'full' | 'crowded' | 'refused'> {
  transport: Transport<AnimalNote, Edit>
}

const slots = slotsOf<AnimalNote, Edit>(
  'notes',
  animalNoteSchema,
  changeSchema.extend({
    texts: z.array(z.string()),
    replaces: z.array(z.string()),
    step: z.enum(noteSteps).optional(),
    tappedAt: z.number(),
  })
)

const problemOf = (code: ErrorCode) =>
  code === 'notes_full' ? 'full' : code === 'too_large' ? 'crowded' : 'refused'

/** Deletions go first, since they may make room. What was typed is never rolled back. */
function nextCall(
  { transport, report }: NotePorts,
  queue: Edit[]
): Call<AnimalNote, Edit> | undefined {
  const edit = queue.find(each => !writesSomething(each)) ?? queue[0]
  if (!edit) return undefined
  return {
    changes: [edit],
    make: caller => transport.send(caller, edit),
    onRefusal({ code }) {
      // Deleting a note that the server never had leaves nothing to send.
      if (code === 'not_found' && !writesSomething(edit)) return 'rollBack'
      report(problemOf(code))
      return 'keep'
    },
  }
}

export function createNotebook(ports: NotePorts) {
  const { action, ...engine } = createEngine(ports, {
    slots,
    viewOf: lists => ({ notes: notesOf(lists) }),
    claim: combined,
    list: ports.transport.list,
    nextCall: queue => nextCall(ports, queue),
  })
  return {
    ...engine,
    edit: action((lists, noticeNo: string, edit: NoteEdit) =>
      withEdit(lists, noticeNo, edit, ports.clock.now())
    ),
  }
}
