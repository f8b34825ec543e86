import Ban from 'lucide-react-native/icons/ban'
import { StyleSheet } from 'react-native'
import { BlockedRow } from '@/components/feed/BlockedRow'
import { Button } from '@/components/ui/Button'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { PullList } from '@/components/ui/PullList'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useBlocks } from '@/hooks/feed/blocks'
import { useTranslation } from '@/i18n'
import { useMember } from '@/store/account/session'
import { spacing } from '@/theme'

export function BlockedMembersScreen() {
  const { t } = useTranslation()
  const member = useMember()
  const requireMember = useRequireMember()
  const { data, error, refetch } = useBlocks()

  function empty() {
    if (!member) {
      return (
        <Message icon={Ban} title={t('errors.unauthorized')}>
          <Button label={t('common.signIn')} onPress={() => requireMember()} />
        </Message>
      )
    }
    if (data)
      return <Message icon={Ban} title={t('feed.block.empty')} text={t('feed.block.hint')} />
    if (error) return <ErrorMessage error={error} onRetry={refetch} />
    return (
      <Skeleton style={styles.loading}>
        <SkeletonBlock height={48} />
      </Skeleton>
    )
  }

  return (
    <Screen title={t('feed.block.list')}>
      <PullList
        data={data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedRow member={item} />}
        ListEmptyComponent={empty()}
        onPull={refetch}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ loading: { padding: spacing.lg } })
