import type { Kind, Day } from '@adoption/shared'
import { KINDS } from '../format/choices'
import type { Fields } from '../format/rows'
import { BREEDS, type Breed } from './breeds'
import type { Random, Weighted } from './random'

const list = (text: string) => text.split(/,\s+/)

const MARKS: Record<Kind, string[]> = {
  dog: list(`순함, 사람을 잘 따름, 겁이 많지만 온순함, 산책을 좋아함, 빨간 목줄 착용, 꼬리를 흔들며 반김, 활발하고 애교 많음,
    미용한 흔적 있음, 치석 약간, 앉아를 알아들음, 다른 개와 잘 지냄, 경계심 있음, 간식을 좋아함`),
  cat: list(`순함, 사람 손을 잘 탐, 골골송을 잘 부름, 꼬리 끝이 꺾임, 겁이 많음, 화장실을 잘 가림, 눈곱 약간, 호기심 많음,
    밥을 잘 먹음, 왼쪽 귀 끝 커팅, 장난감을 좋아함, 경계심 있음`),
  other: list('순함, 사람을 피하지 않음, 먹이를 잘 먹음, 상자에 담긴 채 발견, 건강 양호'),
}

const NEIGHBOURHOODS = list(
  '중앙동, 신흥동, 송정동, 신월동, 평화동, 대성동, 장수동, 금곡동, 덕산리, 용산리'
)
const SPOTS =
  list(`초등학교 앞, 근린공원, 아파트 주차장, 버스 정류장 부근, 하천 산책로, 전통시장 입구, 마을회관 옆, 주택가 골목,
  편의점 앞, 행정복지센터 인근`)

const MISTYPED_WEIGHTS = ['1,5', '0..1', '.3.7', '2~2.5', '330g', '2500', '0']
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

function ageAndWeight(kind: Kind, { adultKg }: Breed, found: Day, random: Random): Fields {
  const year = Number(found.slice(0, 4))
  const isInfant = random.chance({ dog: 0.16, cat: 0.3, other: 0 }[kind])
  const years = Math.floor(random.between(0, 1) ** 2.4 * 13)
  const growth = isInfant ? 0.14 : years === 0 ? 0.6 : 1
  const kg = random.between(...adultKg) * growth
  return {
    age: isInfant ? `${year}(60일미만)(년생)` : `${year - years}(년생)`,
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
export function inventTraits(kind: Kind, found: Day, random: Random, name?: string): Fields {
  const usual = random.weighted(BREEDS[kind])
  const known = BREEDS[kind].find(([, breed]) => breed.name === name)?.[1]
  const breed = known ?? { ...usual, name: name ?? usual.name }
  const marks = new Set([random.pick(MARKS[kind]), random.pick(MARKS[kind])])
  return {
    happenPlace: `${random.pick(NEIGHBOURHOODS)} ${random.pick(SPOTS)}`,
    ...breedFields(kind, breed),
    colorCd: random.pick(breed.colours),
    ...ageAndWeight(kind, breed, found, random),
    sexCd: random.weighted(SEXES),
    neuterYn: random.weighted(NEUTERED),
    specialMark: [...marks].join(', '),
    ...careNotes(kind, random),
  }
}

/** The slips of records that are typed by hand. */
export function inventSlips({ happenPlace, specialMark }: Fields, random: Random): Fields {
  const slips: Fields = {}
  if (random.chance(0.015)) slips.weight = `${random.pick(MISTYPED_WEIGHTS)}(Kg)`
  if (random.chance(0.03)) slips.happenPlace = ` ${happenPlace}\t`
  if (random.chance(0.05)) slips.specialMark = random.pick(['.', ' ', `${specialMark} \r\n`])
  if (random.chance(0.005)) slips.noticeEdt = undefined
  return slips
}
