import type { Notification } from '@adoption/shared'
import Clock from 'lucide-react-native/icons/clock'
import Heart from 'lucide-react-native/icons/heart'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import { openAlert } from '@/hooks/alerts/open-alert'
import { cardSurface, makeStyles, radius, spacing } from '@/theme'

const icons = { newInRegion: MapPin, statusChanged: Heart, noticeEnding: Clock }

export function NotificationRow({ notification }: { readonly notification: Notification }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const language = useLanguage()
  const { type, title, body, sentAt, read } = notification

  return (
    <Tappable
      testID="notification"
      shrink={0.02}
      style={styles.row}
      onPress={() => openAlert(notification)}
    >
      <View style={[styles.disc, !read && styles.unreadDisc]}>
        <Icon icon={icons[type]} color={read ? 'textSecondary' : 'brandText'} />
      </View>
      <View style={styles.words}>
        <Text variant={read ? 'body' : 'bodyStrong'}>{title}</Text>
        <Text variant="small" color="textSecondary">
          {body}
        </Text>
        <View style={styles.footer}>
          {!read && <Badge label={t('alerts.inbox.unread')} fill="brandTint" ink="brandText" />}
          <Text variant="caption" color="textSecondary">
            {formatAgo(sentAt, language)}
          </Text>
        </View>
      </View>
    </Tappable>
  )
}

const useStyles = makeStyles(colors => ({
  row: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  disc: { padding: spacing.sm, borderRadius: radius.round, backgroundColor: colors.muted },
  unreadDisc: { backgroundColor: colors.brandTint },
  words: { flex: 1, gap: spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}))
