import {
  editedNote,
  isBlankNote,
  MAX_NOTES,
  MAX_REPLACED_TEXTS,
  type AnimalNote,
  type NoteContent,
  type NoteEdit,
} from '@adoption/shared'
import { confirmedEntries } from './confirmed'
import {
  byAnimal,
  changesOf,
  confirmedOf,
  nextSequence,
  withChanges,
  type Change,
  type Lists,
} from './lists'

export interface Edit extends Change, NoteEdit {
  /** When the step was chosen, by the device's clock. */
  tappedAt: number
}

type NoteLists = Lists<AnimalNote, Edit>

export type Notes = ReadonlyMap<string, NoteContent>

/** What the screens show: the confirmed notes, with the unconfirmed edits made to them. */
export function notesOf(lists: NoteLists): Notes {
  const notes = new Map<string, NoteContent>(byAnimal(confirmedEntries(confirmedOf(lists))))
  for (const edit of changesOf(lists)) {
    const note = editedNote(notes.get(edit.noticeNo), edit)
    if (isBlankNote(note)) notes.delete(edit.noticeNo)
    else notes.set(edit.noticeNo, note)
  }
  return notes
}

export const hasRoomFor = (notes: Notes, noticeNo: string) =>
  notes.has(noticeNo) || notes.size < MAX_NOTES

export const writesSomething = (edit: Edit) => !isBlankNote(editedNote(undefined, edit))

/** Past the limit, the drafts in the middle go. At worst, one that did arrive shows again. */
function fewEnough(texts: string[]) {
  const half = MAX_REPLACED_TEXTS / 2
  return texts.filter((_text, index) => index < half || index >= texts.length - half)
}

/** One edit that does what two do in turn, whether or not the earlier one has reached the server. */
export function combined(later: Edit, earlier?: Edit): Edit {
  if (!earlier) return later
  const { step, tappedAt } = later.step ? later : earlier
  const { texts } = editedNote(editedNote(undefined, earlier), later)
  const replaces = fewEnough([...new Set([...earlier.replaces, ...later.replaces])])
  return { ...later, texts, replaces, step, tappedAt }
}

export function withEdit(lists: NoteLists, noticeNo: string, made: NoteEdit, now: number) {
  const earlier = changesOf(lists).find(edit => edit.noticeNo === noticeNo)
  const sequence = nextSequence(lists, now)
  const edit = combined({ ...made, noticeNo, sequence, tappedAt: now }, earlier)
  // A guest has seen none of an account's texts, and so replaces none.
  return withChanges(lists, [lists.account ? edit : { ...edit, replaces: [] }], writesSomething)
}
