import type { Region } from '../../api/regions'
import { runTogether } from '../../vocabulary/glossary'
import { keysOf } from './hangul'
import type { Term } from './reading'

export interface Sense {
  /** All must hold. A word such as "the" has none. */
  terms: Term[]
  /** The regions of this name. Neighbouring words choose among them. */
  places?: Region[]
  /** How a note would write this colour, were it a collar's. */
  dyes?: string[]
  role?: 'worn' | 'or' | 'deniesNext' | 'deniesLast'
}

export type Word = readonly [name: string, sense: Sense]

interface Entry extends Sense {
  name: string
  spelling: string
  keys: string
}

export type Lexicon = ReadonlyMap<string, Entry>

/** The first sense of a spelling stands, though it may name a place too, as Jindo does. */
export function lexiconOf(words: Word[]): Lexicon {
  const entries = new Map<string, Entry>()
  for (const [name, sense] of words) {
    const spelling = runTogether(name)
    const entry = entries.get(spelling)
    if (!entry) entries.set(spelling, { ...sense, name, spelling, keys: keysOf(spelling) })
    else if (sense.places) entry.places = [...new Set([...(entry.places ?? []), ...sense.places])]
  }
  return entries
}

const ENDINGS = [
  ...'에서 이랑 에 의 은 는 이 가 을 를 과 와 랑 만 도 들'
    .split(' ')
    .map(particle => [particle, '']),
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
]

/** A word as it stands, or without its particle or plural ending. */
export function lookUp(lexicon: Lexicon, word: string) {
  const stems = ENDINGS.flatMap(([ending = '', stem = '']) =>
    word.endsWith(ending) ? word.slice(0, -ending.length) + stem : []
  )
  return [word, ...stems].map(spelling => lexicon.get(spelling)).find(Boolean)
}

export interface Piece extends Sense {
  typed: string
  /** What a slip was taken for. */
  meant?: string
  /** Not a word of the lexicon, so its terms are a guess or plain text. */
  isUnknown?: boolean
}

/** For each length, the fewest known words that spell so much of `word`, if any do. */
export function splitsOf(lexicon: Lexicon, word: string) {
  const splits: (Piece[] | undefined)[] = [[]]
  for (let start = 0; start < word.length; start++) {
    const head = splits[start]
    for (let end = start + 1; head && end <= word.length; end++) {
      const typed = word.slice(start, end)
      const entry = end === word.length ? lookUp(lexicon, typed) : lexicon.get(typed)
      // The "an" of a mistyped "goldan" is no word.
      if (typed !== word && /^[a-z]{1,2}$/.test(typed)) continue
      if (entry && head.length < (splits[end]?.length ?? Infinity)) {
        splits[end] = [...head, { ...entry, typed }]
      }
    }
  }
  return splits
}
