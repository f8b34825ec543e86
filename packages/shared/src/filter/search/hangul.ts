import {
  disassemble,
  disassembleCompleteCharacter,
  canBeChoseong,
  combineCharacter,
  removeLastCharacter,
} from 'es-hangul'
import { memoise } from '../../rules/memoise'

export const isHangul = (word: string) => /[가-힣ㄱ-ㅎ]/.test(word)

const keysOfSyllable = memoise(disassemble)

/** The keys that type a word. 맕, on the way to 말티즈, is ㅁㅏㄹㅌ. */
export const keysOf = (word: string) => word.replace(/[가-힣]/g, keysOfSyllable)

/** The syllables that begin with the same keys. Unicode lists them side by side. */
function syllablesFrom(begun: string) {
  const first = canBeChoseong(begun) ? combineCharacter(begun, 'ㅏ') : begun
  let last = first.charCodeAt(0)
  while (keysOf(String.fromCharCode(last + 1)).startsWith(keysOf(begun))) last++
  return `[${first}-${String.fromCharCode(last)}]`
}

/** Patterns for what a character can still become. The ㅅ of 하넷 may yet move on, to make 하네스. */
export function continuationsOf(character: string) {
  const final = disassembleCompleteCharacter(character)?.jongseong.slice(-1)
  const movedOn = final ? [removeLastCharacter(character) + syllablesFrom(final)] : []
  return [syllablesFrom(character), ...movedOn]
}
