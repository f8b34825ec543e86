import { expect, it } from 'vitest'
import { regionLists } from '../country/regions'
import { start } from './support'

const now = () => new Date('2026-02-10T06:00:00Z')
const startReplay = () => start({ captures: process.env.CAPTURES_DIR, now })

it('replays the first pages as the last week, with photos of its own', async () => {
  const { animals, rows, url } = await startReplay()
  expect(animals()).toHaveLength(2000)
  expect(animals().filter(row => row.processState === '보호중')).toHaveLength(1769)
  const [newest] = await rows('animals')
  expect(newest).toMatchObject({ happenDt: '20260210', noticeEdt: '20260220', age: '2014(년생)' })
  expect(newest.popfile1).toContain(url)
  expect((await fetch(newest.popfile1)).status).toBe(200)
})

it('lays later captures over them, with no intake or update in the future', async () => {
  const { animals, replay } = await startReplay()
  const before = new Map(animals().map(row => [row.desertionNo, row.processState]))
  replay('animals-2025-06-01.json')
  const known = animals().filter(row => before.has(row.desertionNo))
  expect(animals()).toHaveLength(2021)
  expect(known.filter(row => before.get(row.desertionNo) !== row.processState)).toHaveLength(35)

  replay('animals-2026-10-rows.json')
  expect(animals()).toHaveLength(2027)
  expect(animals().filter(row => row.happenDt > '20260210' || row.updTm > '2026-02-11')).toEqual([])
})

it.each(['2025', '2026'])('invents its country with the real region codes of %s', async year => {
  const { rows, useRegions } = await startReplay()
  useRegions(year)
  const invented = regionLists(year)
  const provinces = await rows('provinces')
  const districts = await Promise.all(
    provinces.map(({ orgCd }) => rows('districts', { upr_cd: orgCd }))
  )
  const codes = list => list.map(({ uprCd, orgCd }) => `${uprCd} ${orgCd}`).sort()
  expect(codes(invented.provinces)).toEqual(codes(provinces))
  expect(codes(invented.districts)).toEqual(codes(districts.flat()))
  expect(districts.flat()).toEqual(
    expect.arrayContaining(invented.districts.filter(row => row.orgdownNm))
  )
})
