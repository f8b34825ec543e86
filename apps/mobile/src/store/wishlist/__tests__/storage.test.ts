import { describe, expect, test } from 'vitest'
import { anAnimal } from '@/__tests__/support/animal'
import release1 from './fixtures/storage-v1.json'
import { createDevice } from './support/device'

const ara = { id: 'ara', token: 'token-of-ara' }
const [dog, cat] = ['dog', 'cat'].map(noticeNo => anAnimal({ noticeNo }))
const hearted = device => Object.keys(device.hearts())

async function launched(options) {
  const device = createDevice(options)
  await device.launch()
  return device
}

function failing(wanted, pattern = /./) {
  return (operation, key) => {
    if (operation === wanted && pattern.test(key)) throw new Error('The disk failed')
  }
}

test("opens version 1's storage whole", async () => {
  const entries = Object.entries(release1).map(([key, value]) => [key, JSON.stringify(value)])
  const device = createDevice({ stored: Object.fromEntries(entries) })
  device.session = { memberId: ara.id, token: ara.token }
  await device.launch()

  const { hearts } = device.wishlist.store.getState()
  expect(device.problems).toEqual([])
  expect(hearted(device).sort()).toEqual(['ahead', 'confirmed', 'of-guest', 'unsent'])
  expect(hearts.get('confirmed')).toBe('2019-12-01T00:00:00.000Z')
  expect(device.waiting('merge').args).toMatchObject([
    { device: 'phone' },
    [{ noticeNo: 'of-guest' }],
  ])

  await device.signIn({ id: 'bom', token: 'token-of-bom' })
  expect(hearted(device)).toEqual(['of-bom'])
})

describe('unreadable storage', () => {
  test.each([
    ['cut short', '{"version":1,"value":{"device":"pho'],
    ['of another shape', '{"version":1,"value":[]}'],
    ['from a later release', '{"version":2,"value":{}}'],
  ])('%s is set aside, once, and the wishlist works on', async (_name, text) => {
    const device = await launched({ stored: { 'wishlist.local': text } })
    await device.launch()
    await device.tap(dog)
    await device.launch()
    expect([...device.disk].filter(([, value]) => value === text)).toEqual([
      [expect.stringMatching(/^wishlist\.local\.unreadable\./), text],
    ])
    expect(device.problems).toEqual(['unreadable'])
    expect(hearted(device)).toEqual(['dog'])
  })

  test('is not overwritten while it cannot be set aside', async () => {
    const device = createDevice({ stored: { 'wishlist.local': '{' } })
    device.onDisk = failing('write', /unreadable/)
    await device.launch()
    await device.tap(dog)
    expect([...device.disk]).toEqual([['wishlist.local', '{']])
  })
})

test('a tap before storage has loaded shows at once and joins the stored list', async () => {
  const device = await launched()
  await device.tap(dog)
  device.onDisk = failing('read')
  await device.launch()
  await device.tap(cat)
  expect(hearted(device)).toEqual(['cat'])
  device.onDisk = () => {}
  await device.fireTimers()
  await device.launch()
  expect(hearted(device)).toEqual(['dog', 'cat'])
})

test('a change that cannot be saved is reported once, and sent only when it is', async () => {
  const device = await launched()
  await device.signIn(ara)
  await device.waiting('list').answer({ revision: 0, items: [] })
  device.onDisk = failing('write')
  await device.tap(dog)
  await device.fireTimers()
  expect(hearted(device)).toEqual(['dog'])
  expect(device.problems).toEqual(['notSaved'])
  expect(device.calls).toEqual([])
  device.onDisk = () => {}
  await device.fireTimers()
  expect(device.waiting('send').args[1].noticeNo).toBe('dog')
})

test.each(['account', 'local'])('a crash before "%s" is written loses no tap', async name => {
  const device = await launched()
  await device.signIn(ara)
  await device.waiting('list').answer({ revision: 0, items: [] })
  await device.tap(dog)
  device.onDisk = (_operation, key) => key.endsWith(name) && new Promise(() => {})
  const present = [device.waiting('send').args[1]]
  await device.waiting('send').answer({ revision: 1, present, absent: [] })
  device.onDisk = () => {}
  await device.launch()
  expect(hearted(device)).toEqual(['dog'])
})

test("two windows on one storage keep each other's hearts", async () => {
  const first = await launched()
  const second = Object.assign(createDevice(), { disk: first.disk })
  await second.launch()
  await first.tap(dog)
  await second.wishlist.reread()
  await second.tap(cat)
  await first.launch()
  expect(hearted(first)).toEqual(['dog', 'cat'])
})
