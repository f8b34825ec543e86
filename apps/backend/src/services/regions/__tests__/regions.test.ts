import { createAtlas, distanceKm } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { keysOf, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'
import { createGazetteer } from '../gazetteer'

let server

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: 0, regions: '2025' } })
})
afterAll(() => server.close())

const regionList = async () => (await server.call('GET', '/regions')).body
const insertIn = orgNm => server.standIn.insertAnimal({ fields: { orgNm } }).noticeNo
const foundUnder = async region => keysOf(await walkAnimals(server, { region })).sort()

const namesOf = regions => regions.map(({ name }) => name).sort()

async function expectWholeMap() {
  const list = await regionList()
  const atlas = createAtlas(list)
  expect([...list.items, ...list.former].filter(({ centre }) => !centre)).toEqual([])
  const districts = list.items.filter(({ level }) => level === 'district')
  expect(namesOf(districts.filter(({ neighbours }) => neighbours.length === 0))).toEqual(['울릉군'])
  for (const { code, centre } of districts) {
    expect(atlas.nearestDistrict(centre).code).toBe(code)
    for (const other of atlas.neighboursOf(code)) expect(other.neighbours).toContain(code)
  }
}

test('every region of 2025 has a centre and its neighbours', expectWholeMap)

test('a saved code covers its successors after a reorganisation', async () => {
  const gwangsan = [insertIn('광주광역시 광산구')]
  const junggu = insertIn('인천광역시 중구')
  await server.sync()
  expect(await foundUnder('3630000')).toEqual(gwangsan)

  server.standIn.useRegions('2026')
  gwangsan.push(insertIn('전남광주통합특별시 광산구'))
  const yeongjong = insertIn('인천광역시 영종구')
  await server.sync()

  for (const code of ['3630000', '5825000', '6290000', '6130000']) {
    expect(await foundUnder(code)).toEqual(gwangsan.sort())
  }
  for (const code of ['3490000', '3491000', '6280000']) {
    expect(await foundUnder(code)).toEqual([junggu, yeongjong].sort())
  }
  expect(await foundUnder('3501000')).toEqual([junggu])
  expect((await regionList()).former).toContainEqual(
    expect.objectContaining({ code: '3490000', successors: ['3501000', '3491000'] })
  )
})

test('so has every region of today', expectWholeMap)

test('a former region stays where it was, and leads to the districts of its successor', async () => {
  const atlas = createAtlas(await regionList())
  expect(distanceKm(atlas.centreOf('6290000'), { lat: 35.16, lng: 126.85 })).toBeLessThan(10)
  expect(namesOf(atlas.districtsOf('6290000'))).toContain('광산구')
  expect(namesOf(atlas.successorsOf('3490000'))).toEqual(['영종구', '제물포구'])
  expect(atlas.neighboursOf('3630000')).toEqual(atlas.neighboursOf('5825000'))
})

test('a position becomes a district, and neighbours cross provinces', async () => {
  const atlas = createAtlas(await regionList())
  const at = (lat, lng) => atlas.nearestDistrict({ lat, lng })?.name
  expect([at(35.163, 129.163), at(33.25, 126.56), at(35.68, 139.69)]).toEqual([
    '해운대구',
    '제주특별자치도',
    undefined,
  ])
  expect(namesOf(atlas.neighboursOf('5690000'))).toEqual(['공주시', '유성구', '천안시', '청주시'])
  expect(namesOf(atlas.neighboursOf('6110000'))).toEqual(['경기도', '인천광역시'])
})

test.each([
  ['제주특별자치도 제주시 첨단동길 1', { lat: 33.5, lng: 126.52 }],
  ['강원도 고성군 간성읍', { lat: 38.382, lng: 128.4 }],
  ['광주광역시 북구 본촌마을길', { lat: 35.176, lng: 126.906 }],
  ['세종특별자치시 전동면', { lat: 36.519, lng: 127.25 }],
  ['경상북도 군위군 군위읍', { lat: 36.161, lng: 128.66 }],
  ['경기도 어딘가', undefined],
])('the centre for %s is %j', (address, centre) => {
  expect(server.services.regions.centreOf(address)).toEqual(centre)
})

test.each([
  ['부산광역시 중구', '3250000'],
  ['강원도 고성군', '4341000'],
  ['경상남도 고성군', '5420000'],
  ['전라북도 전주시', '4641000'],
  ['전라남도 함평군', '5885000'],
  ['경상북도 군위군', '5141000'],
  ['인천광역시 동구', '3501000'],
  ['경상남도 창원시 의창성산구', '5670000'],
  ['경기도 수원시 권선구', '3740000'],
  ['경기도 기흥구', '4050000'],
  ['충청남도 연기군', '5690000'],
  ['제주특별자치도', '6500000'],
  ['제주특별자치도 서귀포시', '6500000'],
  ['서울특별시 가정보호', '6110000'],
  ['어딘가', undefined],
])('%s is the region %s', (place, code) => {
  expect(server.services.regions.locate(place)?.code).toBe(code)
})

test('no placeholder, duplicate or always empty district is offered', async () => {
  const { items } = await regionList()
  const districts = items.filter(({ level }) => level === 'district')
  const names = districts.map(({ name }) => name)
  expect(items.length - districts.length).toBe(16)
  expect(new Set(districts.map(row => row.parentCode + row.name)).size).toBe(districts.length)
  expect(names.filter(name => /가정보호|연기군|기흥구|권선구|제주|특별|광역/.test(name))).toEqual(
    []
  )
})

test('regions have their official English names', async () => {
  const { items } = await regionList()
  const english = Object.fromEntries(items.map(({ name, nameEn }) => [name, nameEn]))
  expect(english).toMatchObject({
    서울특별시: 'Seoul',
    강남구: 'Gangnam-gu',
    종로구: 'Jongno-gu',
    중랑구: 'Jungnang-gu',
    중구: 'Jung-gu',
    안양시: 'Anyang-si',
    남양주시: 'Namyangju-si',
    밀양시: 'Miryang-si',
    단양군: 'Danyang-gun',
    담양군: 'Damyang-gun',
    함양군: 'Hamyang-gun',
    청양군: 'Cheongyang-gun',
    수원시: 'Suwon-si',
    울릉군: 'Ulleung-gun',
    의정부시: 'Uijeongbu-si',
  })
})

test('an unforeseen merger is followed through the names of its districts', () => {
  const { atlas } = createGazetteer([
    { code: '1', name: '옛도', parentCode: null, current: false },
    { code: '11', name: '가람군', parentCode: '1', current: false },
    { code: '2', name: '새도', parentCode: null, current: true },
    { code: '21', name: '가람군', parentCode: '2', current: true },
  ])
  expect(atlas.coveredBy('11')).toEqual(new Set(['11', '21']))
  expect(atlas.coveredBy('1')).toEqual(new Set(['1', '11', '2', '21']))
})
