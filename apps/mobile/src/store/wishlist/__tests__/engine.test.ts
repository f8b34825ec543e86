import { MAX_WISHLIST_ITEMS } from '@adoption/shared'
import { describe, expect, test } from 'vitest'
import { anAnimal } from '@/__tests__/support/animal'
import { unsentTaps } from '../core/hearts'
import { Refusal } from '../engine/ports'
import { createDevice, settle } from './support/device'

const ara = { id: 'ara', token: 'token-of-ara' }
const [dog, cat] = ['dog', 'cat'].map(noticeNo => anAnimal({ noticeNo }))
const item = ({ noticeNo }) => ({ noticeNo, addedAt: '2019-05-01T00:00:00.000Z' })
const herd = size => Array.from({ length: size }, (_, at) => anAnimal({ noticeNo: `no-${at}` }))
const hearted = device => Object.keys(device.hearts())
const sending = device => device.waiting('send')?.args[1]

async function guestDevice() {
  const device = createDevice()
  await device.launch()
  return device
}

async function memberDevice(animals = [], revision = 0) {
  const device = await guestDevice()
  await device.signIn(ara)
  await device.waiting('list').answer({ revision, items: animals.map(item) })
  return device
}

describe('sending', () => {
  test('repeated taps collapse to the last', async () => {
    const device = await memberDevice()
    for (let taps = 0; taps < 6; taps++) await device.tap(dog)
    await device.waiting('send').answer({ revision: 1, present: [item(dog)], absent: [] })
    expect(hearted(device)).toEqual([])
    expect(sending(device)).toMatchObject({ noticeNo: 'dog', addedAt: null })
    await device.waiting('send').answer({ revision: 2, present: [], absent: ['dog'] })
    expect(device.calls).toEqual([])
  })

  test('taps that cancel out count as waiting only once the first is known to have arrived', async () => {
    const device = await memberDevice()
    const unsent = () => unsentTaps(device.wishlist.store.getState().lists)
    await device.tap(dog)
    await device.tap(dog)
    expect(unsent()).toEqual([])
    await device.waiting('send').answer({ revision: 1, present: [item(dog)], absent: [] })
    expect(unsent()).toHaveLength(1)
  })

  test('retries wait twice as long each time, up to a minute, and a reconnect ends the wait', async () => {
    const device = await memberDevice()
    await device.tap(dog)
    for (const longest of [1, 2, 4, 8, 16, 32, 60, 60]) {
      await device.fireTimers()
      await device.waiting('send').fail()
      const [{ ms }] = device.timers
      expect(ms).toBeGreaterThanOrEqual(longest * 500)
      expect(ms).toBeLessThanOrEqual(longest * 1000)
    }
    expect(device.calls).toEqual([])
    device.wishlist.reconnected()
    await settle()
    expect(sending(device).noticeNo).toBe('dog')
  })

  test('a connection that keeps coming back does not retry without pause', async () => {
    const device = await memberDevice()
    await device.tap(dog)
    device.wishlist.reconnected()
    await settle()
    await device.waiting('send').fail()
    device.wishlist.reconnected()
    await settle()
    expect(sending(device)).toBeUndefined()
  })

  test.each([
    ['wishlist_full', 'full'],
    ['not_found', 'unlisted'],
    ['invalid_request', 'refused'],
  ])('a change refused as %s is rolled back with a message', async (code, problem) => {
    const device = await memberDevice()
    await device.tap(dog)
    await device.tap(cat)
    await device.waiting('send').fail(new Refusal(code))
    expect(hearted(device)).toEqual(['cat'])
    expect(device.problems).toEqual([problem])
    expect(sending(device).noticeNo).toBe('cat')
  })

  test('a list restored from a backup is taken, though its revision is lower', async () => {
    const device = await memberDevice([dog], 40)
    void device.wishlist.refresh()
    await settle()
    await device.waiting('list').answer({ revision: 12, items: [item(cat)] })
    expect(hearted(device)).toEqual(['cat'])
  })

  test('an event that skips a revision shows at once, and fetches the rest', async () => {
    const device = await memberDevice([], 1)
    device.wishlist.receiveUpdate({ revision: 3, present: [item(cat)], absent: [] })
    await settle()
    expect(hearted(device)).toEqual(['cat'])
    await device.waiting('list').answer({ revision: 3, items: [dog, cat].map(item) })
    expect(hearted(device)).toEqual(['dog', 'cat'])
    expect(device.waiting('list')).toBeUndefined()
  })
})

describe('the limit', () => {
  test('an addition past it is turned down on the device', async () => {
    const device = await guestDevice()
    device.wishlist.add(herd(MAX_WISHLIST_ITEMS).map(animal => ({ animal })))
    await device.tap(dog)
    expect(hearted(device)).toHaveLength(MAX_WISHLIST_ITEMS)
    expect(device.problems).toEqual(['full'])
  })

  test('the removal that makes room is sent before the addition', async () => {
    const device = await memberDevice([dog])
    await device.tap(cat)
    await device.tap(dog)
    await device.waiting('send').fail()
    await device.fireTimers()
    expect(sending(device)).toMatchObject({ noticeNo: 'dog', addedAt: null })
  })
})

describe('accounts', () => {
  test('a refused merge is kept for its member, holds nothing up, and goes once there is room', async () => {
    const device = await guestDevice()
    await device.tap(dog)
    await device.signIn(ara)
    await device.waiting('merge').fail(new Refusal('wishlist_full'))
    expect(device.problems).toEqual(['notMerged'])
    expect(device.calls.map(call => call.kind)).toEqual(['list'])
    await device.waiting('list').answer({ revision: 1, items: [item(cat)] })
    expect(hearted(device)).toEqual(['cat', 'dog'])
    expect(device.calls).toEqual([])
    device.wishlist.receiveUpdate({ revision: 2, present: [], absent: ['cat'] })
    await settle()
    expect(device.waiting('merge').args[1]).toMatchObject([{ noticeNo: 'dog' }])
  })

  test('signing out leaves only the unsent changes on the device, and deleting not those', async () => {
    const device = await memberDevice([dog])
    await device.tap(cat)
    await device.signOut()
    const stored = () => [...device.disk.values()].join()
    expect(stored()).not.toContain('dog')
    expect(stored()).toContain('"noticeNo":"cat"')
    device.wishlist.forget(ara.id)
    await settle()
    expect(stored()).not.toMatch(/cat|"ara"/)
  })

  test('an answer or a refusal that comes after sign-out says nothing to the guest', async () => {
    const device = await memberDevice()
    await device.tap(dog)
    await device.signOut()
    await device.waiting('send').fail(new Refusal('wishlist_full'))
    expect(device.problems).toEqual([])
  })
})
