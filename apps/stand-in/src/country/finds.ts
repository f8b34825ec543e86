import type { Kind } from '@adoption/shared'
import { BREEDS, type Breed } from './breeds'
import type { Subject } from './notes'
import { phrases } from './phrases'
import type { Random } from './random'

const FIRST_SYLLABLES = [...'중신송평대장금덕용화매청월백가오']
const LAST_SYLLABLES = [...'앙흥정월화성수곡산암천계']
const SPOTS =
  phrases(`초등학교 앞, 근린공원, 아파트 주차장, 버스 정류장 부근, 하천 산책로, 전통시장 입구, 마을회관 옆,
  주택가 골목, 편의점 앞, 행정복지센터 인근, 비닐하우스 안, 등산로 입구, 주유소 뒤편, 공장 창고`)

/** The share that are under 60 days old, of those found alone and of those found together. */
const INFANTS = { dog: [0.06, 0.45], cat: [0.3, 0.8], other: [0, 0] } as const
const MIXED_LITTERS = 0.9
const INFANT_WEEKS = 8

/** What animals that are found together have in common. */
export interface Find extends Subject {
  place: string
  breed: Breed
  years: number
  adultKg: number
}

function inventPlace(random: Random) {
  const town =
    random.pick(FIRST_SYLLABLES) + random.pick(LAST_SYLLABLES) + random.pick(['동', '리'])
  const lot = `${random.int(1, 900)}-${random.int(1, 30)}`
  return `${town} ${random.chance(0.6) ? random.pick(SPOTS) : lot}`
}

function breedOf(kind: Kind, count: number, random: Random, name?: string) {
  const breeds = BREEDS[kind]
  const isMixed = count > 1 && random.chance(MIXED_LITTERS)
  const usual = random.weighted(isMixed ? breeds.slice(0, 1) : breeds)
  if (name === undefined) return usual
  return breeds.find(([, breed]) => breed.name === name)?.[1] ?? { ...usual, name }
}

export function inventFind(kind: Kind, count: number, random: Random, breedName?: string): Find {
  const breed = breedOf(kind, count, random, breedName)
  const find = {
    kind,
    count,
    breed,
    place: inventPlace(random),
    adultKg: random.between(...breed.adultKg),
  }
  if (random.chance(INFANTS[kind][count > 1 ? 1 : 0])) {
    return { ...find, years: 0, weeks: random.int(1, INFANT_WEEKS) }
  }
  const years = Math.floor(random.between(0, 1) ** (count > 1 ? 5 : 2.2) * 14)
  const isGrowing = years === 0 && kind !== 'other'
  return { ...find, years, weeks: isGrowing ? random.int(INFANT_WEEKS + 1, 40) : undefined }
}

export const isInfant = ({ weeks }: Find) => weeks !== undefined && weeks <= INFANT_WEEKS
