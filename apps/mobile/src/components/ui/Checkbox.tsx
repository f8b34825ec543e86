import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { makeStyles, spacing, TOUCH_TARGET } from '@/theme'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface Props {
  readonly label: string
  readonly checked: boolean
  readonly onChange: (checked: boolean) => void
}

export function Checkbox({ label, checked, onChange }: Props) {
  const styles = useStyles()
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      shrink={0.01}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} size={18} color="onBrand" />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Tappable>
  )
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flex: 1 },
}))
