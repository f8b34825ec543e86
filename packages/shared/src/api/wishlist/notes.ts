import { z } from 'zod'
import { noteSteps } from '../../rules/note'
import { noticeNoParams } from '../animal'
import { instantSchema, textUpTo } from '../common'
import type { Endpoints } from '../endpoint'
import { snapshotOf, stampSchema, updateOf } from './sync'

export const MAX_NOTES = 1000
export const MAX_NOTE_LENGTH = 500
/** Texts that were written without sight of each other, and wait to be combined. */
export const MAX_NOTE_TEXTS = 10
export const MAX_REPLACED_TEXTS = 40

export const noteTextSchema = textUpTo(MAX_NOTE_LENGTH)

export const animalNoteSchema = z.object({
  noticeNo: z.string(),
  texts: z.array(z.string()).describe('More than one after two devices edited the same text'),
  step: z.enum(noteSteps),
  addedAt: instantSchema,
})

export type AnimalNote = z.infer<typeof animalNoteSchema>

const updateSchema = updateOf(animalNoteSchema)

export const noteApi = {
  listNotes: {
    method: 'get',
    path: '/notes',
    summary: "The member's private notes, on hearted animals and on others",
    access: 'member',
    response: snapshotOf(animalNoteSchema),
  },
  editNote: {
    method: 'patch',
    path: '/notes/:noticeNo',
    summary: 'Write or change a note. One with no text, at the step `interested`, is deleted',
    access: 'member',
    params: noticeNoParams,
    body: stampSchema
      .extend({
        texts: z.array(noteTextSchema).max(MAX_NOTE_TEXTS).default([]).describe('Texts to add'),
        replaces: z
          .array(noteTextSchema)
          .max(MAX_REPLACED_TEXTS)
          .default([])
          .describe('The texts that the writer had before them. These go, and any others stay'),
        step: z.enum(noteSteps).optional().describe('The latest choice wins, by `ageMs`'),
      })
      // A misspelt field would otherwise be answered as saved.
      .strict(),
    response: updateSchema,
  },
} satisfies Endpoints

export interface NoteEvents {
  notesChanged: z.infer<typeof updateSchema>
}
