import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { nicknameKeyOf, nicknameSchema } from '../account'

const accepts = text => nicknameSchema.safeParse(text).success
const character = fc.constantFrom('a', 'Z', '7', 'é', 'ß', '가', '뷁', '🐶', '👩‍👩‍👧‍👦', '👍🏽', '🇰🇷')
const form = fc.constantFrom('NFC', 'NFD')
const seeded = { seed: 5 }

describe('nicknames', () => {
  it('are 2 to 12 characters as a reader counts them', () => {
    fc.assert(
      fc.property(fc.array(character, { maxLength: 15, size: 'max' }), form, (characters, form) => {
        const text = ` ${characters.join('').normalize(form)} `
        expect(accepts(text)).toBe(characters.length >= 2 && characters.length <= 12)
      }),
      seeded
    )
  })

  it('have one key in any case and form', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), form, (text, form) => {
        const spellings = [text.toUpperCase(), text.toLowerCase(), text.normalize(form)]
        for (const other of spellings) expect(nicknameKeyOf(other)).toBe(nicknameKeyOf(text))
      }),
      seeded
    )
  })

  it('keep different names apart', () => {
    expect(new Set(['보리', '보라', 'bori', 'böri', 'bo ri'].map(nicknameKeyOf)).size).toBe(5)
  })

  it.each([
    '\u3164\u3164',
    '\u2800\u2800',
    '\u200b\u200b',
    'a\u200b',
    'a\u0007b',
    'ab\u202e',
    'a\0b',
    'a\ud800',
  ])('cannot be invisible or hold controls: %j', text => expect(accepts(text)).toBe(false))

  it.each(['👩‍👩‍👧‍👦', '👩‍👩‍👧'])('cannot be the one emoji %s', text => expect(accepts(text)).toBe(false))
})
