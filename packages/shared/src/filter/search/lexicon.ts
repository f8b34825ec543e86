import type { Region } from '../../api/regions'
import { runTogether } from '../../vocabulary/glossary'
import { readAmount } from './amounts'
import { keysOf } from './hangul'
import type { Term } from './reading'

export interface Sense {
  /** All must hold. A word such as "the" has none. */
  terms: Term[]
  /** What it rules out: a tuxedo cat has no third colour. */
  without?: Term
  /** The regions of this name. Neighbouring words choose among them. */
  places?: Region[]
  /** How a note would write this colour, were it a collar's. */
  dyes?: string[]
  role?: 'worn' | 'or' | 'deniesNext' | 'deniesLast'
}

export type Word = readonly [name: string, sense: Sense]

export interface Entry extends Sense {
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
  // An adjective before another, or as a note would end it: 작고, 하얗고, 조용함.
  ...'하고:한 하고:하는 함:한 고:은 고:는 얗고:얀 맣고:만 랗고:란 크고:큰 리고:린 적인:적'
    .split(' ')
    .map(pair => pair.split(':')),
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
]

function senseOf(lexicon: Lexicon, spelling: string): Sense | undefined {
  const amount = /\d/.test(spelling) ? readAmount(spelling) : undefined
  return lexicon.get(spelling) ?? (amount && { terms: [amount] })
}

/** A word as it stands, or without its particle or ending. */
export function lookUp(lexicon: Lexicon, word: string) {
  const stems = ENDINGS.flatMap(([ending = '', stem = '']) =>
    word.endsWith(ending) ? word.slice(0, -ending.length) + stem : []
  )
  return [word, ...stems].map(spelling => senseOf(lexicon, spelling)).find(Boolean)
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
      const entry = end === word.length ? lookUp(lexicon, typed) : senseOf(lexicon, typed)
      // The "an" of a mistyped "goldan" is no word.
      if (typed !== word && /^[a-z]{1,2}$/.test(typed)) continue
      if (entry && head.length < (splits[end]?.length ?? Infinity)) {
        splits[end] = [...head, { ...entry, typed }]
      }
    }
  }
  return splits
}
