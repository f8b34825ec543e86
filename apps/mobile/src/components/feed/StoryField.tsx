import { countCharacters, MAX_POST_LENGTH as max } from '@adoption/shared'
import { useController, type Control } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { useTranslation } from '@/i18n'
import type { Draft } from '@/lib/feed/post-draft'
import { spacing } from '@/theme'

interface Props {
  readonly control: Control<Draft>
  readonly disabled: boolean
}

export function StoryField({ control, disabled }: Props) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'text' })
  const { ref, value, onChange } = field

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        multiline
        label={t('feed.compose.text')}
        placeholder={t('feed.compose.placeholder')}
        readOnly={disabled}
        value={value}
        onChangeText={onChange}
        error={fieldState.error && t('feed.tooLong', { max })}
        style={styles.input}
      />
      <Text variant="small" color={fieldState.error ? 'danger' : 'textSecondary'}>
        {t('feed.length', { length: countCharacters(value.trim()), max })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // Past its height the field scrolls inside, which keeps the cursor above the keyboard.
  input: { height: 176, textAlignVertical: 'top' },
})
