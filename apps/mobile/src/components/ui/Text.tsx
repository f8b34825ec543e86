import { memo } from 'react'
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import { makeStyles, typography, type ColorName } from '@/theme'

const variants = StyleSheet.create(typography)
/** A browser would else widen its row for a long word, where a phone breaks the word. */
const { breakable } = StyleSheet.create({ breakable: { minWidth: 0 } })

const useInks = makeStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
)

interface Props extends TextProps {
  readonly variant?: keyof typeof typography
  readonly color?: ColorName
  /** Makes it a heading of this level for screen readers. */
  readonly level?: 1 | 2 | 3
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  level,
  style,
  ...props
}: Props) {
  const inks = useInks()
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[breakable, variants[variant], inks[color], style]}
    />
  )
})
