import { literalPattern } from '@adoption/shared/filter'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Rows } from '../listing/rows'
import { createTextIndex } from '../listing/text-index'

function sifted(texts, pattern) {
  const index = createTextIndex()
  texts.forEach((text, row) => index.set(row, text))
  const rows = index.sift(new Rows(texts.keys()), pattern)
  return texts.filter((_, row) => rows.has(row))
}

test('the sieve keeps every text that a pattern matches', () => {
  const letter = fc.constantFrom(...'야여윔위a2-[]\\')
  const part = fc.oneof(letter.map(literalPattern), fc.constantFrom('[야여]', '[윔위]', '[아-잏]'))
  const texts = fc.array(fc.string({ unit: letter }), { minLength: 30 })
  const keepsAll = (all, pattern) => {
    const matching = some => some.filter(text => new RegExp(pattern).test(text))
    expect(matching(sifted(all, pattern))).toEqual(matching(all))
  }
  fc.assert(fc.property(texts, fc.string({ unit: part, maxLength: 3 }), keepsAll), { seed: 1 })
})

test('it rules texts out by a class of letters too', () => {
  expect(sifted(['야윔', '순함', '여위었음', '야생'], '[야여][윔위]')).toEqual(['야윔', '여위었음'])
})
