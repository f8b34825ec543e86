import { animalSchema, shelterSchema } from '@adoption/shared'
import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { parseAnimal } from '../animal-record'
import { phoneOf } from '../fields'
import { parseAge, parseWeight } from '../measures'
import { parseShelter } from '../shelter-record'

const PHOTOS = 'openapi.animal.go.kr/files'
const ROW = {
  desertionNo: '448567202500874',
  noticeNo: '경남-창원1-2025-00333',
  happenDt: '20250526',
  happenPlace: '의창구 북면',
  upKindCd: '417000',
  kindFullNm: '[개] 믹스견',
  kindNm: '믹스견',
  colorCd: '갈색&흰색',
  age: '2022(년생)',
  weight: '4.3(Kg)',
  noticeSdt: '20250526',
  noticeEdt: '20250605',
  processState: '보호중',
  sexCd: 'M',
  neuterYn: 'N',
  specialMark: '순함',
  vaccinationChk: '광견병,종합백신',
  adptnTxt: '전화 후 방문',
  updTm: '2025-05-26 16:34:28.0',
  popfile1: `http://${PHOTOS}/1.jpg`,
  careRegNo: '348527200900001',
  careNm: '창원동물보호센터',
  careTel: '055-225-5701',
  careAddr: '경상남도 창원시 성산구',
  orgNm: '경상남도 창원시 의창성산구',
}
const SHELTER = {
  careRegNo: '348527200900001',
  careNm: '창원동물보호센터',
  careAddr: '경상남도 창원시 성산구',
  careTel: '***********',
  lat: 35.2,
  lng: 128.6,
  closeDay: '일요일+공휴일',
  weekOprStime: '9:00',
  weekOprEtime: '24:00',
  weekCellStime: '14:00',
  weekCellEtime: '16:00',
  weekendOprStime: '00:00',
  weekendOprEtime: '00:00',
}

describe('an animal', () => {
  test.each(['2025-05-26 16:34:28.0', '2025-05-26T16:34:28', '20250526'])(
    'last edited at %s has that day',
    updTm => expect(parseAnimal({ ...ROW, updTm }).editedOn).toBe('2025-05-26')
  )

  test.each([
    ['보호중', 'protecting', null],
    ['공고중', 'protecting', null],
    ['종료(입양)', 'adopted', null],
    ['종료 (반환)', 'returned', null],
    ['종료(자연사)', 'deceased', null],
    ['종료(안락사)', 'euthanised', null],
    ['종료(기증)', 'other', 'transferred'],
    ['종료(방사)', 'other', 'released'],
    ['종료(미포획)', 'other', null],
  ])('in the state %s is %s', (processState, status, otherOutcome) => {
    expect(parseAnimal({ ...ROW, processState })).toMatchObject({ status, otherOutcome })
  })

  test.each([
    [{ desertionNo: undefined }, 'no usable id'],
    [{ happenDt: '20250231', noticeSdt: '' }, 'no usable date'],
    [{ processState: '???' }, 'no known status'],
  ])('with %j is malformed', (fields, cause) => {
    expect(parseAnimal({ ...ROW, ...fields })).toMatchObject({
      malformed: expect.stringContaining(cause),
    })
  })

  test('reads the same when padded, decomposed or typed as numbers', () => {
    const untidy = Object.entries(ROW).map(([name, text]) => [
      name,
      ` ${text.normalize('NFD')}\t\r\n`,
    ])
    expect(parseAnimal(Object.fromEntries(untidy))).toEqual(parseAnimal(ROW))
    expect(parseAnimal({ ...ROW, happenDt: 20250526, upKindCd: 417000 })).toEqual(parseAnimal(ROW))
  })

  test('keeps what follows a skipped photo number, over https', () => {
    const row = { ...ROW, popfile2: ROW.popfile1, popfile7: `http://${PHOTOS}/7[1].jpg` }
    expect(parseAnimal(row).photoSources).toEqual([
      `https://${PHOTOS}/1.jpg`,
      `https://${PHOTOS}/7[1].jpg`,
    ])
  })

  test('of another species is named by its full name', () => {
    const row = { upKindCd: '429900', kindNm: '기타축종', kindFullNm: '[기타축종] 토끼' }
    expect(
      parseAnimal({ ...ROW, ...row, colorCd: '기타(갈/흰)', sexCd: 'Q', specialMark: '.' })
    ).toMatchObject({ kind: 'other', breed: '토끼', colour: '갈/흰', sex: 'U', specialMarks: '' })
  })

  test('leaves the private fields behind', () => {
    const row = { ...ROW, careOwnerNm: '홍길동', rfidCd: '410100012345678', endReason: '사고' }
    expect(parseAnimal(row)).toEqual({ ...parseAnimal(ROW), hasMicrochip: true })
  })

  test("keeps the lines and the dates of its shelter's adoption steps", () => {
    const steps = { adptnTxt: ' 1. 전화\r\n\r\n2. 방문\t', adptnSDate: '20260101', adptnTitle: '.' }
    expect(parseAnimal({ ...ROW, ...steps }).adoptionSteps).toEqual({
      title: '',
      text: '1. 전화\n2. 방문',
      conditions: '',
      from: '2026-01-01',
      to: null,
    })
    expect(parseAnimal({ ...ROW, adptnTitle: '입양 안내', adptnTxt: '-' }).adoptionSteps).toBeNull()
  })
})

test.each([
  ['4.3(Kg)', 4.3],
  ['1,5(Kg)', 1.5],
  ['.5(Kg)', 0.5],
  ['330g(Kg)', 0.33],
  ['３ kg(Kg)', 3],
  ['0..1(Kg)', null],
  ['.3.7(Kg)', null],
  ['5 4(Kg)', null],
  ['5\u30004(Kg)', null],
  ['5. 4 (Kg)', 5.4],
  ['5-4(Kg)', null],
  ['1~120(Kg)', null],
  ['1,500(Kg)', null],
  ['2500(Kg)', null],
  ['0(Kg)', null],
  ['', null],
])('the weight %s is %s', (text, kg) => {
  expect(parseWeight(text, 'dog')).toEqual({ weightKg: kg, weightRange: null })
})

test.each([
  ['1~1.2(Kg)', 1, 1.2, 1.1],
  ['2 - 2,5(Kg)', 2, 2.5, 2.25],
  ['300～400g(Kg)', 0.3, 0.4, 0.35],
  ['800g~1kg(Kg)', 0.8, 1, 0.9],
])('the weight %s is a range from %s to %s', (text, min, max, weightKg) => {
  expect(parseWeight(text, 'dog')).toEqual({ weightKg, weightRange: { min, max } })
})

test('a weight that fits a dog is unknown for a cat', () => {
  expect(['dog', 'cat'].map(kind => parseWeight('40(Kg)', kind).weightKg)).toEqual([40, null])
})

test.each([
  ['2022(년생)', 2022, false],
  ['2025(60일미만)(년생)', 2025, true],
  ['2024(60일미만)(년생)', 2024, true],
  ['2015(60일미만)(년생)', null, false],
  ['2052(년생)', null, false],
  ['1900(년생)', null, false],
  ['3(년생)', null, false],
])('the age %s gives the year %s', (text, birthYear, under60Days) => {
  expect(parseAge(text, '2025-01-26')).toEqual({ birthYear, under60Days })
})

test.each([
  ['02-1234-5678', '02-1234-5678'],
  ['0552255701', '055-225-5701'],
  ['031) 123 4567~8', '031-123-4567'],
  ['0507-1234-5678', '0507-1234-5678'],
  ['1577-0954', '1577-0954'],
  ['010-1234-****', null],
  ['010-1588-1234****', null],
  ['***********', null],
  ['000-0000-0000', null],
])('the number %s is dialled as %s', (text, phone) => {
  expect(phoneOf(text)).toBe(phone)
})

test('a shelter keeps only hours and days that mean something', () => {
  expect(parseShelter(SHELTER).listing).toMatchObject({
    phone: null,
    weekdayHours: { opens: '09:00', closes: '24:00' },
    weekendHours: null,
    weekdayAdoptionHours: { opens: '14:00', closes: '16:00' },
    weekendAdoptionHours: null,
    closedOn: ['sun', 'holidays'],
  })
  expect(parseShelter({ ...SHELTER, closeDay: '0', lat: 0 }).listing).toMatchObject({
    closedOn: [],
    lat: null,
  })
})

test.each([
  ['일요일', { opens: '10:00', closes: '14:00' }],
  ['토요일+일요일', null],
])('a shelter closed on %s has the weekend hours %j', (closeDay, hours) => {
  const row = { ...SHELTER, closeDay, weekendOprStime: '10:00', weekendOprEtime: '14:00' }
  expect(parseShelter(row).listing.weekendHours).toEqual(hours)
})

describe('any row at all', () => {
  const junk = fc.oneof(
    fc.anything(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      ...Object.values(ROW),
      '\0',
      '\ud800',
      '9'.repeat(1e5),
      '('.repeat(1e5),
      '1e999'
    )
  )
  const spoiled = row =>
    fc.oneof(
      fc.anything(),
      fc.dictionary(fc.constantFrom(...Object.keys(row)), junk).map(over => ({ ...row, ...over }))
    )
  const options = { seed: 1, numRuns: 2000 }
  const UNSTORABLE = /\\u0000|\\ud[89a-f]/

  test('gives a valid animal or a cause', () => {
    const schema = animalSchema.partial()
    fc.assert(
      fc.property(spoiled(ROW), row => {
        const result = parseAnimal(row)
        expect(schema.safeParse(result).error).toBeUndefined()
        expect(result.malformed ?? result.providerId).toMatch(/\S/)
        expect(JSON.stringify(result).replaceAll('\\\\', '')).not.toMatch(UNSTORABLE)
      }),
      options
    )
  })

  test('gives a valid shelter or none', () => {
    fc.assert(
      fc.property(spoiled(SHELTER), row => {
        const shelter = parseShelter(row) ?? parseShelter(SHELTER)
        const whole = { id: shelter.id, regionCode: null, ...shelter.listing }
        expect(shelterSchema.safeParse(whole).error).toBeUndefined()
        expect(JSON.stringify(whole).replaceAll('\\\\', '')).not.toMatch(UNSTORABLE)
      }),
      options
    )
  })
})
