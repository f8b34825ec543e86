import type { TFunction } from 'i18next'
import type { Animal } from '../api/animal'
import type { Language } from '../api/common'
import { ageGroupsOf } from '../filter/age'
import type { Day } from '../rules/day'
import { coatName } from './coat'

/** Two lines of a half-width card, in characters. */
const ROOM = { en: 34, ko: 21 }
/** What nearly every animal is, and so tells none from the next. */
const NO_REAL_BREED = /^(Mixed|Korean Shorthair|Other|Cat$)/

/** Empty if the weight is unknown. */
export function weightText({ weightKg, weightRange }: Animal, t: TFunction) {
  if (weightRange) return t('animal.weightRange', weightRange)
  if (weightKg === null) return ''
  return weightKg < 1
    ? t('animal.grams', { grams: Math.round(weightKg * 1000) })
    : t('animal.weight', { kg: Math.round(weightKg * 10) / 10 })
}

/** What the animal can be called, the most telling first. */
function namesOf(animal: Animal, t: TFunction, language: Language, today: Day) {
  const { kind, breedEn } = animal
  const breed = (language === 'en' && breedEn) || animal.breed
  const isVague = NO_REAL_BREED.test(breedEn ?? '')
  if (kind === 'other') return [(!isVague && breed.toLowerCase()) || t('animal.title.other')]

  const ages = ageGroupsOf(animal, today)
  const age = (['baby', 'senior'] as const).find(group => ages.includes(group)) ?? 'grown'
  if (!breedEn || isVague) return [t(`animal.title.${kind}.${age}`)]
  return age === 'baby' ? [t(`animal.title.${kind}.babyOfBreed`, { breed }), breed] : [breed]
}

/** Tells an animal from its neighbours: "White puppy, 3 kg". What does not fit a card is left out. */
export function animalTitle(animal: Animal, t: TFunction, language: Language, today: Day) {
  const names = namesOf(animal, t, language, today)
  const coat = coatName(animal, t)
  const year = animal.birthYear
  const detail = weightText(animal, t) || (year !== null && t('animal.title.born', { year }))

  const titles = names
    // Not "Golden Golden Retriever".
    .flatMap(name =>
      coat && !name.toLowerCase().includes(coat) ? t('animal.title.coated', { coat, name }) : []
    )
    .concat(names)
    .map(name => (detail ? t('animal.title.detailed', { name, detail }) : name))
  const title = titles.find(({ length }) => length <= ROOM[language]) ?? String(names.at(-1))
  return title.charAt(0).toUpperCase() + title.slice(1)
}
