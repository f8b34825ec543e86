import { useStore } from 'zustand'
import { i18n } from '@/i18n'
import { showToast } from '@/store/ui/toast'
import { hasRoomFor } from '../core/notes'
import { device } from '../device'
import { noteTransport } from '../transport'
import { createNotebook } from './engine'

export const notebook = createNotebook({
  ...device,
  transport: noteTransport,
  report: problem => showToast(i18n.t(`wishlist.note.problems.${problem}`)),
})

export const useNotes = () => useStore(notebook.store, ({ notes }) => notes)

export const useNote = (noticeNo: string) =>
  useStore(notebook.store, ({ notes }) => notes.get(noticeNo))

export const useHasRoomForNote = (noticeNo: string) =>
  useStore(notebook.store, ({ notes }) => hasRoomFor(notes, noticeNo))
