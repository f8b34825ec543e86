import { foldText, type AnimalFilter, type Region } from '@adoption/shared'
import { namesOfProvince, PROVINCES } from '@adoption/shared/places'
import { breedInEnglish, isSpecies } from '../vocabulary/breeds'
import { colourInEnglish } from '../vocabulary/colours'
import { runTogether, searchText, type Entry } from './entry'

type Condition = Partial<Pick<AnimalFilter, 'kind' | 'sex' | 'age'>>

const meaning = (condition: Condition, words: string) =>
  words.split(' ').map(word => [word, condition] as const)

/** Words that stand for a filter. As text, 개 would also find every cat of 2개월. */
const CONDITIONS = new Map([
  ...meaning({ kind: 'dog' }, 'dog dogs 개 강아지 멍멍이'),
  ...meaning({ kind: 'cat' }, 'cat cats 고양이 냥이 야옹이'),
  ...meaning({ kind: 'dog', age: 'young' }, 'puppy puppies'),
  ...meaning({ kind: 'cat', age: 'young' }, 'kitten kittens'),
  ...meaning({ sex: 'M' }, 'male 수컷'),
  ...meaning({ sex: 'F' }, 'female 암컷'),
])

const PROVINCE_NAMES = new Set([...PROVINCES.keys()].flatMap(namesOfProvince).map(foldText))

const singularOf = (word: string) =>
  word.replace(/(?<=[a-z]{3})(?<!coll)ies$/, 'y').replace(/(?<=[a-z]{3})s$/, '')

/** A word as typed, and as a breed and a colour would be spelt in English. */
function readWord(typed: string) {
  const singular = singularOf(typed)
  return {
    typed,
    breed: runTogether(breedInEnglish(typed) ?? singular) || typed,
    colour: foldText(colourInEnglish(typed) ?? singular.replace('gray', 'grey')),
    isSpecies: isSpecies(typed),
    isProvince: PROVINCE_NAMES.has(typed),
  }
}

export type Word = ReturnType<typeof readWord>

export function readSearch(text = '') {
  const words = [...new Set(foldText(text).match(/[^\s,|]+/g))]
  return {
    conditions: words.flatMap(word => CONDITIONS.get(word) ?? []),
    words: words.filter(word => !CONDITIONS.has(word)).map(readWord),
  }
}

/** The words that the names of a province and its district leave to be found. */
export function wordsBeyond([province, district]: Region[], words: Word[]) {
  if (!province) return words
  const provinceNames = namesOfProvince(province.name)
    .flatMap(name => [name, PROVINCES.get(name)?.nameEn ?? name])
    .map(foldText)
  const districtNames = district ? [district.name, district.nameEn].map(foldText) : []
  const text = searchText(province.name, province.nameEn, district?.name, district?.nameEn)
  // 광주 also means Gyeonggi's 광주시, but 대구 never means Busan's 해운대구.
  const isNamed = ({ typed, isProvince }: Word) =>
    isProvince
      ? provinceNames.includes(typed) || districtNames.some(name => name.startsWith(typed))
      : text.includes(typed)
  return words.filter(word => !isNamed(word))
}

function isOfBreed({ breedText }: Entry, word: Word) {
  if (breedText.includes(word.typed)) return true
  // A species is named whole: 돼지 is neither a pigeon nor a guinea pig.
  if (word.isSpecies) return breedText.endsWith(`|${word.breed}`)
  return word.breed !== word.typed && breedText.includes(word.breed)
}

export function hasWord(entry: Entry, word: Word) {
  const { typed, colour, isProvince } = word
  if (isProvince) return entry.shelterText.startsWith(typed)
  return (
    isOfBreed(entry, word) ||
    entry.colourText.includes(typed) ||
    (colour !== typed && entry.colourText.includes(colour)) ||
    entry.shelterText.includes(typed) ||
    entry.ownText.includes(typed)
  )
}
