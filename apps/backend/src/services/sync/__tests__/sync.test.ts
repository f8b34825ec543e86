import { addDays, koreaDay } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { getAnimal, keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'
import { animals } from '../../../db/schema/animals'
import { findShared } from '../../animal/share-path'

const HALF_HOUR_MS = 1_800_000
let clock = new Date('2027-03-10T03:00:00Z')
let server
let changes
let hookFails = false

const daysAgo = days => addDays(koreaDay(clock), -days)
const wait = ms => (clock = new Date(clock.getTime() + ms))

beforeAll(async () => {
  changes = []
  server = await startTestServer({ standIn: { animals: 0 }, now: () => clock })
  server.services.sync.onChanges(async (_tx, change) => {
    if (hookFails) throw new Error('The hook failed')
    return async () => {
      const keys = keysOf([...change.added, ...change.statusChanged])
      changes.push({ ...change, shown: await server.services.catalogue.findMany(keys) })
    }
  })
})
beforeEach(() => void (changes = []))
afterAll(() => server.close())

test('the first import announces nothing, even after a sync that found no animals', async () => {
  server.standIn.insertAnimal()
  expect(await server.sync('recent')).toMatchObject({ scope: 'full', added: 1 })
  expect(changes).toEqual([])
})

test('a new intake is announced and listed first, and an old record that turns up is not', async () => {
  wait(HALF_HOUR_MS)
  const fresh = server.standIn.insertAnimal()
  server.standIn.insertAnimal({ foundDate: daysAgo(100) })
  expect(await server.sync()).toMatchObject({ added: 2, updated: 0 })
  expect(changes.map(({ added }) => keysOf(added))).toEqual([[fresh.noticeNo]])
  const { items, syncedAt } = await listAnimals(server)
  expect([items[0].noticeNo, syncedAt]).toEqual([fresh.noticeNo, clock.toISOString()])
})

test('each status change is recorded with its time, a return to care included', async () => {
  const { noticeNo } = server.standIn.insertAnimal({ foundDate: daysAgo(90) })
  await server.sync()
  const expected = []
  for (const status of ['adopted', 'protecting']) {
    expected.push({ status, otherOutcome: null, seenAt: wait(HALF_HOUR_MS).toISOString() })
    server.standIn.setStatus(noticeNo, status)
    expect(await server.sync('recent')).toMatchObject({ updated: 1, statusChanged: 1 })
    expect(changes.at(-1).shown.get(noticeNo).status).toBe(status)
  }
  expect((await getAnimal(server, noticeNo)).statusChanges).toEqual(expected)
})

test('a change is stored together with what its hooks write, or not at all', async () => {
  const { noticeNo } = server.standIn.insertAnimal()
  hookFails = true
  await expect(server.sync('recent')).rejects.toThrow('The hook failed')
  expect((await getAnimal(server, noticeNo)).error.code).toBe('not_found')
  hookFails = false
  await server.sync('recent')
  expect(keysOf(changes[0].added)).toEqual([noticeNo])
})

test('an added photo is noticed although the update time stands still', async () => {
  const row = server.standIn.insertAnimal()
  await server.sync('recent')
  const before = await getAnimal(server, row.noticeNo)
  server.standIn.updateAnimal(row.noticeNo, { popfile7: row.popfile1.replace('.jpg', '7.jpg') })
  expect(await server.sync('recent')).toMatchObject({ updated: 1, statusChanged: 0 })
  expect((await getAnimal(server, row.noticeNo)).updatedAt > before.updatedAt).toBe(true)
})

test('animals that share a number each get a key, and a corrected number keeps its key', async () => {
  const noticeNo = '서울-강남-2027-99999'
  const insert = breed => server.standIn.insertAnimal({ noticeNo, breed })
  const first = insert('푸들')
  insert('시바')
  await server.sync('recent')
  insert('비글')
  server.standIn.updateAnimal(first.desertionNo, { noticeNo: '서울-강남-2027-88888' })
  await server.sync('recent')

  const keys = [noticeNo, `${noticeNo}~2`, `${noticeNo}~3`]
  expect(await Promise.all(keys.map(key => getAnimal(server, key)))).toMatchObject([
    { breed: '푸들', displayNoticeNo: '서울-강남-2027-88888' },
    { breed: '시바', displayNoticeNo: noticeNo },
    { breed: '비글', displayNoticeNo: noticeNo },
  ])
})

test('a record that vanishes keeps its status and is marked, and its return is no news', async () => {
  const { noticeNo } = server.standIn.insertAnimal()
  await server.sync()
  changes = []
  server.standIn.removeAnimal(noticeNo)
  await server.sync('recent')
  expect((await getAnimal(server, noticeNo)).missingSince).toBeNull()

  const since = wait(HALF_HOUR_MS).toISOString()
  await server.sync()
  wait(HALF_HOUR_MS)
  await server.sync()
  expect(await getAnimal(server, noticeNo)).toMatchObject({
    status: 'protecting',
    missingSince: since,
    updatedAt: since,
  })

  server.standIn.restoreAnimal(noticeNo)
  await server.sync('recent')
  expect((await getAnimal(server, noticeNo)).missingSince).toBeNull()
  expect(changes).toEqual([])
})

test('a record that cannot be read for a while is not missing', async () => {
  const { noticeNo } = server.standIn.insertAnimal()
  await server.sync()
  server.standIn.updateAnimal(noticeNo, { processState: '입소' })
  expect(await server.sync()).toMatchObject({ malformed: 1, updated: 0 })
  server.standIn.setStatus(noticeNo, 'protecting')
})

test('a notice that starts today is news, though the animal was found 42 days ago', async () => {
  const late = server.standIn.insertAnimal({ foundDate: daysAgo(42), noticeStart: daysAgo(0) })
  const typedLate = server.standIn.insertAnimal({ foundDate: daysAgo(5) })
  await server.sync('recent')
  expect(keysOf(changes[0].added)).toEqual([late.noticeNo, typedLate.noticeNo])
})

test("each move of a notice's end is recorded and passed on once", async () => {
  const { noticeNo } = server.standIn.insertAnimal()
  await server.sync('recent')
  changes = []
  const expected = []
  for (const [from, to] of [
    [daysAgo(-10), daysAgo(-200)],
    [daysAgo(-200), daysAgo(-4)],
  ]) {
    expected.push({ seenAt: wait(HALF_HOUR_MS).toISOString(), from, to })
    server.standIn.setNoticeEnd(noticeNo, to)
    await server.sync('recent')
    server.standIn.replacePhotos(noticeNo)
    expect(await server.sync('recent')).toMatchObject({ updated: 1 })
  }
  expect((await getAnimal(server, noticeNo)).noticeChanges).toEqual(expected)
  expect(changes.map(change => keysOf(change.noticeChanged))).toEqual([[noticeNo], [noticeNo]])
})

test('a record is read for its looks, and its short link leads back to it', async () => {
  const fields = {
    colorCd: '갈색&흰색',
    specialMark: '순함, 3개월 추정',
    age: '2026(년생)',
    weight: '1~1.2(Kg)',
    rfidCd: '410100012345678',
  }
  const { noticeNo } = server.standIn.insertAnimal({ breed: '말티즈', fields })
  await server.sync('recent')
  const animal = await getAnimal(server, noticeNo)
  expect(animal).toMatchObject({
    breedKey: 'maltese',
    colours: expect.arrayContaining(['white', 'brown']),
    tags: expect.arrayContaining(['gentle', 'microchip']),
    ageMonths: 3,
    weightRange: { min: 1, max: 1.2 },
    firstSeenAt: clock.toISOString(),
    sharePath: expect.stringMatching(/^\/a\/\d{15}$/),
  })
  expect(keysOf(await walkAnimals(server, { size: 'small' }))).toContain(noticeNo)

  const { db } = server.services.context
  const code = animal.sharePath.slice('/a/'.length)
  expect(await findShared(db, [code, '1'])).toEqual(new Map([[code, noticeNo]]))
  expect(JSON.stringify(await db.select().from(animals))).not.toContain(fields.rfidCd)
})

test("the age in a mother's note is not taken for her own", async () => {
  const fields = { age: '2021(년생)', specialMark: '생후 2개월 추정, 함께 입소' }
  const { noticeNo } = server.standIn.insertAnimal({ fields })
  await server.sync('recent')
  expect((await getAnimal(server, noticeNo)).ageMonths).toBeNull()
})

test('malformed records are counted and stop nothing else', async () => {
  for (const row of [{}, null, 'text', { desertionNo: '1' }]) server.standIn.insertRow(row)
  const specialMark = `"}\\ \0\ud800 '); --`
  const { noticeNo } = server.standIn.insertAnimal({ fields: { specialMark } })
  expect(await server.sync()).toMatchObject({ malformed: 4, added: 1 })
  expect((await getAnimal(server, noticeNo)).specialMarks).toBe(`"}\\ '); --`)
})

test('an animal past 180 days leaves the list, still opens, and is still followed', async () => {
  const { noticeNo } = server.standIn.insertAnimal({ foundDate: daysAgo(180) })
  await server.sync()
  expect(keysOf(await walkAnimals(server))).toContain(noticeNo)
  wait(48 * HALF_HOUR_MS)
  expect(keysOf(await walkAnimals(server))).not.toContain(noticeNo)
  server.standIn.setStatus(noticeNo, 'adopted')
  await server.sync()
  expect((await getAnimal(server, noticeNo)).status).toBe('adopted')
})

test("the schedule makes a day's first sync full, skips a fresh one, and counts calls", async () => {
  const { sync } = server.services
  wait(48 * HALF_HOUR_MS)
  server.standIn.calls.length = 0
  const runs = []
  for (const pause of [0, 60_000, HALF_HOUR_MS]) {
    wait(pause)
    await sync.runIfDue(HALF_HOUR_MS / 2)
    runs.push((await sync.status()).lastGood)
  }
  expect(runs.map(run => run.scope)).toEqual(['full', 'full', 'recent'])
  expect(runs[1]).toEqual(runs[0])
  expect((await sync.status()).callsToday).toBe(server.standIn.calls.length)
})

test('a start corrects what an older word list read, without the provider', async () => {
  const [misread, ...others] = await walkAnimals(server)
  await server.services.context.db
    .update(animals)
    .set({ tags: ['mayBite', 'collar', 'gentle'], colours: [], weightKg: 54, placeId: '' })
    .where(eq(animals.noticeNo, misread.noticeNo))
  server.standIn.setFault({ kind: 'unknownKey' })
  await server.restart()
  await server.services.sync.between(async () => {})

  const [corrected, ...untouched] = await walkAnimals(server)
  expect(corrected).toEqual({
    ...misread,
    updatedAt: corrected.updatedAt,
    digest: corrected.digest,
  })
  expect(corrected.updatedAt > misread.updatedAt).toBe(true)
  expect(untouched).toEqual(others)
})

test('a restarted server lists the same animals', async () => {
  const before = await walkAnimals(server, { stage: 'any' })
  server.standIn.setFault({ kind: 'hang' })
  await server.restart()
  expect(await walkAnimals(server, { stage: 'any' })).toEqual(before)
})
