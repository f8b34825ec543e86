import {
  BREEDS,
  breedByKey,
  CROSSES,
  isMixed,
  MIXES,
  NAMED_BREEDS,
  type Breed,
} from '../../../vocabulary/breeds'
import { runTogether } from '../../../vocabulary/glossary'
import { isHangul } from '../hangul'
import type { Word } from '../lexicon'
import type { Term } from '../reading'
import { meaning } from './everyday'

const termOf = (breeds: Breed[]): Term => ({ breed: breeds.map(({ key }) => key) })

/** A poodle is also a toy poodle or a poodle mix, and a parrot a lovebird. A pig is no guinea pig. */
function familyOf(breed: Breed) {
  if (isMixed(breed)) return [breed, ...MIXES.filter(({ kind }) => kind === breed.kind)]
  if (breed.kind === 'other') return [breed, ...BREEDS.filter(one => one.groups.includes(breed.en))]
  return BREEDS.filter(
    ({ kind, key }) => kind === breed.kind && `${key}-`.includes(`${breed.key}-`)
  )
}

/** Whoever types these wants a colour or a place, and not the rare breed of that name. */
const PLAIN_WORDS =
  /^(white|black|화이트|블랙) (retriever|terrier|리트리버|테리어)$|^jeju dog$|^제주개$/i

export const BREED_WORDS = [
  ...meaning(
    'mix, mixed, mixed breed, cross, crossbreed, 믹스, 잡종, 혼종',
    termOf([...BREEDS.filter(isMixed), ...MIXES])
  ),
  ...NAMED_BREEDS.flatMap(breed => {
    const sense = { terms: [termOf(familyOf(breed))] }
    return breed.spellings
      .filter(name => !PLAIN_WORDS.test(name))
      .map((name): Word => [name, sense])
  }),
]

function partsOfNames() {
  const breedsByPart = new Map<string, Breed[]>()
  for (const breed of [...NAMED_BREEDS, ...MIXES]) {
    for (const part of new Set(
      breed.spellings.flatMap(name => name.match(/[가-힣]{2,}|\w{3,}/g) ?? [])
    )) {
      breedsByPart.set(part, [...(breedsByPart.get(part) ?? []), breed])
    }
  }
  return [...breedsByPart].map(([part, breeds]): Word => {
    const term = termOf(breeds)
    return [part, { terms: [isHangul(part) ? { ...term, text: [part] } : term] }]
  })
}

/** One word of a longer name, such as "golden". 한국 and 미니 are ordinary words as well. */
export const BREED_NAME_PARTS = partsOfNames()

const OFF_THE_LIST = new Set([...CROSSES, ...MIXES])

/** A Maltipoo or a poodle mix is mostly recorded as "mixed", and named only in the note. */
export function alsoInNotes(term: Term): Term {
  const breeds = term.breed?.flatMap(key => breedByKey(key) ?? []) ?? []
  if (!breeds.every(breed => OFF_THE_LIST.has(breed))) return term
  const names = breeds.flatMap(({ spellings }) => spellings.filter(isHangul).map(runTogether))
  return { ...term, text: [...new Set(names)] }
}
