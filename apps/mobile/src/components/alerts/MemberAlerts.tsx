import type { Notification } from '@adoption/shared'
import Inbox from 'lucide-react-native/icons/inbox'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { PagedList } from '@/components/ui/PagedList'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useAlertSettings } from '@/hooks/alerts/use-alert-settings'
import { useInbox } from '@/hooks/alerts/use-inbox'
import { spacing } from '@/theme'
import { InboxHeading } from './InboxHeading'
import { InterestedSwitch } from './InterestedSwitch'
import { NotificationRow } from './NotificationRow'
import { PermissionBanner } from './PermissionBanner'
import { RegionAlerts } from './RegionAlerts'

const renderItem = ({ item }: { item: Notification }) => <NotificationRow notification={item} />

const Loading = ({ height }: { readonly height: number }) => (
  <Skeleton>
    <SkeletonBlock height={height} />
  </Skeleton>
)

export function MemberAlerts() {
  const { t } = useTranslation()
  const settings = useAlertSettings()
  const inbox = useInbox()
  const reload = () => Promise.all([settings.refetch(), inbox.refetch()])

  if (settings.isLoadingError) {
    return (
      <ScrollView>
        <ErrorMessage error={settings.error} onRetry={reload} />
      </ScrollView>
    )
  }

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

  return (
    <PagedList
      query={inbox}
      renderItem={renderItem}
      ListHeaderComponent={header}
      reloadHeader={settings.refetch}
      loading={<Loading height={96} />}
      empty={<Message icon={Inbox} title={t('alerts.inbox.empty')} text={t('alerts.inbox.hint')} />}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
})
