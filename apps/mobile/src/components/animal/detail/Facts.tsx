import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import type { en } from '@/i18n/messages/detail'
import { spacing, useLargeText } from '@/theme'

interface Props {
  readonly title?: string
  readonly icon?: LucideIcon
  /** In order. Empty ones are left out, and so is a card without any. */
  readonly facts: Partial<Record<keyof typeof en.fact, string | null>>
  readonly children?: ReactNode
}

export function Facts({ title, icon, facts, children }: Props) {
  const { t } = useTranslation()
  const inColumns = !useLargeText()
  const known = Object.entries(facts).filter(([, value]) => value)
  if (known.length === 0) return null
  return (
    <Card title={title} icon={icon}>
      {known.map(([name, value]) => (
        <View key={name} accessible style={inColumns && styles.row}>
          <Text variant="small" color="textSecondary" style={inColumns && styles.name}>
            {t(`detail.fact.${name as keyof typeof facts}`)}
          </Text>
          <Text variant="smallStrong" selectable style={inColumns && styles.value}>
            {value}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  name: { width: 104 },
  value: { flex: 1 },
})
