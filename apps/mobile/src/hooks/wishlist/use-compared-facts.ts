import { tags, type Animal } from '@adoption/shared'
import { useAnimalWords, useDistanceText } from '@/hooks/animal/use-animal-words'
import { useCountdown } from '@/hooks/notice/use-countdown'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useHome } from '@/store/browse/saved-search'
import { useToday } from '@/store/device/today'

export const COMPARED = { least: 2, most: 4 }

export const comparedFacts = ['sex', 'age', 'weight', 'tags', 'distance', 'opens'] as const
export type ComparedFact = (typeof comparedFacts)[number]

/** An animal's column: each fact, which is empty if unknown, and a quieter remark on it. */
export function useComparedFacts(animal: Animal): Record<ComparedFact, [string, string?]> {
  const { t, language } = useTranslation()
  const today = useToday()
  const words = useAnimalWords(animal)
  const notice = useCountdown(animal)
  const away = useDistanceText(animal, useHome())

  function opens() {
    if (!notice) return words.status
    const stage = animal.missingSince ? 'missing' : notice.adoption
    const date = formatDay(notice.adoptionOpensAfter, language, today)
    const text = t(`wishlist.compare.adoption.${stage}`, { date })
    return stage === 'askAhead' && notice.endEstimated ? t('notice.estimated', { text }) : text
  }

  const traits = tags
    .filter(tag => animal.tags.includes(tag))
    .map(tag => t(`facets.tag.values.${tag}`))
  const infant = animal.under60Days ? t('animal.under60Days') : ''
  return {
    sex: [words.sex],
    age: words.months ? [words.months, words.born] : [words.born, infant],
    weight: [words.weight, words.growing],
    tags: traits.length > 0 ? [traits.join('\n')] : ['', t('wishlist.compare.noTags')],
    distance: [away, animal.shelter.name],
    opens: [opens()],
  }
}
