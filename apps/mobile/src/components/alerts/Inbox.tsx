import type { InboxItem } from '@adoption/shared'
import { useScrollToTop } from '@react-navigation/native'
import InboxIcon from 'lucide-react-native/icons/inbox'
import { useRef, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Message } from '@/components/ui/Message'
import { PagedList } from '@/components/ui/PagedList'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useInbox } from '@/hooks/alerts/use-inbox'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'
import { NotificationRow } from './NotificationRow'
import { PermissionBanner } from './PermissionBanner'
import { UnreadLine } from './UnreadLine'

const renderItem = ({ item }: { item: InboxItem }) => <NotificationRow notification={item} />

/** Its children say what to do while it is empty. */
export function Inbox({ children }: { readonly children: ReactNode }) {
  const { t } = useTranslation()
  const list = useRef(null)
  useScrollToTop(list)

  return (
    <PagedList
      ref={list}
      query={useInbox()}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <PermissionBanner />
          <UnreadLine />
        </>
      }
      loading={
        <Skeleton>
          <SkeletonBlock height={96} />
        </Skeleton>
      }
      empty={
        <Message icon={InboxIcon} title={t('alerts.inbox.empty')} text={t('alerts.inbox.hint')}>
          {children}
        </Message>
      }
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
