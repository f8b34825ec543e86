import { addDays, koreaDay } from '@adoption/shared'
import { startStandIn } from '@adoption/stand-in'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { createProvider } from '..'
import { openEnvelope } from '../envelope'

const today = koreaDay(new Date())
let standIn

beforeAll(async () => {
  standIn = await startStandIn({ animals: 2500 })
})
afterAll(() => standIn.close())

const providerWith = options =>
  createProvider({
    url: standIn.settings.PROVIDER_URL,
    key: standIn.settings.PROVIDER_KEY,
    timeoutMs: 30_000,
    signal: new AbortController().signal,
    ...options,
  })

async function readIds(provider, days = 180) {
  const ids = []
  for await (const page of provider.animals({ from: addDays(today, -days), to: today })) {
    ids.push(...page.flatMap(record => record.providerId ?? []))
  }
  return ids
}

const envelope = (items, resultCode = '00') =>
  JSON.stringify({ response: { header: { resultCode }, body: { items, totalCount: 1 } } })

test('reads every page, whatever the stated total', async () => {
  expect(await readIds(providerWith())).toEqual(standIn.animals().map(row => row.desertionNo))
  expect(await providerWith().shelters()).toHaveLength(standIn.shelters().length)
})

test('splits a range that the provider would answer with nothing', async () => {
  const old = standIn.insertAnimal({ foundDate: addDays(today, -1000) })
  const ids = await readIds(providerWith(), 2500)
  expect(ids).toHaveLength(2501)
  expect(ids.at(-1)).toBe(old.desertionNo)
})

test('takes a key in its percent-encoded form too', async () => {
  const key = encodeURIComponent(standIn.settings.PROVIDER_KEY)
  expect(await providerWith({ key }).provinces()).toHaveLength(16)
})

test.each([
  [{}, []],
  ['', []],
  [{ item: [] }, []],
  [{ item: { a: 1 } }, [{ a: 1 }]],
  [{ item: [{}, { a: 1 }] }, [{}, { a: 1 }]],
])('opens the items %j', (items, rows) => {
  expect(openEnvelope(200, envelope(items)).rows).toEqual(rows)
})

test('an error code inside a normal envelope is a failure', () => {
  expect(() => openEnvelope(200, envelope({}, '99'))).toThrow('error code 99')
})

test('names a provider that cannot be reached, and one whose pages never end', async () => {
  const stuck = createServer((_req, res) => res.end(envelope({ item: [{ a: 1 }] })))
  onTestFinished(() => void stuck.close())
  await once(stuck.listen(0, '127.0.0.1'), 'listening')
  const provider = providerWith({ url: `http://127.0.0.1:${stuck.address().port}` })
  await expect(readIds(provider)).rejects.toThrow('pages do not end')

  stuck.removeAllListeners('request').on('request', req => req.socket.destroy())
  await expect(readIds(provider)).rejects.toThrow('cannot be reached')
})
