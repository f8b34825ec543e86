import { MAX_SUBSCRIPTIONS, type Subscription } from '@adoption/shared'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useOnline } from '@/hooks/network/use-online'
import { spacing } from '@/theme'
import { SubscriptionRow } from './SubscriptionRow'
import { SubscriptionSheet } from './SubscriptionSheet'

/** More would push the inbox off the screen. */
const SHOWN_AT_FIRST = 3

export function RegionAlerts({ subscriptions }: { readonly subscriptions: Subscription[] }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [adding, setAdding] = useState(false)
  const [expanded, setExpanded] = useState(false)
  const total = subscriptions.length
  const full = total >= MAX_SUBSCRIPTIONS
  const shown = expanded ? subscriptions : subscriptions.slice(0, SHOWN_AT_FIRST)

  return (
    <Card title={t('alerts.regions.title')}>
      {total === 0 ? (
        <Text variant="small" color="textSecondary">
          {t('alerts.regions.empty')}
        </Text>
      ) : (
        <View role="list" style={styles.list}>
          {shown.map(subscription => (
            <SubscriptionRow key={subscription.id} subscription={subscription} />
          ))}
        </View>
      )}
      {shown.length < total && (
        <TextButton
          label={t('alerts.regions.showAll', { total })}
          onPress={() => setExpanded(true)}
        />
      )}
      {full && (
        <Text variant="small" color="textSecondary">
          {t('errors.subscription_limit')}
        </Text>
      )}
      <Button
        icon={Plus}
        label={t('alerts.regions.add')}
        disabled={!online || full}
        onPress={() => {
          setExpanded(true)
          setAdding(true)
        }}
      />
      {adding && <SubscriptionSheet onClose={() => setAdding(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } })
