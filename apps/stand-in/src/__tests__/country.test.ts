import { expect, it } from 'vitest'
import { isUprightPhoto } from '../country/photo-names'
import { start } from './support'

const withoutOrigin = ({ animals, url }) => JSON.stringify(animals()).replaceAll(url, '')

it('invents the same country from the same seed', async () => {
  const [first, again, other] = await Promise.all(
    [7, 7, 8].map(async seed => withoutOrigin(await start({ animals: 50, seed })))
  )
  expect(again).toBe(first)
  expect(other).not.toBe(first)
})

it('keeps the span of days and the share in care that it is given, with unique numbers', async () => {
  const animals = (await start({ animals: 2000, days: 180, inCareShare: 0.5 })).animals()
  expect(animals.filter(row => row.processState === '보호중')).toHaveLength(1000)
  expect([animals[0].happenDt, animals.at(-1).happenDt]).toEqual(['20261020', '20260424'])
  expect(new Set(animals.map(row => row.noticeNo)).size).toBe(2000)
  expect(new Set(animals.map(row => row.desertionNo)).size).toBe(2000)
})

it('has the quirks of real records', async () => {
  const animals = (await start({ animals: 3000 })).animals()
  const quirks = {
    zeroLengthNotice: row => row.noticeSdt === row.noticeEdt,
    noticeBeforeIntake: row => row.noticeSdt < row.happenDt,
    lateNotice: row => row.noticeSdt > row.happenDt,
    adoptionSteps: row => row.adptnTxt,
    noNoticeEnd: row => !row.noticeEdt,
    mistypedWeight: row => row.weight === '1,5(Kg)',
    skippedSlot: row => row.popfile7 && !row.popfile6,
    bracketedName: row => row.popfile1?.includes('[1]'),
    noPhoto: row => !row.popfile1,
    eightPhotos: row => row.popfile8,
    bareJeju: row => row.orgNm === '제주특별자치도',
    bareSejong: row => row.orgNm === '세종특별자치시',
    changwonWard: row => row.orgNm.startsWith('경상남도 창원시 '),
    microchip: row => row.rfidCd,
    causeOfDeath: row => row.endReason,
  }
  expect(Object.keys(quirks).filter(name => !animals.some(quirks[name]))).toEqual([])
  expect(new Set(animals.map(row => row.processState)).size).toBe(7)
})

it('is about as varied as 2,000 real records', async () => {
  const animals = (await start({ animals: 2000, days: 7 })).animals()
  const distinct = field => new Set(animals.map(row => row[field])).size
  const share = holds => animals.filter(holds).length / animals.length
  expect(distinct('specialMark')).toBeGreaterThan(1300)
  expect(distinct('colorCd')).toBeGreaterThan(150)
  expect(distinct('kindFullNm')).toBeGreaterThan(45)
  expect(distinct('careRegNo')).toBeGreaterThan(distinct('careNm') + 20)
  expect(share(row => /[{|}]/.test(row.specialMark))).toBe(0)
  expect(share(row => row.noticeSdt === row.noticeEdt)).toBeCloseTo(0.07, 1)
  expect(share(row => isUprightPhoto(row.popfile1 ?? ''))).toBeCloseTo(0.33, 1)
  const finds = animals.map(row => row.careRegNo + row.happenDt + row.happenPlace.trim())
  const isAlone = find => finds.indexOf(find) === finds.lastIndexOf(find)
  expect(share((_, at) => !isAlone(finds[at]))).toBeCloseTo(0.48, 1)
})

it('lists flawed shelters, and no number that would ring', async () => {
  const { rows, body } = await start()
  const shelters = await rows('shelters')
  expect((await body('shelters')).totalCount).toBe(shelters.length * 2)
  expect(shelters).toContainEqual(expect.objectContaining({ lat: 0, lng: 0 }))
  expect(shelters).toContainEqual(expect.objectContaining({ careTel: '***********' }))
  for (const { careTel } of shelters) expect(careTel).toMatch(/^(\*+|0\d\d?-0\d\d-\d{4})$/)
})

it.each([
  ['서울특별시 강남구', '서울특별시 강남구'],
  ['강원도 고성군', '강원특별자치도 고성군'],
  ['광주광역시 광산구', '전남광주통합특별시 광산구'],
  ['제주특별자치도', '제주특별자치도 제주시'],
])('gives an animal inserted in %s a sound shelter in %s', async (region, address) => {
  const { rows, insertAnimal } = await start()
  const animal = insertAnimal({ region })
  expect(animal).toMatchObject({ orgNm: region, happenDt: '20261020', noticeEdt: '20261030' })
  const [shelter] = await rows('shelters', { care_reg_no: animal.careRegNo })
  expect(shelter.careAddr).toContain(address)
  expect(shelter.careTel).toBe(animal.careTel)
  expect(shelter.lat).toBeGreaterThan(33)
})

it('switches between the region lists before and after July 2026', async () => {
  const { rows, useRegions } = await start()
  const names = async (list, query) => (await rows(list, query)).map(row => row.orgdownNm)
  expect(await names('provinces')).toContain('전남광주통합특별시')
  expect(await names('districts', { upr_cd: '6280000' })).toContain('제물포구')
  expect(await names('districts', { upr_cd: '6480000' })).toContain(undefined)
  useRegions('2025')
  expect(await names('provinces')).toHaveLength(17)
  expect(await names('districts', { upr_cd: '6280000' })).toContain('동구')
})
