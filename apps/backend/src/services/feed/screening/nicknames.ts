import { englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from 'obscenity'
import { anyOf, closeUp, plainText } from './plain-text'

/** In obscenity's patterns, where a bar is a word's edge and doubled letters may have collapsed. */
const STAFF_IN_ENGLISH = [
  ...['|admin', 'admin|', 'moderator', '|mod[s]|', '|operator', '|staf|', '|oficial'],
  ...['|suport|', '|system|', 'help[ ]desk', 'customer[ ]service', 'animal[ ]adoption'],
]

const STAFF_IN_KOREAN = anyOf(
  /(운영|관리)(자|진|인|팀|위원|본부|계정)|고객(센터|지원)|공식(?!이)|어드민|모더레이터|스[태탭텝]프|스탭/,
  /^(운영|매니저|담당자|시스템|공지(사항)?|동물입양(팀|앱)?)$/,
  /(보호소|보호센터)(장|직원|담당자)?$/
)

const TRADER = /분양(?!받)|판매|교배|\b(sales?|seller)\b/

const staffMatcher = new RegExpMatcher({
  blacklistedTerms: STAFF_IN_ENGLISH.map((raw, id) => ({ id, pattern: parseRawPattern(raw) })),
  ...englishRecommendedTransformers,
})

/** A nickname runs its words together: TheAdmin, pups_for_sale, staff01. */
export const wordsOfNickname = (nickname: string) =>
  plainText(nickname.replace(/(?<=\p{Ll}{2})(?=\p{Lu})|_/gu, ' ')).replace(/\d+$/, '')

export const posesAsStaff = (words: string) =>
  staffMatcher.hasMatch(closeUp(words)) || STAFF_IN_KOREAN.test(words.replace(/[^가-힣]/g, ''))

export const namesATrade = (words: string) => TRADER.test(closeUp(words))
