import { ENDS_SOON_DAYS, type Animal } from '@adoption/shared'
import { use } from 'react'
import { CompactCards } from '@/components/animal/card/compact'
import { Badge } from '@/components/ui/Badge'
import { useTranslation } from '@/i18n'
import { daysToClaim } from '@/lib/browse/lost-pet'
import { useToday } from '@/store/device/today'

const CALM = { fill: 'card', ink: 'text' } as const
const SOON = { fill: 'highlight', ink: 'onHighlight' } as const

/** The countdown as it concerns an owner. Once it is over, the animal may be adopted any day. */
export function ClaimBadge({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const large = !use(CompactCards)
  const count = daysToClaim(animal, useToday())
  if (count === null) {
    return <Badge large={large} label={t('lost.claim.now')} fill="card" ink="danger" />
  }
  const look = count > ENDS_SOON_DAYS ? CALM : SOON
  return <Badge large={large} label={t('lost.claim.days', { count })} {...look} />
}
