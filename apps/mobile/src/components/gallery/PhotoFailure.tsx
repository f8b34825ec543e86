import ImageOff from 'lucide-react-native/icons/image-off'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { spacing, useLargeText } from '@/theme'

interface Props {
  readonly ink: 'textSecondary' | 'onScrim'
  readonly onRetry: () => void
}

export function PhotoFailure({ ink, onRetry }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const online = useOnline()
  return (
    <View style={styles.failure}>
      {!largeText && <Icon icon={ImageOff} size={40} color={ink} />}
      <Text variant="small" color={ink} style={styles.message}>
        {t(online ? 'gallery.failed' : 'gallery.notSaved')}
      </Text>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </View>
  )
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  message: { textAlign: 'center' },
})
