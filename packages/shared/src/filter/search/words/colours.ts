import { runTogether } from '../../../vocabulary/glossary'
import { SHADES } from '../../../vocabulary/shades'
import { isHangul } from '../hangul'
import type { Word } from '../lexicon'
import type { Term } from '../reading'

export const COLOUR_WORDS = SHADES.flatMap(({ en, spellings, colours, isBroad }) => {
  const terms: Term[] = colours.map(colour => ({ colour: [colour] }))
  // Silver is found by its English, since the text 은색 is also in every 검은색.
  const narrowed = [...terms.slice(-1), { text: [en.replaceAll(' ', '')] }]
  // A lone syllable is a colour on a shelter's form, but in a search 주 is a week and 밤 a night.
  const whole = spellings.filter(spelling => spelling.length > 1 || spelling === '흰')
  const korean = spellings.filter(spelling => isHangul(spelling) && !spelling.endsWith('색'))
  const names = [en, ...whole, ...korean.map(spelling => `${spelling}색`)]
  const sense = { terms: isBroad ? terms : narrowed, dyes: names.filter(isHangul).map(runTogether) }
  // No coat is pink, so the word is more likely of something in the note.
  if (colours.length === 0) sense.terms = [{ text: [runTogether(en), ...whole] }]
  return names.map((name): Word => [name, sense])
})
