import type { Animal } from '@adoption/shared'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { useComparedFacts, type ComparedFact } from '@/hooks/wishlist/use-compared-facts'
import { useTranslation } from '@/i18n'

interface Props {
  readonly animal: Animal
  readonly fact: ComparedFact
}

export function FactCell({ animal, fact }: Props) {
  const { t } = useTranslation()
  const { title } = useAnimalWords(animal)
  const [known, remark] = useComparedFacts(animal)[fact]
  const quiet = remark || (known ? '' : t('wishlist.compare.unknown'))
  const value = [known, quiet].filter(Boolean).join(', ')
  const row = t(`wishlist.compare.row.${fact}`)
  return (
    <View accessible role="group" aria-label={t('wishlist.compare.cell', { row, title, value })}>
      {known ? <Text variant="smallStrong">{known}</Text> : null}
      {quiet ? (
        <Text variant="caption" color="textSecondary">
          {quiet}
        </Text>
      ) : null}
    </View>
  )
}
