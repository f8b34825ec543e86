import type { InboxItem } from '@adoption/shared'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import { openAlert } from '@/hooks/alerts/open-alert'
import { cardSurface, makeStyles, spacing, useLargeText } from '@/theme'
import { AlertPhoto } from './AlertPhoto'

/** The server words it, so it shows alerts of kinds that this release does not know. */
export function NotificationRow({ notification }: { readonly notification: InboxItem }) {
  const { t, language } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  const { animal, noticeNo, title, body, sentAt, read } = notification

  return (
    <Tappable
      testID="notification"
      shrink={0.02}
      style={[styles.row, largeText && styles.stacked]}
      onPress={() => openAlert(notification)}
    >
      <AlertPhoto animal={animal} />
      <View style={[styles.words, !largeText && styles.beside]}>
        <Text variant={read ? 'body' : 'bodyStrong'}>{title}</Text>
        <Text variant="small" color="textSecondary">
          {body}
        </Text>
        <Text variant="caption" color="textSecondary">
          {animal?.displayNoticeNo ?? noticeNo}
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
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  stacked: { flexDirection: 'column' },
  words: { gap: spacing.xs },
  beside: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}))
