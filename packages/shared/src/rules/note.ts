export const noteSteps = ['interested', 'called', 'visitPlanned'] as const
export type NoteStep = (typeof noteSteps)[number]

export interface NoteContent {
  texts: string[]
  step: NoteStep
}

export interface NoteEdit {
  texts: string[]
  replaces: string[]
  step?: NoteStep
}

export const BLANK_NOTE: NoteContent = { texts: [], step: 'interested' }

export const isBlankNote = ({ texts, step }: NoteContent) =>
  texts.length === 0 && step === BLANK_NOTE.step

/** An edit removes only the texts that its writer saw, so one from another device is never lost. */
export function editedNote(note: NoteContent | undefined, edit: NoteEdit): NoteContent {
  const { texts, step } = note ?? BLANK_NOTE
  const unseen = texts.filter(text => !edit.replaces.includes(text))
  const all = new Set([...unseen, ...edit.texts])
  return { texts: [...all].filter(Boolean), step: edit.step ?? step }
}
