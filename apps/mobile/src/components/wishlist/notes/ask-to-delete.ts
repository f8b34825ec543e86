import { BLANK_NOTE, type NoteContent } from '@adoption/shared'
import { i18n } from '@/i18n'
import { confirm } from '@/store/ui/confirmation'
import { notebook } from '@/store/wishlist/notes'

/** Deletes the note as it was seen. Resolves to whether the user agreed. */
export async function askToDelete(noticeNo: string, seen: NoteContent) {
  const confirmed = await confirm({
    title: i18n.t('wishlist.note.deleteTitle'),
    message: i18n.t('wishlist.note.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
  })
  if (confirmed) notebook.edit(noticeNo, { ...BLANK_NOTE, replaces: seen.texts })
  return confirmed
}
