import { MAX_SUBSCRIPTIONS, type Subscription } from '@adoption/shared'
import { useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { PullList } from '@/components/ui/PullList'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useTapShield } from '@/components/ui/use-tap-shield'
import { useAlertSettings } from '@/hooks/alerts/use-alert-settings'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'
import { AlertSwitch } from './AlertSwitch'
import { PermissionBanner } from './PermissionBanner'
import { SubscriptionRow } from './SubscriptionRow'

export function AlertSettings({ onEdit }: { readonly onEdit: (alert: Subscription) => void }) {
  const { t } = useTranslation()
  const { data, error, refetch } = useAlertSettings()
  const { once, shield } = useTapShield()
  const list = useRef(null)
  useScrollToTop(list)

  function content() {
    if (!data) {
      if (error) return <ErrorMessage error={error} onRetry={refetch} />
      return (
        <Skeleton>
          <SkeletonBlock height={260} />
        </Skeleton>
      )
    }
    const isFull = data.subscriptions.length >= MAX_SUBSCRIPTIONS
    return (
      <View style={styles.cards}>
        <Card title={t('alerts.searches.title')}>
          <Text variant="small" color="textSecondary">
            {t(isFull ? 'errors.subscription_limit' : 'alerts.searches.hint')}
          </Text>
          {data.subscriptions.length > 0 && (
            <View role="list" style={styles.list}>
              {data.subscriptions.map(each => (
                <SubscriptionRow
                  key={each.id}
                  subscription={each}
                  onEdit={() => onEdit(each)}
                  once={once}
                />
              ))}
            </View>
          )}
        </Card>
        <AlertSwitch name="interestedAlerts" prefs={data} />
        {data.mailAvailable && <AlertSwitch name="mailAlerts" prefs={data} />}
        {shield}
      </View>
    )
  }

  return (
    <PullList
      ref={list}
      data={null}
      renderItem={null}
      ListHeaderComponent={PermissionBanner}
      ListFooterComponent={content()}
      onPull={refetch}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cards: { gap: spacing.md },
  list: { marginBottom: -spacing.md },
})
