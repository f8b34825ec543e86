import { useId, type ReactNode } from 'react'
import { Pressable, type StyleProp, type ViewStyle } from 'react-native'
import { useTranslation } from '@/i18n'
import { tapHaptic } from '@/lib/platform/haptics'
import { makeStyles } from '@/theme'
import { Text } from './Text'

export interface OptionProps {
  readonly role?: 'button' | 'radio' | 'checkbox'
  readonly label: string
  readonly chosen?: boolean
  /** How many animals it leads to. It comes last, for the eye and the ear. */
  readonly count?: number
  readonly onPress: () => void
  readonly style: StyleProp<ViewStyle>
  readonly children: ReactNode
}

const numbers = new Intl.NumberFormat('en')

/** The press of a chip, a swatch or a row. It has no spring, since a sheet draws dozens at once. */
export function Option({ role = 'button', label, chosen, count, onPress, ...look }: OptionProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const countId = useId()
  const figure = count === undefined ? '' : numbers.format(count)
  // A choice keeps its name while its count changes.
  const isChoice = role !== 'button'
  return (
    <Pressable
      role={role}
      aria-label={isChoice || !figure ? label : `${label}, ${figure}`}
      aria-checked={isChoice ? Boolean(chosen) : undefined}
      {...(isChoice &&
        count !== undefined && {
          accessibilityHint: t('browse.total', { count }),
          'aria-describedby': countId,
        })}
      onPress={() => {
        tapHaptic()
        onPress()
      }}
      style={({ pressed }) => [look.style, pressed && styles.pressed]}
    >
      {look.children}
      {count !== undefined && (
        <Text id={countId} variant="caption" color={chosen ? 'brandText' : 'textSecondary'}>
          {figure}
        </Text>
      )}
    </Pressable>
  )
}

const useStyles = makeStyles(colors => ({ pressed: { backgroundColor: colors.muted } }))
