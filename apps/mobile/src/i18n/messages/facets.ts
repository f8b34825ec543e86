import type { FacetName, FacetValue } from '@adoption/shared'

/** A facet or a value without its words is a type error. */
type Words = {
  [Name in FacetName]: { title: string; hint?: string } & (string extends FacetValue<Name>
    ? { search: string }
    : { values: Record<FacetValue<Name> & string, string> })
}

const sexes = { M: '$t(animal.sex.M)', F: '$t(animal.sex.F)', U: '$t(animal.sex.U)' }

export const en = {
  region: { title: 'Region', search: 'Search regions' },
  size: {
    title: 'Size',
    hint: 'By weight when found. A puppy is still growing.',
    values: {
      tiny: 'Under 5 kg',
      small: 'Under 10 kg',
      medium: '10 to 25 kg',
      large: '25 kg or more',
    },
  },
  age: {
    title: 'Estimated age',
    values: {
      baby: 'Under 6 months',
      young: 'Up to 1 year',
      adult: '2 to 7 years',
      senior: '8 years or more',
    },
  },
  colour: {
    title: 'Colour',
    values: {
      white: 'White',
      cream: 'Cream',
      ginger: 'Ginger',
      brown: 'Brown',
      black: 'Black',
      grey: 'Grey',
      tabby: 'Tabby',
      calico: 'Calico',
      tortoiseshell: 'Tortoiseshell',
      spotted: 'Spotted',
    },
  },
  tag: {
    title: 'Trait',
    hint: "Read from the shelter's note, which may say little. Any one of your choices is enough.",
    values: {
      gentle: 'Gentle',
      friendly: 'Friendly',
      playful: 'Playful',
      shy: 'Shy',
      mayBite: 'May bite',
      needsCare: 'Needs care',
      collar: 'Collar',
      microchip: 'Microchip',
    },
  },
  breed: { title: 'Breed', search: 'Search breeds' },
  sex: { title: 'Sex', values: sexes },
  neutered: {
    title: 'Neutered',
    values: { Y: 'Neutered', N: 'Not neutered', U: 'Neutering unknown' },
  },
  shelter: { title: 'Shelter', search: 'Search shelters' },
} satisfies Words

export const ko: typeof en = {
  region: { title: '지역', search: '지역 검색' },
  size: {
    title: '크기',
    hint: '구조 당시 몸무게예요. 어린 강아지는 더 자라요.',
    values: { tiny: '5kg 미만', small: '10kg 미만', medium: '10~25kg', large: '25kg 이상' },
  },
  age: {
    title: '추정 나이',
    values: { baby: '6개월 미만', young: '1살 이하', adult: '2~7살', senior: '8살 이상' },
  },
  colour: {
    title: '털색',
    values: {
      white: '흰색',
      cream: '크림색',
      ginger: '황색·치즈',
      brown: '갈색',
      black: '검은색',
      grey: '회색',
      tabby: '줄무늬',
      calico: '삼색',
      tortoiseshell: '카오스',
      spotted: '얼룩무늬',
    },
  },
  tag: {
    title: '성격·특징',
    hint: '보호소 메모 기준이에요. 하나만 맞아도 보여 드려요.',
    values: {
      gentle: '온순함',
      friendly: '사람 좋아함',
      playful: '활발함',
      shy: '겁 많음',
      mayBite: '입질 주의',
      needsCare: '돌봄 필요',
      collar: '목줄 착용',
      microchip: '칩 있음',
    },
  },
  breed: { title: '품종', search: '품종 검색' },
  sex: { title: '성별', values: sexes },
  neutered: { title: '중성화', values: { Y: '중성화 완료', N: '중성화 안 함', U: '중성화 미상' } },
  shelter: { title: '보호소', search: '보호소 검색' },
}
