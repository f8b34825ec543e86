import { foldText } from '../../rules/text'

const CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'
const FIRST_JOINING_CONSONANT = 0x1100

const NOTICE_NUMBER = /[가-힣]+-[가-힣]+\d?-\d[\d-]*/
/** The office of a romanised notice number, as in `changwon1-2025-00333`. */
const NUMBERED_OFFICE = /[a-z]+(?=\d-)/
const WORD = /(?:\d[-.~](?=\d)|[\p{L}\d%])+/u
const TOKEN = new RegExp([NOTICE_NUMBER, NUMBERED_OFFICE, WORD].map(r => r.source).join('|'), 'gu')

/** The words of a search, as if typed cleanly. */
export const tokensOf = (text: string): string[] =>
  foldText(text)
    // Folding turns a lone consonant into its joining form. A lone vowel is a syllable begun.
    .replace(/[\u1100-\u1112]/g, jamo =>
      CONSONANTS.charAt(jamo.charCodeAt(0) - FIRST_JOINING_CONSONANT)
    )
    .replace(/[\u1113-\u11ff\u00ad\u200b-\u200f\u2060'’]/g, '')
    .replace(/ ?[-\u2010-\u2015\u2212] ?/g, '-')
    .match(TOKEN) ?? []
