import { Refusal } from '../../../lib/api-error'
import { isAbusiveEnglish } from './english-abuse'
import { isAbusiveKorean } from './korean-abuse'
import { namesATrade, posesAsStaff, wordsOfNickname } from './nicknames'
import { closeUp, plainText } from './plain-text'
import { offersSale } from './sale'

const MESSAGES = {
  abusive_words: 'Abusive words are not allowed',
  sale_offer: 'Offers of sale are not allowed',
  nickname_reserved: 'This nickname is reserved, since it reads as staff or a shelter',
}

type Objection = keyof typeof MESSAGES | undefined

export function objectionToText(text: string): Objection {
  const plain = plainText(text)
  if (isAbusiveKorean(plain) || isAbusiveEnglish(closeUp(plain))) return 'abusive_words'
  return offersSale(closeUp(plain)) ? 'sale_offer' : undefined
}

export function objectionToNickname(nickname: string): Objection {
  const readings = [plainText(nickname), wordsOfNickname(nickname)]
  if (readings.some(posesAsStaff)) return 'nickname_reserved'
  if (readings.some(namesATrade)) return 'sale_offer'
  return readings.map(objectionToText).find(Boolean)
}

function refuse(objection: Objection) {
  if (objection) throw new Refusal(objection, MESSAGES[objection])
}

export const screenText = (text = '') => refuse(objectionToText(text))
export const screenNickname = (nickname: string) => refuse(objectionToNickname(nickname))
