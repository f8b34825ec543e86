import type { Subscription } from '@adoption/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useUnsubscribe } from '@/hooks/alerts/use-alert-settings'
import { usePlaceName } from '@/hooks/browse/use-regions'
import { useOnline } from '@/hooks/network/use-online'
import { spacing } from '@/theme'

export function SubscriptionRow({ subscription }: { readonly subscription: Subscription }) {
  const { t } = useTranslation()
  const online = useOnline()
  const unsubscribe = useUnsubscribe()
  const place = usePlaceName(subscription.regionCode) || subscription.regionCode
  const kind = t(`alerts.regions.kind.${subscription.kind}`)

  return (
    <View role="listitem" style={styles.row}>
      <Icon icon={MapPin} color="brandText" />
      <View style={styles.words}>
        <Text variant="bodyStrong">{place}</Text>
        <Text variant="small" color="textSecondary">
          {kind}
        </Text>
      </View>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('alerts.regions.remove', { place, kind })}
        disabled={!online || unsubscribe.isPending}
        onPress={() => unsubscribe.mutate(subscription.id)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  words: { flex: 1 },
})
