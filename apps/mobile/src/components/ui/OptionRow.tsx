import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, spacing, TOUCH_TARGET } from '@/theme'
import { Icon } from './Icon'
import { Option, type OptionProps } from './Option'
import { Text } from './Text'

interface Props extends Omit<OptionProps, 'style' | 'children'> {
  readonly icon: LucideIcon
  /** A quieter word after the label. */
  readonly detail?: string
  /** Goes at the row's end, and has its own words for a screen reader. */
  readonly mark?: { spoken: string; shown: ReactNode }
}

export function OptionRow({ icon, label, detail, mark, ...props }: Props) {
  const { chosen } = props
  const spoken = [label, detail, mark?.spoken].filter(Boolean).join(', ')
  return (
    <Option {...props} label={spoken} style={styles.row}>
      <Icon icon={icon} color={chosen ? 'brandText' : 'textSecondary'} />
      <Text variant={chosen ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
        {detail ? <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text> : null}
      </Text>
      {mark?.shown}
    </Option>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
})
