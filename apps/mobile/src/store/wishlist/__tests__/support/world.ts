import { expect } from 'vitest'
import { Refusal } from '../../engine/ports'
import { transport } from '../../transport'
import { createDevice, settle } from './device'
import { latestIntents } from './intents'
import { createModel } from './model'

const HOUR_MS = 3_600_000

const pick = (items, index) => items[index % items.length]
const take = (items, item) => items.splice(items.indexOf(item), 1)
const entryOf = ({ noticeNo, addedAt }) => ({ noticeNo, addedAt })

/**
 * Devices with the real store and wrong clocks, the real server, and between them a network that does only what
 * it is told. Every action is played on the model too.
 */
export async function createWorld({ members, animals, knownAnimals, time, hoursWrong }) {
  const model = createModel(knownAnimals, time)
  /** Requests that have left a device and not reached the server, awaited or not. */
  const underWay = []
  const sent = []

  function tapsIn({ kind, args: [, payload] }, { real, twin }) {
    if (kind !== 'send' && kind !== 'merge') return []
    const taps = twin.send(tap =>
      kind === 'merge' ? tap.merges : tap.noticeNo === payload.noticeNo
    )
    sent.push({ changes: [payload].flat(), taps, stored: real.disk.get('wishlist.local') })
    return taps
  }

  const devices = hoursWrong.map(hours => {
    const device = { twin: model.addDevice(), events: [], offline: false, session: 0 }
    device.real = createDevice({
      time,
      onCall(call) {
        if (device.offline) return call.fail()
        const { member } = device.twin
        const taps = tapsIn(call, device)
        underWay.push(Object.assign(call, { device, member, taps, session: device.session }))
      },
    })
    device.real.clockError = hours * HOUR_MS
    return device
  })
  await Promise.all(devices.map(({ real }) => real.launch()))

  async function arrive(call) {
    take(underWay, call)
    const { kind, args, member, taps } = call
    const writes = taps.length > 0
    const event = writes && new Promise(resolve => member.socket.once('wishlistChanged', resolve))
    // Hanging up does not call back a request that has left.
    const [first, ...rest] = args
    const outcome = transport[kind]({ ...first, signal: undefined }, ...rest)
    call.outcome = await outcome.catch(error => {
      if (error instanceof Refusal) return error
      throw error
    })

    model.receive(member, taps)
    const touched = model.news(
      member,
      taps.map(tap => tap.noticeNo)
    )
    call.news = kind === 'send' ? touched : model.news(member)
    if (!writes) return
    const update = await event
    for (const device of devices) {
      if (device.twin.member === member && !device.offline) device.events.push({ update, touched })
    }
  }

  async function answer(call) {
    if (underWay.includes(call)) await arrive(call)
    const { device, outcome, taps, news = [], session } = call
    const isHeard = session === device.session
    if (isHeard) device.twin.close(taps)
    if (outcome instanceof Refusal) return call.fail(outcome)
    if (isHeard) device.twin.hear(news)
    return call.answer(outcome)
  }

  function deliver(device, event) {
    take(device.events, event)
    device.twin.hear(event.touched)
    device.real.wishlist.receiveUpdate(event.update)
    return settle()
  }

  function tap({ real, twin }, animal) {
    const wasHearted = animal.noticeNo in real.hearts()
    const settled = real.tap(animal)
    twin.tap(animal.noticeNo, wasHearted ? null : new Date(real.now()).toISOString())
    return settled
  }

  function signIn(device, member) {
    if (member !== device.twin.member) {
      device.session++
      device.events = []
    }
    device.twin.signIn(member)
    return device.real.signIn(member)
  }

  function restart(device) {
    device.session++
    device.events = []
    return device.real.launch()
  }

  function goOnline(device) {
    device.offline = false
    device.real.wishlist.reconnected()
    return settle()
  }

  const ifAny = (items, index, act) => items.length > 0 && act(pick(items, index))

  const actions = {
    tap: (device, index) => tap(device, pick(animals, index)),
    /** A tap whose calls all succeed, and which the other devices hear of at once. */
    async tapOnGoodNetwork(device, index) {
      await tap(device, pick(animals, index))
      while (device.real.calls.length > 0) await answer(device.real.calls[0])
      for (const other of devices) {
        if (other !== device && other.events.length > 0) await deliver(other, other.events.at(-1))
      }
    },
    // The first member is the likelier, so that the devices often share an account.
    signIn: (device, index) =>
      signIn(device, pick([members[0], members[0], members[0], ...members], index)),
    signOut: device => signIn(device, null),
    restart,
    tapWhileStarting(device, index) {
      const animal = pick(animals, index)
      const wasHearted = animal.noticeNo in device.real.hearts()
      void restart(device)
      return wasHearted ? device.real.tap(animal) : tap(device, animal)
    },
    async goOffline(device) {
      device.offline = true
      device.events = []
      for (const call of [...device.real.calls]) await call.fail()
    },
    goOnline,
    wait: ({ real }) => real.fireTimers(),
    changeClock({ real, twin }, index) {
      const shift = pick([-5, -1, 1, 5], index) * HOUR_MS
      real.clockError += shift
      twin.clockShift += shift
    },
    requestArrives: (_device, index) => ifAny(underWay, index, arrive),
    answerArrives: ({ real }, index) => ifAny(real.calls, index, answer),
    giveUp: ({ real }, index) => ifAny(real.calls, index, call => call.fail()),
    eventArrives: (device, index) => ifAny(device.events, index, event => deliver(device, event)),
    loseEvent: ({ events }, index) => ifAny(events, index, event => take(events, event)),
  }

  function check() {
    for (const { real, twin } of devices) expect(real.hearts()).toEqual(twin.hearts())
    for (const { changes, taps, stored } of sent.splice(0)) {
      expect(changes.map(entryOf)).toEqual(taps.map(entryOf))
      for (const { sequence } of changes) expect(stored).toContain(`"sequence":${sequence}`)
    }
  }

  /** The network mends. Requests that were given up on arrive last, where they do most harm. */
  async function mend() {
    for (const device of devices) await goOnline(device)
    for (;;) {
      const call = devices.flatMap(({ real }) => real.calls)[0]
      const hearer = devices.find(({ events }) => events.length > 0)
      const sleeper = devices.find(({ real }) => real.timers.size > 0)
      const straggler = underWay.findLast(({ taps }) => taps.length > 0)
      if (call) await answer(call)
      else if (hearer) await deliver(hearer, hearer.events[0])
      else if (sleeper) await sleeper.real.fireTimers()
      else if (straggler) await arrive(straggler)
      else return
      check()
    }
  }

  return {
    async play({ action, device, index }) {
      await actions[action](devices[device], index)
      check()
    },

    /**
     * Each member with unsent taps returns to send them; then every list must be the model's.
     * Returns how many hearts, tapped on several devices, were held to their latest tap.
     */
    async converge() {
      for (const device of devices) {
        for (const { owner } of device.twin.open) {
          if (owner && owner !== device.twin.member) {
            await mend()
            await signIn(device, owner)
          }
        }
      }
      await mend()
      for (const { real, twin } of devices) {
        expect(twin.open.filter(({ owner }) => owner || twin.member)).toEqual([])
        if (twin.member) expect(real.hearts()).toEqual(model.listOf(twin.member))
      }
      let contests = 0
      for (const member of members) {
        const { items } = await transport.list(member)
        const dates = Object.fromEntries(items.map(item => [item.noticeNo, item.addedAt]))
        expect(dates).toEqual(model.listOf(member))
        for (const { noticeNo, hearted, contested } of latestIntents(model.arrivedFor(member))) {
          expect(noticeNo in dates, `the latest tap on ${noticeNo}`).toBe(hearted)
          if (contested) contests++
        }
      }
      return contests
    },
  }
}
