import { isInCare } from '@adoption/shared'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { statusKey } from '@/hooks/animal/use-animal-words'
import type { RelatedProps } from './props'
import { TileGrid } from './TileGrid'

export function FoundTogether({ animal, related: { foundWith, query } }: RelatedProps) {
  const { t } = useTranslation()
  const count = query.data ? foundWith.length : animal.foundWithCount
  if (count === 0) return null
  return (
    <Card title={t('detail.related.foundWith')} icon={HeartHandshake}>
      <Text variant="small" color="textSecondary">
        {t('detail.related.cameWith', { count })}
      </Text>
      <TileGrid
        animals={foundWith}
        query={query}
        factOf={other => (isInCare(other) ? '' : t(statusKey(other)))}
      />
    </Card>
  )
}
