import type { ComponentProps } from 'react'
import { TextInput, View } from 'react-native'
import { makeStyles, radius, spacing, typography, useColors } from '@/theme'
import { Problem } from './Problem'
import { Text } from './Text'

interface Props extends ComponentProps<typeof TextInput> {
  readonly label: string
  /** Where the placeholder already says what the field is. */
  readonly hideLabel?: boolean
  readonly hint?: string
  readonly error?: string
}

export function TextField({ label, hideLabel, hint, error, style, ...props }: Props) {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...props}
        style={[styles.input, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        <Problem text={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  field: { gap: spacing.xs },
  input: {
    ...typography.body,
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    // The browser's focus ring. In the brand's red it would read as an error.
    outlineColor: colors.text,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
}))
