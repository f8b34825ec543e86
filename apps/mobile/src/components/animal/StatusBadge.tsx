import type { Standing, Status } from '@adoption/shared'
import type { ComponentProps } from 'react'
import { Badge } from '@/components/ui/Badge'
import { statusKey } from '@/hooks/animal/use-animal-words'
import { useTranslation } from '@/i18n'

const home = { fill: 'successTint', ink: 'success' } as const

const looks: Partial<Record<Status, Pick<ComponentProps<typeof Badge>, 'fill' | 'ink'>>> = {
  // Nearly every animal is, so it must not outshine what tells them apart.
  protecting: { fill: 'card', ink: 'textSecondary' },
  adopted: home,
  returned: home,
}

interface Props {
  readonly standing: Standing
  readonly large?: boolean
}

export function StatusBadge({ standing, large }: Props) {
  const { t } = useTranslation()
  return <Badge label={t(statusKey(standing))} large={large} {...looks[standing.status]} />
}
