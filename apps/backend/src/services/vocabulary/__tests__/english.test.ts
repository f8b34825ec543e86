import { expect, test } from 'vitest'
import { breedInEnglish } from '../breeds'
import { colourInEnglish } from '../colours'

test.each([
  ['골든 리트리버', 'Golden Retriever'],
  ['믹스견', 'Mixed-breed dog'],
  ['도사 믹스견', 'Tosa mix'],
  ['세인트버나트믹스인듯', 'Saint Bernard mix (probably)'],
  ['처음 보는 품종', null],
  ['', null],
])('the breed %s is %s', (korean, english) => {
  expect(breedInEnglish(korean)).toBe(english)
})

test.each([
  ['갈색&흰색', 'Brown and white'],
  ['흰갈검', 'White, brown and black'],
  ['검은색흰색황토색조합', 'Black, white and ochre'],
  ['은색/검정색 줄무늬', 'Silver and black, striped'],
  ['흰색&검은반점', 'White and black, spotted'],
  ['고등어태비', 'Mackerel tabby'],
  ['흰색인데 귀만 갈색', null],
  ['', null],
])('the colour %s is %s', (korean, english) => {
  expect(colourInEnglish(korean)).toBe(english)
})
