import { wishlist } from '.'
import { unsentTaps } from './core/hearts'
import { queueOf } from './core/lists'
import { notebook } from './notes'

/** The member's hearts and notes that the server has not confirmed. */
export const countUnsent = () =>
  unsentTaps(wishlist.store.getState().lists).length +
  queueOf(notebook.store.getState().lists).length
