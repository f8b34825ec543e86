import type { Standing } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/Badge'
import { statusKey } from '@/hooks/use-animal-words'

export function StatusBadge({ standing }: { readonly standing: Standing }) {
  const label = useTranslation().t(statusKey(standing))
  switch (standing.status) {
    case 'protecting':
      return <Badge label={label} fill="brandTint" ink="brandText" />
    case 'adopted':
    case 'returned':
      return <Badge label={label} fill="successTint" ink="success" />
    default:
      return <Badge label={label} />
  }
}
