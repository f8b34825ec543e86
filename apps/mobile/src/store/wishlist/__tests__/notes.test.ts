import { signIn } from '@adoption/backend/__tests__/support/members'
import { startTestServer } from '@adoption/backend/__tests__/support/server'
import {
  emptyWishlists,
  listAnimals,
  wishlistOf,
} from '@adoption/backend/__tests__/support/wishlist'
import { BLANK_NOTE, MAX_NOTE_TEXTS, MAX_REPLACED_TEXTS, noteSteps } from '@adoption/shared'
import * as fc from 'fast-check'
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest'
import { createNotebook } from '../notes/engine'
import { noteTransport } from '../transport'
import { connectedDevice } from './support/connected'
import { createTime, settle } from './support/device'

const address = vi.hoisted(() => ({ serverUrl: '' }))
vi.mock('@/lib/network/server-url', () => address)

const time = createTime(Date.now())
let server, ara, bom, dog

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(time.now) })
  address.serverUrl = server.url
  ara = await signIn(server, 'ara@example.com')
  bom = await signIn(server, 'bom@example.com')
  ;[dog] = await listAnimals(server, 1)
})
beforeEach(() => emptyWishlists(server))
afterAll(() => server.close())

async function writer(member, hoursWrong = 0) {
  const device = await connectedDevice(noteTransport, { time, create: createNotebook })
  device.clockError = hoursWrong * 3_600_000
  await device.signIn(member)
  function note() {
    const { texts, step } = device.wishlist.store.getState().notes.get(dog.noticeNo) ?? BLANK_NOTE
    return { texts, step }
  }
  function edit(change) {
    time.now += 1000
    device.wishlist.edit(dog.noticeNo, { texts: [], replaces: [], ...change })
    return settle()
  }
  const write = text => edit({ texts: [text], replaces: note().texts })
  return Object.assign(device, { note, write, choose: step => edit({ step }) })
}

async function agreed(...devices) {
  for (const device of [...devices, ...devices]) await device.sync()
  for (const device of devices) expect(device.note()).toEqual(devices[0].note())
  return devices[0].note()
}

test('two devices edit one note: both texts stay, until one edit combines them', async () => {
  const [a, b] = [await writer(ara), await writer(ara)]
  await a.write('Coughs')
  await agreed(a, b)
  await a.write('Coughs, on medicine')
  await b.write('Coughs. Mum likes him')
  expect((await agreed(a, b)).texts).toEqual(['Coughs, on medicine', 'Coughs. Mum likes him'])
  await b.write('On medicine. Mum likes him')
  expect((await agreed(a, b)).texts).toEqual(['On medicine. Mum likes him'])
})

test("a guest's note joins that of the first member to sign in, and nobody else's", async () => {
  await wishlistOf(server, ara).note(dog, { texts: ['Draft'], step: 'called' })
  const device = await writer(null)
  await device.write('Draft')
  await device.write('Of the guest')
  await device.launch()
  expect([...device.disk.values()].join()).not.toContain('Draft')
  await device.signIn(ara)
  await device.signIn(bom)
  expect(await agreed(device)).toEqual(BLANK_NOTE)
  await device.signIn(ara)
  expect(await agreed(device)).toEqual({ texts: ['Draft', 'Of the guest'], step: 'called' })
})

test('any number of offline edits arrive as the last one', async () => {
  const device = await writer(ara)
  await device.write('First')
  await device.sync()
  for (let draft = 2 * MAX_REPLACED_TEXTS; draft >= 0; draft--) await device.write(`Draft ${draft}`)
  expect((await agreed(device, await writer(ara))).texts).toEqual(['Draft 0'])
})

test('a refused text is told of and kept, also through a relaunch', async () => {
  const texts = Array.from({ length: MAX_NOTE_TEXTS }, (_, at) => `Text ${at}`)
  const device = await writer(ara)
  await device.write('One too many')
  await wishlistOf(server, ara).note(dog, { texts })
  await device.sync()
  expect(device.problems).toEqual(['crowded'])
  await device.launch()
  expect(device.note().texts).toEqual([...texts, 'One too many'])
  await device.write('All in one')
  expect((await agreed(device, await writer(ara))).texts).toEqual(['All in one'])
})

test('a note on an animal that the server lacks stays, and stops waiting once deleted', async () => {
  const device = await writer(ara)
  const state = () => device.wishlist.store.getState()
  device.wishlist.edit('unlisted', { texts: ['Sweet'], replaces: [] })
  await device.sync()
  expect(state().notes.get('unlisted').texts).toEqual(['Sweet'])
  device.wishlist.edit('unlisted', { ...BLANK_NOTE, replaces: ['Sweet'] })
  await device.sync()
  expect(state().lists.local.queues).toEqual({})
  expect(device.problems).toEqual(['refused'])
})

test('three devices end alike, on the latest step, with every text that nobody wrote over', async () => {
  const actions = ['write', 'write', 'erase', 'choose', 'sync', 'sync', 'loseAnswer', 'launch']
  const step = fc.tuple(fc.constantFrom(...actions), fc.nat(2), fc.constantFrom(...noteSteps))
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async steps => {
      await emptyWishlists(server)
      const devices = await Promise.all([-9, 0, 4].map(hours => writer(ara, hours)))
      const standing = new Set()
      let latestStep = BLANK_NOTE.step
      for (const [at, [action, index, chosen]] of steps.entries()) {
        const device = devices[index]
        if (action === 'write' || action === 'erase') {
          for (const seen of device.note().texts) standing.delete(seen)
          if (action === 'write') standing.add(`Text ${at}`)
          await device.write(action === 'write' ? `Text ${at}` : '')
        } else if (action === 'choose') await device.choose((latestStep = chosen))
        else if (action === 'launch') await device.launch()
        else await device.sync({ loseAnswer: action === 'loseAnswer' })
      }
      const note = await agreed(...devices)
      expect(note.step).toBe(latestStep)
      expect(note.texts).toEqual(expect.arrayContaining([...standing]))
      // After a lost answer, a text may be sent again with a later step.
      if (!steps.some(([action]) => action === 'loseAnswer')) {
        expect(new Set(note.texts)).toEqual(standing)
      }
    }),
    { seed: 1, numRuns: 30, includeErrorInReport: true }
  )
})
