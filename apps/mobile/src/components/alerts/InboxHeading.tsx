import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { markAllRead } from '@/hooks/alerts/use-inbox'
import { useUnreadCount } from '@/hooks/alerts/use-unread-count'
import { useOnline } from '@/hooks/network/use-online'
import { showFailure } from '@/store/ui/toast'
import { spacing, TOUCH_TARGET } from '@/theme'

export function InboxHeading() {
  const { t } = useTranslation()
  const online = useOnline()
  const unread = useUnreadCount()
  const clear = useMutation({
    mutationFn: markAllRead,
    onError: showFailure,
  })

  return (
    <View style={styles.heading}>
      <Text variant="heading" level={2}>
        {t('alerts.inbox.title')}
      </Text>
      {unread > 0 && (
        <TextButton
          label={t('alerts.inbox.markAllRead')}
          disabled={!online || clear.isPending}
          onPress={() => clear.mutate()}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: TOUCH_TARGET,
  },
})
