import { describe, expect, it } from 'vitest'
import { start } from './support'

describe('pages', () => {
  it('holds 10 rows by default and 1,000 at most, also for the code lists', async () => {
    const { body } = await start({ animals: 1500, days: 20 })
    expect((await body('animals')).items.item).toHaveLength(10)
    expect((await body('provinces')).items.item).toHaveLength(10)
    expect((await body('animals', { numOfRows: 5000 })).items.item).toHaveLength(1000)
  })

  it('gives every animal once, newest first, among empty rows and under too high a total', async () => {
    const { body, rows } = await start({ animals: 1500, days: 20 })
    const served = [...(await rows('animals')), ...(await rows('animals', { pageNo: 2 }))]
    const animals = served.filter(row => row.desertionNo)
    expect(new Set(animals.map(row => row.desertionNo)).size).toBe(1500)
    expect(served).toContainEqual({})
    const intakes = animals.map(row => row.happenDt)
    expect(intakes).toEqual(intakes.toSorted().reverse())

    const pastTheEnd = await body('animals', { numOfRows: 1000, pageNo: 3 })
    expect(pastTheEnd.items).toEqual({})
    expect(pastTheEnd.totalCount).toBeGreaterThan(served.length)
  })

  it('gives a single row as a bare object', async () => {
    const { body, insertAnimal } = await start()
    const animal = insertAnimal()
    expect((await body('animals')).items.item).toEqual(animal)
  })

  it('answers in escaped XML unless asked for JSON', async () => {
    const { call, insertAnimal } = await start()
    insertAnimal({ fields: { colorCd: '갈색&흰색' } })
    const answer = await (await call('animals', { _type: '' })).text()
    expect(answer).toContain('<resultCode>00</resultCode>')
    expect(answer).toContain('<colorCd>갈색&amp;흰색</colorCd>')
  })

  it('serves malformed rows as they are', async () => {
    const { rows, insertRow, animals } = await start()
    for (const row of [null, 'text', { happenDt: 7 }]) insertRow(row)
    expect(await rows('animals')).toEqual([{ happenDt: 7 }, 'text', null])
    expect(animals()).toEqual([])
  })
})

describe('searches', () => {
  it('sees only 31 days of intakes without a range, even by number or update day', async () => {
    const { rows, insertAnimal } = await start()
    const inside = insertAnimal({ foundDate: '2026-09-20' })
    const outside = insertAnimal({ foundDate: '2026-09-19' })
    const byNumber = { desertion_no: outside.desertionNo }
    expect(await rows('animals', { bgupd: '20261020', enupd: '20261020' })).toEqual([inside])
    expect(await rows('animals', byNumber)).toEqual([])
    expect(await rows('animals', { ...byNumber, bgnde: '20260901', endde: '20261020' })).toEqual([
      outside,
    ])
  })

  it('answers no rows for a range over 1,095 days', async () => {
    const { rows, insertAnimal } = await start()
    insertAnimal()
    expect(await rows('animals', { bgnde: '20231021', endde: '20261020' })).toHaveLength(1)
    expect(await rows('animals', { bgnde: '20231020', endde: '20261020' })).toEqual([])
  })

  it('filters by kind, region, state and notice number', async () => {
    const { rows, insertAnimal } = await start()
    const cat = insertAnimal({ kind: 'cat', region: '부산광역시 중구' })
    const waiting = insertAnimal({ region: '서울특별시 중구', foundDate: '2026-10-01' })
    const adopted = insertAnimal({ region: '경상남도 창원시 진해구', status: 'adopted' })
    expect(await rows('animals', { upkind: '422400' })).toEqual([cat])
    expect(await rows('animals', { upr_cd: '6260000' })).toEqual([cat])
    expect(await rows('animals', { org_cd: '3010000' })).toEqual([waiting])
    expect(await rows('animals', { org_cd: '5670000' })).toEqual([adopted])
    expect(await rows('animals', { state: 'notice' })).toEqual([cat])
    expect(await rows('animals', { state: 'protect' })).toEqual([waiting])
    expect(await rows('animals', { notice_no: adopted.noticeNo })).toEqual([adopted])
  })

  it('moves the update time for a new status, but not for a new photo', async () => {
    const { insertAnimal, updateAnimal, setStatus } = await start()
    const updTm = '2026-10-01 09:00:00.0'
    const { noticeNo, popfile1 } = insertAnimal({ fields: { updTm } })
    expect(updateAnimal(noticeNo, { popfile7: popfile1 }).updTm).toBe(updTm)
    expect(setStatus(noticeNo, 'adopted')).toMatchObject({
      processState: '종료(입양)',
      updTm: '2026-10-20 15:00:00.0',
    })
  })
})

it('refuses a missing key, a key that is encoded twice, and an unknown path', async () => {
  const { call, settings } = await start()
  expect((await call('animals', { serviceKey: '' })).status).toBe(401)
  const twice = await call('animals', { serviceKey: encodeURIComponent(settings.PROVIDER_KEY) })
  expect(twice.status).toBe(403)
  expect((await twice.json()).OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode).toBe('30')
  expect(await (await fetch(`${settings.PROVIDER_URL}/other`)).text()).toBe('API not found')
})

describe('faults', () => {
  it.each([
    ['serverError', 500, 'Internal Server Error'],
    ['xmlError', 200, '<returnReasonCode>30</returnReasonCode>'],
    ['unknownKey', 403, '"returnReasonCode":"30"'],
    ['quotaSpent', 403, '"returnReasonCode":"22"'],
    ['tooManyRequests', 429, 'quota'],
    ['unauthorized', 401, 'Unauthorized'],
    ['noRows', 200, '"items":{}'],
    ['htmlPage', 200, '<html>'],
    ['slow', 200, '"desertionNo"'],
  ])('%s answers %i', async (kind, status, content) => {
    const { call, setFault } = await start({ animals: 5 })
    setFault({ kind, delayMs: 5 })
    const response = await call('animals')
    expect(response.status).toBe(status)
    expect(await response.text()).toContain(content)
  })

  it('cuts a body short, hangs and redirects', async () => {
    const { call, setFault, url } = await start({ animals: 5 })
    setFault({ kind: 'cutShort' })
    await expect(call('animals').then(response => response.text())).rejects.toThrow('terminated')
    setFault({ kind: 'hang' })
    await expect(call('animals', {}, { signal: AbortSignal.timeout(50) })).rejects.toThrow(
      'timeout'
    )
    setFault({ kind: 'redirect', location: `${url}/moved` })
    expect((await call('animals')).url).toBe(`${url}/moved`)
  })

  it('strikes only its target, after some calls and for some calls', async () => {
    const { call, calls, setFault } = await start()
    setFault({ kind: 'serverError', target: 'shelters', after: 1, times: 2 })
    const lists = ['shelters', 'animals', 'shelters', 'shelters', 'shelters']
    const statuses = []
    for (const list of lists) statuses.push((await call(list)).status)
    expect(statuses).toEqual([200, 200, 500, 500, 200])
    expect(calls.map(({ target }) => target)).toEqual(lists)
  })
})
