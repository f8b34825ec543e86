import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import type { en } from '@/i18n/messages/detail'
import { spacing } from '@/theme'

interface Props {
  readonly title: string
  /** In order. Empty ones are left out, and so is a card without any. */
  readonly facts: Partial<Record<keyof typeof en.fact, string | null>>
  readonly children?: ReactNode
}

export function Facts({ title, facts, children }: Props) {
  const { t } = useTranslation()
  const known = Object.entries(facts).filter(([, value]) => value)
  if (known.length === 0) return null
  return (
    <Card title={title}>
      {known.map(([name, value]) => (
        <View key={name} accessible style={styles.row}>
          <Text variant="small" color="textSecondary" style={styles.name}>
            {t(`detail.fact.${name as keyof typeof facts}`)}
          </Text>
          <Text variant="smallStrong" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  // Large text widens the name until the value drops below it.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { minWidth: 104, maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
})
