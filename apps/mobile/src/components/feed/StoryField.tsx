import { countCharacters, MAX_POST_LENGTH as max } from '@adoption/shared'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TextField } from '@/components/ui/TextField'
import type { Draft } from '@/lib/post-draft'

interface Props {
  readonly control: Control<Draft>
  readonly disabled: boolean
}

export function StoryField({ control, disabled }: Props) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'text' })
  const { ref, value, onChange } = field
  const length = t('feed.length', { length: countCharacters(value.trim()), max })

  return (
    <TextField
      ref={ref}
      multiline
      label={t('feed.compose.text')}
      placeholder={t('feed.compose.placeholder')}
      readOnly={disabled}
      value={value}
      onChangeText={onChange}
      hint={length}
      error={fieldState.error && `${length} · ${t('feed.tooLong', { max })}`}
      style={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  // Past its height the field scrolls inside, which keeps the cursor above the keyboard.
  input: { height: 176, textAlignVertical: 'top' },
})
