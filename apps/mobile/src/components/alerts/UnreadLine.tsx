import { useMutation } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { markAllRead } from '@/hooks/alerts/use-inbox'
import { useUnreadCount } from '@/hooks/alerts/use-unread-count'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { showFailure } from '@/store/ui/toast'
import { spacing } from '@/theme'

export function UnreadLine() {
  const { t } = useTranslation()
  const online = useOnline()
  const unread = useUnreadCount()
  const clear = useMutation({ mutationFn: markAllRead, onError: showFailure })

  if (unread === 0) return null
  return (
    <View style={styles.line}>
      <Text variant="small" color="textSecondary">
        {t('alerts.inbox.unreadTotal', { unread })}
      </Text>
      <TextButton
        label={t('alerts.inbox.markAllRead')}
        disabled={!online || clear.isPending}
        onPress={() => clear.mutate()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
})
