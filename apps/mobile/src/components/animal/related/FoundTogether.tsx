import { isInCare } from '@adoption/shared'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { statusKey } from '@/hooks/animal/use-animal-words'
import { describeFailure, useTranslation } from '@/i18n'
import type { RelatedProps } from './props'
import { TileGrid } from './TileGrid'

export function FoundTogether({ animal, related: { foundWith, query } }: RelatedProps) {
  const { t } = useTranslation()
  const count = Math.max(foundWith.length, query.data ? 0 : animal.foundWithCount)
  if (count === 0) return null
  return (
    <Card title={t('detail.related.foundWith')} icon={HeartHandshake}>
      <Text variant="small" color="textSecondary">
        {t('detail.related.cameWith', { count })}
      </Text>
      <TileGrid
        animals={foundWith}
        loading={!query.isFetched}
        factOf={other => (isInCare(other) ? '' : t(statusKey(other)))}
      />
      {query.isError && foundWith.length < count && (
        <View>
          <Text variant="small" color="textSecondary">
            {describeFailure(query.error)}
          </Text>
          <TextButton label={t('detail.related.retry')} onPress={() => void query.refetch()} />
        </View>
      )}
    </Card>
  )
}
