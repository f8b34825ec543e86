import type { Animal } from '@adoption/shared'
import { createContext } from 'react'
import { wishlist } from '@/store/wishlist'

/** How an animal leaves the wishlist. Where that takes its card away, the screen adds an Undo. */
export const RemovalContext = createContext((animal: Animal) => wishlist.remove([animal.noticeNo]))
