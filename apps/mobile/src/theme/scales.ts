import type { TextStyle } from 'react-native'
import { textSize } from './text-size'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const

export const radius = { control: 12, card: 16, chip: 20, round: 999 } as const

export const TOUCH_TARGET = 44
export const CARD_PHOTO_HEIGHT = 240
export const CAROUSEL_ASPECT_RATIO = 5 / 4

/** Keeps a column of text readable in a wide window. */
export const readingColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const

const type = (size: number, line: number, fontWeight: TextStyle['fontWeight']) => ({
  fontSize: textSize(size),
  lineHeight: textSize(line),
  fontWeight,
})

export const typography = {
  display: type(30, 38, '700'),
  title: type(24, 32, '700'),
  heading: type(20, 28, '600'),
  body: type(16, 24, '400'),
  bodyStrong: type(16, 24, '600'),
  small: type(14, 20, '400'),
  smallStrong: type(14, 20, '600'),
  caption: type(12, 16, '400'),
  captionStrong: type(12, 16, '600'),
}
