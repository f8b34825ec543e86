import { memoise } from '../rules/memoise'
import { foldText } from '../rules/text'
import type { Trait } from './dimension'
import type { Reading } from './search/reading'

/** Korean is spaced freely (골든 리트리버, 골든리트리버), so spaces are dropped. */
const searchText = (...fields: (string | null)[]) =>
  // Unlike `replace`, `join` gives a flat string, which takes a fraction of the memory.
  foldText(fields.join('|')).split(' ').join('')

const commonText = memoise(searchText)

/** The searched texts that thousands of animals have in common. */
export const sharedTexts: Trait<string>[] = [
  ({ shelter }) => commonText(shelter.name),
  ({ breed }) => commonText(breed),
  ({ colour, colourEn }) => commonText([colour, colourEn].join('|')),
  // Its own text has this too, but a year or a province would have every animal's text read.
  ({ displayNoticeNo }) => commonText(displayNoticeNo.replace(/\d{3}$/, '')),
]

/** The searched text that is one animal's alone. */
export const ownTextOf: Trait<string> = animal => {
  const { specialMarks, temperament, healthNotes, foundPlace, displayNoticeNo } = animal
  return searchText(specialMarks, temperament, healthNotes, foundPlace, displayNoticeNo)
}

export const literalPattern = (word: string) => word.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')

/** For a device that has not loaded the vocabulary. */
export function readLiterally(text: string): Reading {
  const words = foldText(text).match(/[^\s,|]+/g) ?? []
  const terms = words.map(word => ({ text: [literalPattern(word)] }))
  return { terms, without: {}, corrections: [] }
}
