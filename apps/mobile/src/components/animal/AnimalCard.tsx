import { countdown, tags } from '@adoption/shared'
import { memo, use } from 'react'
import { StyleSheet, View } from 'react-native'
import { CountdownBadge } from '@/components/notice/CountdownBadge'
import { useAnimalWords, useDistanceText } from '@/hooks/animal/use-animal-words'
import { usePlaceName } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { isSignOfOwner } from '@/lib/browse/lost-pet'
import { useToday } from '@/store/device/today'
import { spacing } from '@/theme'
import { CardFrame, type CardProps } from './card/CardFrame'
import { CardLine, typeAndBreed } from './card/CardLine'
import { CardRecord } from './card/CardRecord'
import { CompactCards } from './card/compact'

interface Props extends CardProps {
  /** The region from which the card says how far the shelter is. */
  readonly near?: string
}

export const AnimalCard = memo(function AnimalCard({ near, ...props }: Props) {
  const { animal } = props
  const { t, language } = useTranslation()
  const today = useToday()
  const compact = use(CompactCards)
  const words = useAnimalWords(animal)
  const place = usePlaceName(animal.regionCode)
  const away = useDistanceText(animal, near)

  const best = tags
    .filter(tag => animal.tags.includes(tag) && !isSignOfOwner(tag))
    .slice(0, compact ? 2 : 3)
    .map(tag => t(`facets.tag.values.${tag}`))
  const date = formatDay(animal.foundDate, language, today)
  const count = animal.foundWithCount
  const found = count ? t('browse.card.foundWith', { date, count }) : t('animal.found', { date })
  const hasNoWait = !animal.missingSince && countdown(animal, today)?.adoption === 'askNow'

  return (
    <CardFrame
      {...props}
      title={words.title}
      countdown={<CountdownBadge animal={animal} small={compact} />}
      highlights={[...best, words.growing]}
    >
      <View style={styles.flow}>
        <CardLine color="text" facts={[words.sex, words.months || words.born]} />
        <CardLine facts={typeAndBreed(words)} />
      </View>
      {hasNoWait && <CardLine strong color="success" facts={[t('browse.card.noWait')]} />}
      <CardRecord standing={animal} found={found}>
        <CardLine lines={1} facts={[place]} />
        <CardLine lines={1} facts={[animal.shelter.name]} />
        <CardLine strong color="text" facts={[away]} />
      </CardRecord>
    </CardFrame>
  )
})

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
