import type { Notification } from '@adoption/shared'
import { FlashList } from '@shopify/flash-list'
import Inbox from 'lucide-react-native/icons/inbox'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useAlertSettings } from '@/hooks/api/use-alert-settings'
import { useInbox } from '@/hooks/api/use-inbox'
import { spacing } from '@/theme'
import { InboxHeading } from './InboxHeading'
import { InterestedSwitch } from './InterestedSwitch'
import { NotificationRow } from './NotificationRow'
import { PermissionBanner } from './PermissionBanner'
import { RegionAlerts } from './RegionAlerts'

const renderItem = ({ item }: { item: Notification }) => <NotificationRow notification={item} />
const keyOf = ({ id }: Notification) => id

const Loading = ({ height }: { readonly height: number }) => (
  <Skeleton>
    <SkeletonBlock height={height} />
  </Skeleton>
)

export function MemberAlerts() {
  const { t } = useTranslation()
  const settings = useAlertSettings()
  const inbox = useInbox()
  const [refreshing, setRefreshing] = useState(false)
  const reload = () => Promise.all([settings.refetch(), inbox.refetch()])

  if (settings.isLoadingError) return <ErrorMessage error={settings.error} onRetry={reload} />

  const header = (
    <View style={styles.header}>
      <PermissionBanner />
      {settings.data ? (
        <>
          <RegionAlerts subscriptions={settings.data.subscriptions} />
          <InterestedSwitch saved={settings.data.interestedAlerts} />
        </>
      ) : (
        <Loading height={260} />
      )}
      <InboxHeading />
    </View>
  )

  function footer() {
    if (inbox.isLoadingError) return <ErrorMessage error={inbox.error} onRetry={inbox.refetch} />
    if (inbox.isPending || inbox.isFetchingNextPage) return <Loading height={96} />
    if (inbox.isFetchNextPageError) {
      return <ErrorMessage error={inbox.error} onRetry={inbox.fetchNextPage} />
    }
    if (inbox.data.length > 0) return null
    return <Message icon={Inbox} title={t('alerts.inbox.empty')} text={t('alerts.inbox.hint')} />
  }

  return (
    <FlashList
      data={inbox.data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
      // Left on, it holds the scroll position and so hides what is new at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true)
        void reload().finally(() => setRefreshing(false))
      }}
      onEndReached={() => {
        if (inbox.hasNextPage) void inbox.fetchNextPage({ cancelRefetch: false })
      }}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
})
