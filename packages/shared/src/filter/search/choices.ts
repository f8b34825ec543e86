import { getChoseong } from 'es-hangul'
import type { RegionList } from '../../api/regions'
import { BREEDS } from '../../vocabulary/breeds'
import { runTogether } from '../../vocabulary/glossary'
import { isHangul, keysOf } from './hangul'
import type { Word } from './lexicon'
import { memoise } from '../../rules/memoise'
import { tokensOf } from './tokens'
import { COLOUR_WORDS } from './words/colours'
import { namesOf } from './words/places'
import { TAG_WORDS } from './words/tags'

type Facet = 'breed' | 'colour' | 'tag' | 'region' | 'shelter'

export interface Sources {
  regions: RegionList
  shelters: readonly { id: string; name: string }[]
}

/** As in Dongnae-gu. They are no word of the name. */
const PLACE_ENDINGS = ['do', 'si', 'gun', 'gu']

const formsOf = memoise(name => {
  const words = tokensOf(name)
  const spelling = runTogether(words.join(''))
  const laterKeys = words.flatMap((word, at) =>
    at === 0 || PLACE_ENDINGS.includes(word) ? [] : keysOf(words.slice(at).join(''))
  )
  return { spelling, keys: keysOf(spelling), laterKeys, initials: getChoseong(spelling) }
})

const choice = (facet: Facet, value: string, name: string) => ({
  facet,
  value,
  forms: formsOf(name),
})

type Choice = ReturnType<typeof choice>

const choicesAmong = (words: Word[], facet: 'colour' | 'tag') =>
  words.flatMap(([name, { terms }]) =>
    terms.length === 1 ? (terms[0]?.[facet]?.map(value => choice(facet, value, name)) ?? []) : []
  )

let fixedChoices: Choice[] | undefined

export function choicesFrom({ regions, shelters }: Sources) {
  fixedChoices ??= [
    ...choicesAmong(COLOUR_WORDS, 'colour'),
    ...choicesAmong(TAG_WORDS, 'tag'),
    ...BREEDS.flatMap(({ key, spellings }) => spellings.map(name => choice('breed', key, name))),
  ]
  const places = [
    ...regions.items.map(one => ({ ...one, successors: [one.code] })),
    ...regions.former,
  ]
  return [
    ...fixedChoices,
    ...places.flatMap(place =>
      namesOf(place).flatMap(name => place.successors.map(code => choice('region', code, name)))
    ),
    ...shelters.map(({ id, name }) => choice('shelter', id, name)),
  ]
}

/** The choices that the typed text could be the start or a part of, the closest first. */
export function fitting(typed: string, choices: Choice[]) {
  const keys = keysOf(typed)
  const mayBeInside = typed.length > (isHangul(typed) ? 1 : 3)
  const tests: ((choice: Choice) => boolean)[] = [
    one => one.forms.keys === keys,
    one => one.forms.spelling.startsWith(typed),
    one => one.forms.keys.startsWith(keys) || one.forms.initials.startsWith(typed),
    one => one.forms.laterKeys.some(later => later.startsWith(keys)),
    one => mayBeInside && ['breed', 'shelter'].includes(one.facet) && one.forms.keys.includes(keys),
  ]
  return tests.flatMap(fits => choices.filter(fits))
}
