import leven from 'leven'
import { isHangul, keysOf } from './hangul'
import type { Entry, Lexicon } from './lexicon'
import { memoise } from '../../rules/memoise'

/** Korean spells a foreign name with either letter of these pairs. */
const ALIKE = new Map(
  'ㅐㅔ ㅒㅔ ㅖㅔ ㅑㅏ ㅕㅓ ㅛㅗ ㅠㅜ ㄲㅋ ㄸㅌ ㅃㅍ ㅆㅅ ㅉㅊ'
    .split(' ')
    .map(pair => [pair.charAt(0), pair.charAt(1)])
)

const soundOf = (keys: string) =>
  keys.replace(/[ㄲㄸㅃㅆㅉㅐㅑㅒㅕㅖㅛㅠ]/g, key => ALIKE.get(key) ?? key)

const shelves = new WeakMap<Lexicon, (sound: string) => Entry[]>()

/** The known words whose first key sounds like this word's. */
export function startingLike(word: string, lexicon: Lexicon) {
  const shelfOf =
    shelves.get(lexicon) ??
    memoise(sound => [...lexicon.values()].filter(it => soundOf(it.keys.charAt(0)) === sound))
  shelves.set(lexicon, shelfOf)
  return shelfOf(soundOf(keysOf(word).charAt(0)))
}

const sorted = (word: string) => word.split('').sort().join('')

function slipsBetween(typed: string, known: string) {
  const edits = leven(typed, known)
  // Two letters swapped are one slip.
  return edits === 2 && sorted(typed) === sorted(known) ? 1 : edits
}

/** The nearest known word that is a slip away, or two if the word is long. The first wins a tie. */
export function nearestTo(word: string, lexicon: Lexicon) {
  const typed = soundOf(keysOf(word))
  if (typed.length < (isHangul(word) ? 5 : 4) || /[\dㄱ-ㅎ]/.test(word)) return undefined
  let allowed = typed.length < (isHangul(word) ? 10 : 8) ? 1 : 2
  let nearest: Entry | undefined
  // People seldom get the first letter wrong, and trusting it spares most comparisons.
  for (const candidate of startingLike(word, lexicon)) {
    if (Math.abs(candidate.keys.length - typed.length) > allowed) continue
    const slips = slipsBetween(typed, soundOf(candidate.keys))
    if (slips <= allowed) [nearest, allowed] = [candidate, slips - 1]
  }
  return nearest
}
