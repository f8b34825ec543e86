import { assemble, disassemble } from 'es-hangul'
import { expect, test } from 'vitest'
import { suggest } from '..'
import { finds, read, regions } from './support'

/** What the box shows after each key. */
const keystrokesOf = text =>
  [...disassemble(text)].map((_, at, keys) => assemble(keys.slice(0, at + 1)))

test.each([
  ['말티즈', { breed: 'maltese' }],
  ['치와와', { breed: 'chihuahua' }],
  ['골든 리트리버', { breed: 'golden-retriever' }],
  ['갈색푸들', { breed: 'poodle', colour: 'brown' }],
  ['검은 고양이', { kind: 'cat', colour: 'black' }],
  ['새끼고양이', { kind: 'cat', age: 'young' }],
  ['서울 소형견', { kind: 'dog', size: 'small', region: 'Seoul' }],
  ['교통사고', { text: '교통사고' }],
  ['심장사상충', { text: '심장사상충' }],
  ['버스정류장', { text: '버스정류장' }],
])('every keystroke of %s finds the animal, with no correction', (text, animal) => {
  const strays = keystrokesOf(text).filter(
    typed => !finds(typed, animal) || read(typed, animal.text).corrections.length > 0
  )
  expect(strays).toEqual([])
})

const shelters = [{ id: 'hope', name: '희망 동물보호센터' }]

test.each([
  ['포ㅁ', 'breed', 'pomeranian', ''],
  ['ㅁㅌㅈ', 'breed', 'maltese', ''],
  ['golden re', 'breed', 'golden-retriever', ''],
  ['beagel', 'breed', 'beagle', ''],
  ['갈색푸', 'breed', 'poodle', '갈색'],
  ['small whi', 'colour', 'white', 'small'],
  ['치즈', 'colour', 'ginger', ''],
  ['gent', 'tag', 'gentle', ''],
  ['강아지 충북', 'region', 'Chungcheongbuk-do', '강아지'],
  ['보호센', 'shelter', 'hope', ''],
])('%s first suggests the %s %s', (text, facet, value, rest) => {
  expect(suggest(text, { regions, shelters })[0]).toEqual({ facet, value, rest })
})

test.each(['gu', 'si', 'do'])('%s does not suggest every place that ends so', text => {
  const places = suggest(text, { regions, shelters }).filter(({ facet }) => facet === 'region')
  expect(places.filter(({ value }) => !value.toLowerCase().startsWith(text))).toEqual([])
})

test.each(['', ' ?', 'zzzz', 'no coll'])('%j suggests nothing', text => {
  expect(suggest(text, { regions, shelters })).toEqual([])
})
