import { useId, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, type StyleProp, type ViewStyle } from 'react-native'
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
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(chosen)}
      {...(count !== undefined && {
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
          {numbers.format(count)}
        </Text>
      )}
    </Pressable>
  )
}

const useStyles = makeStyles(colors => ({ pressed: { backgroundColor: colors.muted } }))
