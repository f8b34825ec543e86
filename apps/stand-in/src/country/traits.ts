import { addDays, type Day, type Kind } from '@adoption/shared'
import { KINDS } from '../format/choices'
import type { Fields } from '../format/rows'
import type { Breed } from './breeds'
import { inventCoat } from './coats'
import { isInfant, type Find } from './finds'
import { inventNote } from './notes'
import type { Random, Weighted } from './random'

const GROWN_WEEKS = 46
const MISTYPED_WEIGHTS = ['1,5', '0..1', '.3.7', '2~2.5', '5 4', '330g', '2500', '0']
const SEXES: Weighted<string> = [
  [47, 'M'],
  [45, 'F'],
  [8, 'Q'],
]
const NEUTERED: Weighted<string> = [
  [62, 'N'],
  [26, 'U'],
  [12, 'Y'],
]

function breedFields(kind: Kind, { name, code }: Breed): Fields {
  return {
    kindFullNm: `${KINDS[kind].label} ${name}`,
    upKindCd: KINDS[kind].code,
    upKindNm: KINDS[kind].name,
    kindCd: code,
    kindNm: kind === 'other' ? '기타축종' : name,
  }
}

function ageAndWeight(find: Find, found: Day, random: Random): Fields {
  const { years, weeks = GROWN_WEEKS, adultKg } = find
  const kg = ((adultKg * weeks) / GROWN_WEEKS) * random.between(0.9, 1.1)
  const born = find.weeks ? addDays(found, -7 * find.weeks) : found
  return {
    age: `${Number(born.slice(0, 4)) - years}${isInfant(find) ? '(60일미만)' : ''}(년생)`,
    weight: `${Number(kg.toFixed(kg < 1 ? 2 : 1))}(Kg)`,
  }
}

function careNotes(kind: Kind, random: Random): Fields {
  if (kind === 'other' || !random.chance(0.2)) return {}
  return {
    vaccinationChk: random.pick(['종합백신', '광견병,종합백신', '종합백신,호흡기']),
    healthChk: random.pick(['파보', '파보,원충', '파보,코로나']),
    sfeSoci: random.pick(['사람을 좋아함', '낯을 가리지만 금방 친해짐', '다른 동물과 잘 지냄']),
    sfeHealth: random.pick(['양호', '가벼운 피부염 치료 중', '구충 완료']),
  }
}

/** What a record says of the animal itself. */
export const inventTraits = (find: Find, found: Day, random: Random): Fields => ({
  happenPlace: find.place,
  ...breedFields(find.kind, find.breed),
  colorCd: inventCoat(find.breed.colours, random),
  ...ageAndWeight(find, found, random),
  sexCd: random.weighted(SEXES),
  neuterYn: isInfant(find) ? 'N' : random.weighted(NEUTERED),
  specialMark: inventNote(find, random),
  ...careNotes(find.kind, random),
})

/** The slips of records that are typed by hand. */
export function inventSlips({ happenPlace, specialMark }: Fields, random: Random): Fields {
  const slips: Fields = {}
  if (random.chance(0.015)) slips.weight = `${random.pick(MISTYPED_WEIGHTS)}(Kg)`
  if (random.chance(0.03)) slips.happenPlace = ` ${happenPlace}\t`
  if (random.chance(0.05)) slips.specialMark = random.pick(['.', ' ', `${specialMark} \r\n`])
  if (random.chance(0.005)) slips.noticeEdt = undefined
  return slips
}
