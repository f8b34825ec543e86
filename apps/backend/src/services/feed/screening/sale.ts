import { without } from './plain-text'
import {
  ANIMAL,
  CONTACT,
  DEALING,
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

const namesPrice = (sentence: string) =>
  (PRICE.test(sentence) || DEALING.test(sentence)) && !EXPENSE.test(sentence)

/** Stories speak of shops, money and animals too, so short of an outright offer it takes two cues. */
export function offersSale(plain: string) {
  const text = without(TOLD, plain)
  if (OFFER.test(text) || HEADING.test(text)) return true
  const isPriced = text.split(SENTENCE_END).some(namesPrice)
  if (SELLING.test(text)) return isPriced || ANIMAL.test(text) || CONTACT.test(text)
  if (SUPPLIES.test(text) && !CONTACT.test(text)) return false
  return isPriced && [ANIMAL, TERMS, CONTACT].filter(cue => cue.test(text)).length >= 2
}
