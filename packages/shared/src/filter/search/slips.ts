import leven from 'leven'
import { isHangul, keysOf } from './hangul'

/** Korean spells a foreign name with either letter of these pairs. */
const ALIKE = new Map(
  'ㅐㅔ ㅒㅔ ㅖㅔ ㅑㅏ ㅕㅓ ㅛㅗ ㅠㅜ ㄲㅋ ㄸㅌ ㅃㅍ ㅆㅅ ㅉㅊ'
    .split(' ')
    .map(pair => [pair.charAt(0), pair.charAt(1)])
)

const soundOf = (keys: string) =>
  keys.replace(/[ㄲㄸㅃㅆㅉㅐㅑㅒㅕㅖㅛㅠ]/g, key => ALIKE.get(key) ?? key)

const sorted = (word: string) => word.split('').sort().join('')

function slipsBetween(typed: string, known: string) {
  const edits = leven(typed, known)
  // Two letters swapped are one slip.
  return edits === 2 && sorted(typed) === sorted(known) ? 1 : edits
}

/** The nearest of these words that is a slip away, or two if the word is long. The first wins a tie. */
export function nearestTo<Known extends { keys: string }>(word: string, known: Iterable<Known>) {
  const typed = soundOf(keysOf(word))
  if (typed.length < (isHangul(word) ? 5 : 4) || /[\dㄱ-ㅎ]/.test(word)) return undefined
  let allowed = typed.length < (isHangul(word) ? 10 : 8) ? 1 : 2
  let nearest: Known | undefined
  for (const candidate of known) {
    if (Math.abs(candidate.keys.length - typed.length) > allowed) continue
    // People seldom get the first letter wrong, and trusting it spares most comparisons.
    const first = candidate.keys.charAt(0)
    if ((ALIKE.get(first) ?? first) !== typed[0]) continue
    const slips = slipsBetween(typed, soundOf(candidate.keys))
    if (slips <= allowed) [nearest, allowed] = [candidate, slips - 1]
  }
  return nearest
}
