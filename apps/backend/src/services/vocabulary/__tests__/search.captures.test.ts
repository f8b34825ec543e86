import { afterAll, beforeAll, expect, test } from 'vitest'
import { ask, keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

let server
let all

beforeAll(async () => {
  server = await startTestServer({ standIn: { captures: process.env.CAPTURES_DIR } })
  all = await walkAnimals(server, { stage: 'any' })
})
afterAll(() => server.close())

const found = async q => keysOf(await walkAnimals(server, { q, stage: 'any' }))
const breed = name => animal => animal.breed === name
const from = offices => animal => new RegExp(`^(${offices})`).test(animal.noticeNo)
const isCat = ({ kind }) => kind === 'cat'
const isDog = ({ kind }) => kind === 'dog'

test.each([
  ['래브라도 리트리버', breed('라브라도 리트리버')],
  ['코리안 숏헤어', a => a.breedEn === 'Korean Shorthair'],
  ['시바이누', breed('시바')],
  ['말티스', breed('말티즈')],
  ['maltise', breed('말티즈')],
  ['검은고양이', a => isCat(a) && a.colours.includes('black')],
  ['갈색푸들', a => a.breed.includes('푸들') && a.colours.includes('brown')],
  ['황구', a => isDog(a) && a.colours.includes('ginger')],
  ['소형견', a => isDog(a) && a.weightKg !== null && a.weightKg < 10],
  ['화성시 평택시', from('경기-화성|경기-평택')],
  ['서울 경기', from('서울|경기')],
  ['광주', from('광주|경기-광주')],
  ['black/white', a => a.colours.includes('black') && a.colours.includes('white')],
  ['은색', a => /(?<![검옅])은색|실버/.test(a.colour)],
  ['대구 서구', from('대구-서구')],
  ['양주', from('경기-양주')],
  ['jindo', breed('진도견')],
  ['gentle', a => a.tags.includes('gentle')],
  ['입질 없는 푸들', a => a.breed.includes('푸들') && !a.tags.includes('mayBite')],
  ['3kg 이하 강아지', a => isDog(a) && a.weightKg !== null && a.weightKg <= 3],
  ['under 3 kg', a => a.weightKg !== null && a.weightKg < 3],
  ['over 20kg', a => a.weightKg >= 20],
  ['born 2020', a => a.birthYear === 2020],
  ['cataracts', a => (a.specialMarks + a.healthNotes).includes('백내장')],
  ['골절', a => (a.specialMarks + a.healthNotes).includes('골절')],
])('%s finds just the animals meant', async (q, fits) => {
  const expected = keysOf(all.filter(fits))
  expect(expected.length).toBeGreaterThan(0)
  expect(await found(q)).toEqual(expected)
})

test.each([
  ['ginger', /레몬|치즈/],
  ['calico', /황토색조합|삼색/],
  ['tabby', /줄무늬|고등|[태테]비/],
])('%s misses no cat of that coat', async (q, coat) => {
  const cats = keysOf(all.filter(animal => isCat(animal) && coat.test(animal.colour)))
  expect(cats.length).toBeGreaterThan(68)
  expect(await found(q)).toEqual(expect.arrayContaining(cats))
})

test('an age finds the animals that may be so old, and none that its note rules out', async () => {
  const listed = await walkAnimals(server, { q: '4-6 months', stage: 'any' })
  expect(keysOf(listed)).toEqual(expect.arrayContaining(keysOf(all.filter(a => a.ageMonths === 5))))
  expect(listed.filter(a => a.ageMonths === 0 || a.ageMonths > 6)).toEqual([])
  expect(await found('8살 이상')).toEqual(await found('senior'))
})

const totalOf = async q => (await listAnimals(server, { q, limit: 1 })).total

test.each([
  ['새끼 고양이', 'kitten'],
  ['순한 흰색 소형견', 'gentle small white dogs'],
  ['부산 삼색이', 'calico in Busan'],
])('%s is %s', async (korean, english) => {
  expect(await totalOf(korean)).toBeGreaterThan(0)
  expect(await totalOf(korean)).toBe(await totalOf(english))
})

test('a district with no animals is not taken for one whose name holds its own', async () => {
  expect(await totalOf('부산 강서구')).toBeGreaterThan(0)
  expect(await found('부산 서구')).toEqual([])
})

test('the page says what a slip was taken for', async () => {
  const { reading } = await listAnimals(server, { q: 'maltise' })
  expect(reading.corrections).toEqual([{ typed: 'maltise', meant: 'Maltese' }])
})

test('a half-typed word lists and suggests what it is becoming', async () => {
  expect(await found('말ㅌ')).toEqual(expect.arrayContaining(await found('말티즈')))
  const { items } = await ask(server, '/suggestions', { q: '말ㅌ' })
  expect(items[0]).toMatchObject({ value: 'maltese', count: await totalOf('말티즈'), rest: '' })
})

test("each office's notice numbers are found with en dashes", async () => {
  const samples = new Map(all.map(animal => [animal.noticeNo.split('-20')[0], animal.noticeNo]))
  for (const noticeNo of samples.values()) {
    expect(await found(noticeNo.replaceAll('-', '–'))).toEqual([noticeNo])
  }
})

test.each([
  ['경남-창원1', 'Gyeongnam-Changwon1'],
  ['전남-순천', 'jeonnam-suncheon'],
  ['대구-서구', 'Daegu-Seo-gu'],
  ['제주-제주', 'JEJU-JEJU'],
])('a notice number of %s is found as %s', async (office, romanised) => {
  const { noticeNo } = all.find(from(office))
  expect(await found(noticeNo.replace(office, romanised))).toEqual([noticeNo])
})

test("each shelter's name finds its animals", async () => {
  for (const q of new Set(all.map(({ shelter }) => shelter.name))) {
    const animals = all.filter(({ shelter }) => shelter.name === q)
    const { total } = await listAnimals(server, { q, stage: 'any', limit: 1 })
    expect.soft(total, q).toBeGreaterThanOrEqual(animals.length)
  }
})
