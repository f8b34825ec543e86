import { without } from './plain-text'
import {
  ANIMAL,
  CONTACT,
  EXPENSE,
  HEADING,
  OFFER,
  PRICE,
  SELLING,
  SUPPLIES,
  TERMS,
  TOLD,
} from './sale-cues'

const SENTENCE_END = /[!?\n]|\.(?!\d)/

/** Stories speak of shops, money and animals too, so short of an outright offer it takes two cues. */
export function offersSale(plain: string) {
  const text = without(TOLD, plain)
  if (OFFER.test(text) || HEADING.test(text)) return true
  const isPriced = text.split(SENTENCE_END).some(part => PRICE.test(part) && !EXPENSE.test(part))
  if (SELLING.test(text)) return isPriced || ANIMAL.test(text) || CONTACT.test(text)
  if (SUPPLIES.test(text) && !CONTACT.test(text)) return false
  return isPriced && [ANIMAL, TERMS, CONTACT].filter(cue => cue.test(text)).length >= 2
}
