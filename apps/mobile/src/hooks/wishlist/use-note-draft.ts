import {
  BLANK_NOTE,
  editedNote,
  isBlankNote,
  noteTextSchema,
  type NoteStep,
} from '@adoption/shared'
import { useState } from 'react'
import { useHasRoomForNote, useNote } from '@/store/wishlist/notes'

const asOne = (texts: string[]) => texts.join('\n\n')

/** A note being edited. Its text and its step each follow other devices until they are touched. */
export function useNoteDraft(noticeNo: string) {
  const note = useNote(noticeNo) ?? BLANK_NOTE
  const hasRoom = useHasRoomForNote(noticeNo)
  const [typed, setTyped] = useState<{ text: string; replaces: string[] }>()
  const [step, setStep] = useState<NoteStep>()

  const { text, replaces } = typed ?? { text: asOne(note.texts), replaces: note.texts }
  const { data: clean } = noteTextSchema.safeParse(text)
  const rewrites = clean !== undefined && (clean !== asOne(replaces) || replaces.length > 1)
  const edit = rewrites ? { texts: [clean], replaces, step } : { texts: [], replaces: [], step }
  const result = editedNote(note, edit)
  const lacksRoom = !hasRoom && !isBlankNote(result)

  return {
    text,
    setText: (next: string) => setTyped({ text: next, replaces }),
    step: result.step,
    setStep,
    /** What saving does, if anything. */
    edit: rewrites || step ? edit : undefined,
    isDirty: text !== asOne(replaces) || result.step !== note.step,
    isTooLong: clean === undefined,
    lacksRoom,
    /** Texts that are too long to combine can be left as they are. */
    canSave: !lacksRoom && (clean !== undefined || !typed),
    /** It joins texts that were written apart. */
    combines: replaces.length > 1,
    /** Another device's text came while this one was typed, and will stay beside it. */
    hasRival: rewrites && result.texts.length > 1,
  }
}
