import { createContext } from 'react'
import { CARD_PHOTO_HEIGHT } from '@/theme'

/** Whether the cards below are half a phone wide. */
export const CompactCards = createContext(false)

const SQUARE = { aspectRatio: 1 }
const WIDE = { height: CARD_PHOTO_HEIGHT }

export const photoFrame = (compact: boolean) => (compact ? SQUARE : WIDE)
