import { MAX_WISHLIST_ITEMS, type Animal } from '@adoption/shared'
import { i18n } from '@/i18n'
import { hideToast, showToast, useToast } from '@/store/ui/toast'
import { wishlist } from '.'
import type { Addition } from './hearts/engine'

let removed: Addition[] = []

const undo = () => wishlist.add(removed)
const isOffered = () => useToast.getState().toast?.action?.onPress === undo

/** Removes the animals, and offers Undo in a toast. Removals in a row share one Undo. */
export function removeWithUndo(animals: Animal[], message: string = i18n.t('wishlist.removed')) {
  const { hearts } = wishlist.store.getState()
  wishlist.remove(animals.map(animal => animal.noticeNo))
  // A merge can take the list past its limit, and then nothing can be added back.
  if (hearts.size > MAX_WISHLIST_ITEMS) return showToast(message)

  const earlier = isOffered() ? removed.filter(({ animal }) => !hearts.has(animal.noticeNo)) : []
  removed = [
    ...earlier,
    ...animals.map(animal => ({ animal, addedAt: hearts.get(animal.noticeNo) })),
  ]
  const text =
    earlier.length > 0 ? i18n.t('wishlist.removedSeveral', { total: removed.length }) : message
  showToast(text, { label: i18n.t('wishlist.undo'), onPress: undo })
}

// An offer is its member's alone.
wishlist.store.subscribe(({ lists }, before) => {
  if (lists.account?.memberId !== before.lists.account?.memberId && isOffered()) hideToast()
})
