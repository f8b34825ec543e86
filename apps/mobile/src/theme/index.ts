import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native'
import { create } from 'zustand'
import { palettes, type Palette } from './palettes'
import { radius } from './scales'
import { useTextScale } from './text-size'

export type { ColorName } from './palettes'
export * from './scales'

type Scheme = keyof typeof palettes

const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light')

/** One listener serves every component, where `useColorScheme` would add one for each. */
export const useScheme = create<Scheme>(systemScheme)
Appearance.addChangeListener(() => useScheme.setState(systemScheme()))

export const useColors = () => palettes[useScheme()]

/** Whether text is so large that fixed bars should hold only what they must. */
export const useLargeText = () => useTextScale() >= 1.4

export const cardSurface = (colors: Palette) => ({
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
})

/** Returns the hook for the scheme's style sheet, which is built when it is first drawn. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Palette) => Styles
) {
  const sheets: Partial<Record<Scheme, Styles>> = {}
  const sheetOf = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])))
  return function useStyles() {
    return sheetOf(useScheme())
  }
}
