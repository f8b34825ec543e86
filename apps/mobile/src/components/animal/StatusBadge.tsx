import type { Standing, Status } from '@adoption/shared'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/Badge'
import { statusKey } from '@/hooks/animal/use-animal-words'

const home = { fill: 'successTint', ink: 'success' } as const

const looks: Partial<Record<Status, Pick<ComponentProps<typeof Badge>, 'fill' | 'ink'>>> = {
  protecting: { fill: 'brandTint', ink: 'brandText' },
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
