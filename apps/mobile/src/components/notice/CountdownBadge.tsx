import type { Animal } from '@adoption/shared'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Calendar from 'lucide-react-native/icons/calendar'
import Hourglass from 'lucide-react-native/icons/hourglass'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Badge } from '@/components/ui/Badge'
import { useCountdown } from '@/hooks/notice/use-countdown'

const looks = {
  running: { icon: Calendar, fill: 'card', ink: 'text' },
  endsSoon: { icon: Hourglass, fill: 'highlight', ink: 'onHighlight' },
  lastDay: { icon: AlarmClock, fill: 'brand', ink: 'onBrand' },
  ended: { icon: TriangleAlert, fill: 'card', ink: 'danger' },
} as const

interface Props {
  readonly animal: Animal
  readonly small?: boolean
}

export function CountdownBadge({ animal, small }: Props) {
  const notice = useCountdown(animal)
  if (!notice) return null
  return (
    <Badge
      accessible
      role="img"
      aria-label={notice.spoken}
      large={!small}
      label={notice.label}
      {...looks[notice.urgency]}
    />
  )
}
