import { expect, test } from 'vitest'
import { colourInEnglish, readColours } from '..'

test.each([
  ['cat', '레몬색&흰색', 'white ginger'],
  ['cat', '검은색흰색황토색조합', 'white black calico'],
  ['cat', '평행·전체·부분줄무늬', 'tabby'],
  ['cat', '흰색/검은색 얼룩무늬', 'white black spotted'],
  ['cat', '치즈테비', 'ginger tabby'],
  ['cat', '갈/검줄/흰', 'white brown black tabby'],
  ['cat', '검.노.흰', 'white ginger black calico'],
  ['dog', '검.노.흰', 'white ginger black'],
  ['cat', '카오스', 'tortoiseshell'],
  ['dog', '검은색', 'black'],
  ['dog', '은색'.normalize('NFD'), 'grey'],
  ['dog', '황갈색', 'ginger brown'],
  ['dog', '검정&황갈색', 'brown black'],
  ['dog', '몸은 흰색이고 입 주변은 갈색', 'white brown'],
  ['dog', '호반색(호랑이무늬)', 'tabby'],
  ['cat', 'Blue', 'grey'],
  ['other', '파/빨/노', 'ginger'],
  ['dog', '확인 불가', ''],
])('a %s in %s is %j', (kind, colour, swatches) => {
  expect(readColours(colour, kind).join(' ')).toBe(swatches)
})

test('a coat of two words is one coat in English', () => {
  expect(colourInEnglish('치즈테비')).toBe('Ginger tabby')
  expect(colourInEnglish('고등어 테비')).toBe('Mackerel tabby')
})
