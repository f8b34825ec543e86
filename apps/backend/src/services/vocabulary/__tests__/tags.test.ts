import { tags } from '@adoption/shared'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readTags } from '..'

const NOTES = [
  ['아주 온순한 편', 'gentle'],
  ['사람을 무척 좋아해요', 'friendly'],
  ['장난기 가득', 'playful'],
  ['낯을 많이 가림', 'shy'],
  ['만지면 입질', 'mayBite'],
  ['기운이 전혀 없음', 'needsCare'],
  ['파보 양성', 'needsCare'],
  ['보라색 가슴줄', 'collar'],
  ['내장칩 O', 'microchip'],
  ['겁많고착하며잘따르고목줄착용칩없음', 'gentle friendly shy collar'],
  ['경게심 있고 입찔함', 'shy mayBite'],
  ['경계심 없이 잘 따름', 'friendly'],
  ['겁은 많으나 공격적이지는 않음', 'shy'],
  ['분홍 목줄, 칩 없음', 'collar'],
  ['입질 없음', ''],
  ['입질이나 공격성은 전혀 없음', ''],
  ['입질,공격성 없음', ''],
  ['하악질 안함', ''],
  ['목줄/칩 X', ''],
  ['내장칩(무)', ''],
  ['하네스 미착용', ''],
  ['사람을 잘 안 따름', ''],
  ['활발하지 않음', ''],
  ['외상은 보이지 않음', ''],
  ['피부상태 양호', ''],
  ['심장사상충, 파보 음성', ''],
  ['어미는 교통사고로 죽음', ''],
  ['어제 도착한 귀염둥이, 즐겁게 지냄', ''],
]

test.each(NOTES)('%s is %j', (note, expected) => {
  expect(readTags(note).join(' ')).toBe(expected)
})

test('sentences keep their tags in any company and order', () => {
  const check = (notes, inFields) => {
    const sentences = notes.map(([note]) => note)
    const expected = tags.filter(tag => notes.some(([, named]) => named.includes(tag)))
    expect(readTags(...(inFields ? sentences : [sentences.join('. ')]))).toEqual(expected)
  }
  fc.assert(fc.property(fc.shuffledSubarray(NOTES, { maxLength: 4 }), fc.boolean(), check), {
    seed: 1,
  })
})
