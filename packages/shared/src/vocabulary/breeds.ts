import type { Kind } from '../api/animal'
import { CAT_BREEDS } from './cat-breeds'
import { DOG_BREEDS, DOG_CROSSES } from './dog-breeds'
import { anyOf, glossary, runTogether } from './glossary'
import { OTHER_SPECIES } from './other-species'

export interface Breed {
  key: string
  kind: Kind
  ko: string
  en: string
  /** Both names, other spellings and nicknames. */
  spellings: string[]
  /** The English names of what it is a sort of, or a mix of. */
  groups: string[]
}

function breed(kind: Kind, path: string, spellings: string[]): Breed {
  const groups = path.split('/')
  const en = groups.pop() ?? path
  const key = en.toLowerCase().replaceAll(' ', '-')
  return { key, kind, ko: spellings[0] ?? en, en, spellings: [...spellings, en], groups }
}

const breedsIn = (kind: Kind, table: string) =>
  glossary(table).map(({ name, spellings }) => breed(kind, name, spellings))

function mixOf({ kind, en, spellings }: Breed) {
  const korean = spellings.filter(name => /[가-힣]/.test(name)).map(name => `${name} 믹스`)
  return breed(kind, `${en}/${en} mix`, korean)
}

const UNKNOWN = {
  dog: breed('dog', 'Other dog', ['기타 개']),
  cat: breed('cat', 'Other cat', ['기타 고양이']),
  other: breed('other', 'Other animal', ['기타 동물']),
}

export const CROSSES = breedsIn('dog', DOG_CROSSES)

export const NAMED_BREEDS = [
  ...breedsIn('dog', DOG_BREEDS),
  ...CROSSES,
  ...breedsIn('cat', CAT_BREEDS),
  ...breedsIn('other', OTHER_SPECIES),
]

export const isMixed = ({ key }: Breed) => key.startsWith('mixed-breed')

export const MIXES = NAMED_BREEDS.filter(one => one.kind !== 'other' && !isMixed(one)).map(mixOf)

export const BREEDS = [...NAMED_BREEDS, ...MIXES, ...Object.values(UNKNOWN)]

const BY_KEY = new Map(BREEDS.map(one => [one.key, one]))

export const breedByKey = (key: string) => BY_KEY.get(key)

const BY_SPELLING = new Map(
  NAMED_BREEDS.flatMap(one => one.spellings.map(name => [runTogether(name), one] as const))
)
const KOREAN_NAME = anyOf([...BY_SPELLING.keys()].filter(name => /[가-힣]/.test(name)))
const MIX_SIGN = /믹스|잡종|혼종|혼혈|교배|mix|엄마|아빠/
const PADDING = /^(?:추정|인듯|[장단]모|고양이|[견묘종개?])*$/

/** The breed that a record names, picked from the list or typed: `웰시코기 믹스`, `골든 햄스터`. */
export function findBreed(text: string, kind?: Kind) {
  const fitting = (name: string) => {
    const found = BY_SPELLING.get(name)
    return found && found.kind === (kind ?? found.kind) ? found : undefined
  }
  const spelling = runTogether(text)
  const listed = fitting(spelling)
  if (listed) return listed

  const named = [...new Set(spelling.match(KOREAN_NAME)?.flatMap(name => fitting(name) ?? []))]
  // The last noun names the species: a 청계천 오리 is a duck.
  const species = named.filter(one => one.kind === 'other').pop()
  if (species) return species
  const [first, second] = named.filter(one => !isMixed(one))
  if (MIX_SIGN.test(spelling)) return BY_KEY.get(first ? `${first.key}-mix` : `mixed-breed-${kind}`)
  if (!second && PADDING.test(spelling.replace(KOREAN_NAME, ''))) return first
  return fitting(runTogether(text.replace(/\(.*/, '')))
}

/** The same, where every name that is not known counts as its type's "other". */
export const breedOf = (kind: Kind, text: string) => findBreed(text, kind) ?? UNKNOWN[kind]
