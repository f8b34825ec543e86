import type { Subscription } from '@adoption/shared'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useSearchName } from '@/hooks/alerts/use-search-name'
import { useRemoveSubscription } from '@/hooks/alerts/use-subscriptions'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { makeStyles, spacing } from '@/theme'

interface Props {
  readonly subscription: Subscription
  readonly onEdit: () => void
  /** Runs a removal, unless it is the second tap of a double tap. */
  readonly once: (remove: () => void) => void
}

export function SubscriptionRow({ subscription, onEdit, once }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const removing = useRemoveSubscription()
  const name = useSearchName(subscription.filter)
  const disabled = !useOnline() || removing.isPending

  return (
    <View role="listitem" style={styles.row}>
      <Text variant="bodyStrong" style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon={Pencil}
        color="textSecondary"
        label={t('alerts.searches.edit', { name })}
        disabled={disabled}
        onPress={onEdit}
      />
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('alerts.searches.remove', { name })}
        disabled={disabled}
        onPress={() => once(() => removing.mutate(subscription))}
        style={styles.last}
      />
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
  last: { marginRight: -spacing.sm },
}))
