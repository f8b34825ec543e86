import { StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import { typography, useColors, type ColorName } from '@/theme'

const variants = StyleSheet.create(typography)

interface Props extends TextProps {
  readonly variant?: keyof typeof typography
  readonly color?: ColorName
  /** Makes it a heading of this level for screen readers. */
  readonly level?: 1 | 2 | 3
}

export function Text({ variant = 'body', color = 'text', level, style, ...props }: Props) {
  const colors = useColors()
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[variants[variant], { color: colors[color] }, style]}
    />
  )
}
