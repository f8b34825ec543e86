import { MAX_WISHLIST_ITEMS, type Animal } from '@adoption/shared'
import { i18n } from '@/i18n'
import { showToast, useToast } from '@/store/ui/toast'
import { wishlist } from '.'
import type { Addition } from './engine'

const currentMemberId = () => wishlist.store.getState().lists.account?.memberId

let lastOffer: { memberId?: string; removed: Addition[]; undo: () => void } | undefined

/** What the toast on screen would put back. */
function stillUndoable() {
  const isShown = useToast.getState().toast?.action?.onPress === lastOffer?.undo
  return isShown && lastOffer?.memberId === currentMemberId() ? (lastOffer?.removed ?? []) : []
}

/**
 * Removes the animals, and offers Undo in a toast with this message. Removals in a row share one
 * Undo, since the second tap of a double tap lands on the next card.
 */
export function removeWithUndo(animals: Animal[], message: string) {
  const { hearts } = wishlist.store.getState()
  wishlist.remove(animals.map(animal => animal.noticeNo))
  // A merge can take the list past its limit, and then nothing can be added back.
  if (hearts.size > MAX_WISHLIST_ITEMS) return showToast(message)

  const memberId = currentMemberId()
  const earlier = stillUndoable().filter(({ animal }) => !hearts.has(animal.noticeNo))
  const removed = [
    ...earlier,
    ...animals.map(animal => ({ animal, addedAt: hearts.get(animal.noticeNo) })),
  ]
  function undo() {
    // The toast can outlive a sign-out.
    if (currentMemberId() === memberId) wishlist.add(removed)
  }
  lastOffer = { memberId, removed, undo }
  const text =
    earlier.length > 0 ? i18n.t('wishlist.removedSeveral', { total: removed.length }) : message
  showToast(text, { label: i18n.t('wishlist.undo'), onPress: undo })
}
