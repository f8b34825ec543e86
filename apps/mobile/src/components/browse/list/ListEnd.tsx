import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { AnimalGridSkeleton } from '@/components/animal/AnimalGrid'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { useTranslation } from '@/i18n'
import { useFreshness } from '@/store/animal/freshness'
import type { ListState } from '@/store/animal/list'

interface Props {
  readonly state: ListState
  readonly empty: ReactElement
  readonly onRetry: () => unknown
}

const icons = { offline: WifiOff, running: Hourglass, failed: CloudOff }

/** What follows the last card, or stands in for the cards when there are none. */
export function ListEnd({ state, empty, onRetry }: Props) {
  const { t } = useTranslation()
  const firstImport = useFreshness(freshness => freshness?.firstImport ?? 'done')
  const { animals, total, hasMore, savedCount, error } = state

  if (hasMore || total === undefined) {
    if (error) return <ErrorMessage error={error} onRetry={onRetry} />
    return <AnimalGridSkeleton rows={animals.length > 0 ? 1 : 2} />
  }
  if (total > 0) return null
  const cause = savedCount ? 'offline' : firstImport
  if (cause === 'done') return empty
  return (
    <Message
      icon={icons[cause]}
      title={t(`list.none.${cause}.title`)}
      text={t(`list.none.${cause}.text`)}
    />
  )
}
