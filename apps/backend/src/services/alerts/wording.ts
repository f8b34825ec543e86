import {
  placeName,
  type Language,
  type NoticePeriod,
  type Region,
  type Standing,
} from '@adoption/shared'
import type { ChangedAnimal } from '../sync'

interface Text {
  title: string
  body: string
}

/** One notification in every language. */
export type Wording = Record<Language, Text>

type Named = Pick<ChangedAnimal, 'kind' | 'breed' | 'breedEn'>
type Outcome = Standing['status'] | NonNullable<Standing['otherOutcome']>

const kindNames = {
  dog: { en: 'dog', ko: '강아지' },
  cat: { en: 'cat', ko: '고양이' },
  other: { en: 'animal', ko: '동물' },
}

function nameOf({ kind, breed, breedEn }: Named) {
  const { en, ko } = kindNames[kind]
  return { en: breedEn || breed || `Rescued ${en}`, ko: breed || ko }
}

/** `place` is the province, then the district if there is one. */
export function newInRegionWording(animal: Named, place: Region[]): Wording {
  const kind = kindNames[animal.kind]
  const name = nameOf(animal)
  return {
    en: {
      title: `New ${kind.en} in ${placeName(place, 'en')}`,
      body: `${name.en}, now in a shelter's care.`,
    },
    ko: {
      title: `${placeName(place, 'ko')}에 새 ${kind.ko} 공고`,
      body: `${name.ko}, 지금 보호소에서 보호 중이에요.`,
    },
  }
}

// Either death reads the same. The animal's page says which it was, for those who go on to look.
const death: Wording = {
  en: { title: 'Sad news', body: 'We are sorry. An animal on your wishlist has passed away.' },
  ko: { title: '슬픈 소식', body: '관심 동물이 무지개다리를 건넜어요. 마음 써 주셔서 고마워요.' },
}

const outcomes: Record<Outcome, Wording> = {
  protecting: {
    en: { title: 'Back in care', body: 'An animal on your wishlist is at the shelter again.' },
    ko: { title: '다시 보호 중', body: '관심 동물이 다시 보호소에서 지내고 있어요.' },
  },
  adopted: {
    en: { title: 'Adopted', body: 'An animal on your wishlist has found a home.' },
    ko: { title: '입양 완료', body: '관심 동물이 새 가족을 만났어요.' },
  },
  returned: {
    en: { title: 'Returned to owner', body: 'An animal on your wishlist has gone back home.' },
    ko: { title: '보호자 품으로', body: '관심 동물이 원래 가족에게 돌아갔어요.' },
  },
  euthanised: death,
  deceased: death,
  transferred: {
    en: { title: 'Transferred', body: "An animal on your wishlist is now in someone else's care." },
    ko: { title: '기증', body: '관심 동물이 다른 곳에서 보호받게 되었어요.' },
  },
  released: {
    en: { title: 'Released', body: 'An animal on your wishlist has been set free.' },
    ko: { title: '방사', body: '관심 동물이 살던 곳으로 돌아갔어요.' },
  },
  other: {
    en: { title: 'Closed', body: 'An animal on your wishlist is no longer listed for adoption.' },
    ko: { title: '보호 종료', body: '관심 동물의 보호가 끝났어요.' },
  },
}

function about(animal: Named, { en, ko }: Wording): Wording {
  const name = nameOf(animal)
  return {
    en: { ...en, title: `${en.title}: ${name.en}` },
    ko: { ...ko, title: `${ko.title}: ${name.ko}` },
  }
}

export const statusChangedWording = (animal: Named & Standing) =>
  about(animal, outcomes[(animal.status === 'other' && animal.otherOutcome) || animal.status])

const dayFormat = (locale: string) =>
  new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' })
const dayFormats = { en: dayFormat('en-GB'), ko: dayFormat('ko') }

/** It names the date, since "in 2 days" would be wrong by the time that it is read again. */
export function noticeEndingWording(animal: Named, { end, endEstimated }: NoticePeriod) {
  const day = (language: Language) => dayFormats[language].format(new Date(end))
  return about(animal, {
    en: {
      title: 'Notice ending',
      body: `The notice ends on ${day('en')}${endEstimated ? ' (estimated)' : ''}. You can call the shelter now to ask about adopting.`,
    },
    ko: {
      title: '공고 마감 임박',
      body: `공고가 ${day('ko')}${endEstimated ? '(추정)' : ''}에 끝나요. 지금 보호소에 입양을 문의해 보세요.`,
    },
  })
}
