import { MAX_NOTES as max } from '@adoption/shared'
import { i18n } from '@/i18n'
import { showToast } from '@/store/ui/toast'
import { hasRoomFor } from '@/store/wishlist/core/notes'
import { notebook } from '@/store/wishlist/notes'

/** A step is part of a note, so it counts towards their limit. */
export function markCalled(noticeNos: string[]) {
  let unmarked = 0
  for (const noticeNo of noticeNos) {
    if (hasRoomFor(notebook.store.getState().notes, noticeNo)) {
      notebook.edit(noticeNo, { texts: [], replaces: [], step: 'called' })
    } else unmarked++
  }
  showToast(
    unmarked > 0
      ? i18n.t('wishlist.group.unmarked', { count: unmarked, max })
      : i18n.t('wishlist.group.marked', { count: noticeNos.length })
  )
}
