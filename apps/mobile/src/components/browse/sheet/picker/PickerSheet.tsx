import { MAX_SEARCH_LENGTH } from '@adoption/shared'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Sheet } from '@/components/ui/Sheet'
import { TextField } from '@/components/ui/TextField'
import { spacing } from '@/theme'

/** Nobody reads further before typing. */
export const MAX_ROWS = 60

interface Props {
  readonly title: string
  readonly searchLabel: string
  readonly hint?: string
  readonly error?: string
  readonly footer?: ReactNode
  readonly onClose: () => void
  /** The rows for what is typed. */
  readonly children: (text: string) => ReactNode
}

/** A long list under a search box, which stays at the top and so clear of the keyboard. */
export function PickerSheet({ searchLabel, hint, error, children, ...sheet }: Props) {
  const [text, setText] = useState('')
  return (
    <Sheet
      {...sheet}
      pinned={
        <View style={styles.search}>
          <TextField
            hideLabel
            label={searchLabel}
            placeholder={searchLabel}
            hint={hint}
            error={error}
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_LENGTH}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      }
    >
      {children(text.trim())}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
