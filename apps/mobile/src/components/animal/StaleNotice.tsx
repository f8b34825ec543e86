import Clock from 'lucide-react-native/icons/clock'
import { Caveat } from '@/components/ui/Caveat'
import { useTranslation } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import { useNow } from '@/store/device/today'

const STALE_AFTER_MS = 2 * 3_600_000

interface Props {
  readonly syncedAt: string | null
  /** However recent the data is. */
  readonly always?: boolean
}

/** Says so once the data is over two hours old, whether the device or the server is behind. */
export function StaleNotice({ syncedAt, always }: Props) {
  const { t, language } = useTranslation()
  const now = useNow()
  if (!syncedAt || (!always && now - Date.parse(syncedAt) <= STALE_AFTER_MS)) return null
  return <Caveat icon={Clock} text={t('list.stale', { ago: formatAgo(syncedAt, language) })} />
}
