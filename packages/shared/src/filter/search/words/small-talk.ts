import { isHangul } from '../hangul'
import { meaning, named } from './everyday'
import { NOTE_WORDS } from './notes'
import { TAG_WORDS } from './tags'

/** 안 denies only a trait, as in 안 무는. Elsewhere it means "inside". */
const DENIED_TRAITS = [...TAG_WORDS, ...NOTE_WORDS].flatMap(([name, { terms }]) =>
  isHangul(name) ? named(`안 ${name}`, { terms: [], without: terms[0] }) : []
)

/** The words of a sentence that describe no animal themselves. */
export const SMALL_TALK = [
  named('or, 또는, 혹은, 아니면', { terms: [], role: 'or' }),
  named("no, not, non, without, except, doesn't, does not, don't, isn't, won't", {
    terms: [],
    role: 'deniesNext',
  }),
  named(
    '없는, 없음, 없고, 안 하는, 안 함, 안 한, 안 된, 안 됨, 않는, 않은, 아닌, 제외, 빼고, 말고',
    { terms: [], role: 'deniesLast' }
  ),
  DENIED_TRAITS,
  meaning(`a, an, the, and, but, with, in, at, of, to, for, near, nearby, around, from, that, who, is,
    are, has, any, all, very, good, nice, wearing, colour, color, coloured, colored, coat, fur, size,
    sized, breed, 색, 색깔, 털, 무늬, 크기, 성격, 그리고, 근처, 지역, 있는, 있음, 많은, 많음, 착용, 완료, 된, 아주,
    매우, 너무`),
  meaning(`I, I'm, me, my, want, would like, looking, find, show, please, adopt, adoption, adoptable,
    available, rescue, rescued, stray, abandoned, shelter, pet, animal, 입양, 분양, 무료, 추천, 추천해,
    찾아요, 찾기, 찾습니다, 원해요, 주세요, 하고 싶어요, 키우고 싶어요, 동물, 유기 동물, 반려 동물, 보호소`),
].flat()
