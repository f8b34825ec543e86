import { isInCare, type Animal } from '@adoption/shared'
import { memo } from 'react'
import { CardFrame } from '@/components/animal/card/CardFrame'
import { CardLine, typeAndBreed } from '@/components/animal/card/CardLine'
import { CardRecord } from '@/components/animal/card/CardRecord'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { usePlaceName } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { isSignOfOwner } from '@/lib/browse/lost-pet'
import { useToday } from '@/store/device/today'
import { ClaimBadge } from './ClaimBadge'

/** An animal as its owner would know it: by where it was found and what it wore. */
export const FoundCard = memo(function FoundCard({ animal }: { readonly animal: Animal }) {
  const { t, language } = useTranslation()
  const words = useAnimalWords(animal)
  const region = usePlaceName(animal.regionCode)
  const date = formatDay(animal.foundDate, language, useToday())
  const signs = animal.tags.filter(isSignOfOwner).map(tag => t(`facets.tag.values.${tag}`))

  return (
    <CardFrame
      animal={animal}
      title={words.title}
      countdown={isInCare(animal) && <ClaimBadge animal={animal} />}
      highlights={signs}
    >
      <CardLine strong color="text" lines={3} facts={[animal.foundPlace]} />
      <CardLine color="text" lines={1} facts={[region]} />
      <CardLine facts={[...typeAndBreed(words), words.sex]} />
      {signs.length === 0 && <CardLine facts={[t('lost.noMarks')]} />}
      <CardRecord standing={animal} found={t('animal.found', { date })}>
        <CardLine lines={1} facts={[animal.shelter.name]} />
      </CardRecord>
    </CardFrame>
  )
})
