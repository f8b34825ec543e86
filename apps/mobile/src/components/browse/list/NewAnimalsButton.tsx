import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { useAnnouncement } from '@/hooks/ui/use-announcement'
import { useTranslation } from '@/i18n'
import { radius, spacing, TOUCH_TARGET } from '@/theme'

interface Props {
  readonly count: number
  readonly onPress: () => void
}

/** Floats over the cards, so that it moves none of them. */
export function NewAnimalsButton({ count, onPress }: Props) {
  const { t } = useTranslation()
  const label = count > 0 && t('list.newAnimals', { count })
  useAnnouncement(label)
  return (
    <View aria-live="polite" style={styles.anchor}>
      {label && <Button icon={ArrowUp} label={label} onPress={onPress} style={styles.pill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  pill: {
    minHeight: TOUCH_TARGET,
    borderRadius: radius.round,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
})
