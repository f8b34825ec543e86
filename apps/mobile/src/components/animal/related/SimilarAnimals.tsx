import { isInCare, regionName, type Animal } from '@adoption/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { Card } from '@/components/ui/Card'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { BrowseButton } from '../BrowseButton'
import type { RelatedProps } from './props'
import { TileGrid } from './TileGrid'

/** Without any to show, a closed animal still leads on to the list. */
export function SimilarAnimals({ animal, related: { similar, query } }: RelatedProps) {
  const { t, language } = useTranslation()
  const atlas = useAtlas()

  function whereItIs({ shelter }: Animal) {
    const region = atlas.find(shelter.regionCode)
    return region ? regionName(region, language) : ''
  }

  if (query.isFetched && similar.length === 0) return isInCare(animal) ? null : <BrowseButton />
  return (
    <Card title={t('detail.related.similar')} icon={MapPin}>
      <TileGrid animals={similar} loading={!query.isFetched} factOf={whereItIs} />
    </Card>
  )
}
