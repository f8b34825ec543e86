import { getChoseong } from 'es-hangul'
import type { RegionList } from '../../api/regions'
import { BREEDS } from '../../vocabulary/breeds'
import { runTogether } from '../../vocabulary/glossary'
import { isHangul, keysOf } from './hangul'
import { splitsOf, type Word } from './lexicon'
import { nearestTo } from './slips'
import { tokensOf } from './tokens'
import { lexiconFor } from './words'
import { COLOUR_WORDS } from './words/colours'
import { namesOf } from './words/places'
import { TAG_WORDS } from './words/tags'

type Facet = 'breed' | 'colour' | 'tag' | 'region' | 'shelter'

interface Sources {
  regions: RegionList
  shelters: readonly { id: string; name: string }[]
}

function formsOf(name: string) {
  const words = tokensOf(name)
  const spelling = runTogether(words.join(''))
  const laterKeys = words.slice(1).map((_, at) => keysOf(words.slice(at + 1).join('')))
  return { spelling, keys: keysOf(spelling), laterKeys, initials: getChoseong(spelling) }
}

const formsByName = new Map<string, ReturnType<typeof formsOf>>()

function choice(facet: Facet, value: string, name: string) {
  const forms = formsByName.get(name) ?? formsOf(name)
  formsByName.set(name, forms)
  return { facet, value, keys: forms.keys, forms }
}

type Choice = ReturnType<typeof choice>

const choicesAmong = (words: Word[], facet: 'colour' | 'tag') =>
  words.flatMap(([name, { terms }]) =>
    terms.length === 1 ? (terms[0]?.[facet]?.map(value => choice(facet, value, name)) ?? []) : []
  )

let fixedChoices: Choice[] | undefined

function choicesFrom({ regions, shelters }: Sources) {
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
function fitting(typed: string, choices: Choice[]) {
  const keys = keysOf(typed)
  const mayBeInside = typed.length > (isHangul(typed) ? 1 : 3)
  const tests: ((choice: Choice) => boolean)[] = [
    one => one.keys === keys,
    one => one.forms.spelling.startsWith(typed),
    one => one.keys.startsWith(keys) || one.forms.initials.startsWith(typed),
    one => one.forms.laterKeys.some(later => later.startsWith(keys)),
    one => mayBeInside && ['breed', 'shelter'].includes(one.facet) && one.keys.includes(keys),
  ]
  return tests.flatMap(fits => choices.filter(fits))
}

/** What the end of the text could mean, best first, each with the text that its chip would leave. */
export function suggest(text: string, sources: Sources) {
  const tokens = tokensOf(text)
  const last = tokens.pop() ?? ''
  const head = splitsOf(lexiconFor(sources.regions), last.slice(0, -1)).at(-1) ?? []
  const known = head.map(({ typed }) => typed)
  const choices = choicesFrom(sources)
  const offer = (found: Choice[], rest: string[]) =>
    found.map(({ facet, value }) => ({ facet, value, rest: rest.join(' ') }))

  let offers = [...tokens, last].flatMap((_, at, words) =>
    offer(last ? fitting(words.slice(at).join(''), choices) : [], words.slice(0, at))
  )
  if (offers.length === 0) {
    const meant = nearestTo(last, choices)
    if (meant) offers = offer(fitting(meant.forms.spelling, choices), tokens)
    else if (known.length > 0) {
      offers = offer(fitting(last.slice(known.join('').length), choices), [...tokens, ...known])
    }
  }
  const seen = new Set<string>()
  return offers.filter(({ facet, value }) => !seen.has(facet + value) && seen.add(facet + value))
}
