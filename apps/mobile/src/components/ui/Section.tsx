import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { Text } from './Text'

interface Props {
  readonly title?: string
  readonly hint?: string
  readonly children: ReactNode
}

/** A question of a form, above its controls. */
export function Section({ title, hint, children }: Props) {
  return (
    <View style={styles.section}>
      {title ? (
        <View>
          <Text variant="bodyStrong">{title}</Text>
          {hint ? (
            <Text variant="small" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } })
