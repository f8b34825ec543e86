import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '@/theme'

/** Scrolls above the keyboard, and lets a button take the first tap while it is open. */
export function FormBody({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ body: { gap: spacing.lg, padding: spacing.lg } })
