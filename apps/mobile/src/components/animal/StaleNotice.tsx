import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { Note } from '@/components/ui/Note'
import { useLanguage } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import { useNow } from '@/store/device/today'
import { makeStyles, radius, spacing } from '@/theme'

const STALE_AFTER_MS = 2 * 3_600_000

/** Says so once the data is over two hours old, whether the device or the server is behind. */
export function StaleNotice({ syncedAt }: { readonly syncedAt: string | null }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const language = useLanguage()
  const now = useNow()
  if (!syncedAt || now - Date.parse(syncedAt) <= STALE_AFTER_MS) return null
  return (
    <Note
      icon={Clock}
      text={t('browse.stale', { ago: formatAgo(syncedAt, language) })}
      style={styles.notice}
    />
  )
}

const useStyles = makeStyles(colors => ({
  notice: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
}))
