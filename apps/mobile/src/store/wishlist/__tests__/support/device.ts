import { createWishlist } from '../../hearts/engine'

/** Lets everything run that waits on neither the network nor the clock. */
export const settle = () => new Promise(resolve => setImmediate(resolve))

/** The true time, which devices and a server can share. It stands still between taps. */
export const createTime = (now = Date.parse('2020-01-01T00:00:00Z')) => ({ now })

/**
 * The real store, of hearts by default, on a device whose disk, clock and network the test holds. Each call to the server
 * waits in `calls` until the test answers or fails it.
 */
export function createDevice({
  stored = {},
  onCall,
  time = createTime(),
  create = createWishlist,
} = {}) {
  const device = {
    disk: new Map(Object.entries(stored)),
    /** Runs before each read or write, and may wait or throw. */
    onDisk: (_operation, _key) => {},
    clockError: 0,
    now: () => time.now + device.clockError,
    timers: new Set(),
    calls: [],
    problems: [],
    session: null,
    wishlist: undefined,

    /** Starts the app. What an earlier launch had under way is never heard of again. */
    launch() {
      device.timers = new Set()
      device.calls = []
      device.wishlist = create(portsOf(device))
      device.wishlist.setSession(device.session)
      return settle()
    },

    signIn(member) {
      device.session = member && { memberId: member.id, token: member.token }
      device.wishlist.setSession(device.session)
      return settle()
    },

    signOut: () => device.signIn(null),

    hearts: () => Object.fromEntries(device.wishlist.store.getState().hearts),

    tap(animal) {
      time.now += 1000
      if (animal.noticeNo in device.hearts()) device.wishlist.remove([animal.noticeNo])
      else device.wishlist.add([{ animal }])
      return settle()
    },

    fireTimers() {
      for (const timer of [...device.timers]) {
        device.timers.delete(timer)
        timer.callback()
      }
      return settle()
    },

    waiting: kind => device.calls.find(call => call.kind === kind),
  }

  function portsOf({ timers, calls, disk }) {
    const onDisk =
      (operation, act) =>
      async (key, ...rest) => {
        await device.onDisk(operation, key)
        return act(key, ...rest)
      }

    const hold =
      kind =>
      (...args) =>
        new Promise((resolve, reject) => {
          const end = finish => value => {
            if (calls.includes(call)) calls.splice(calls.indexOf(call), 1)
            finish(value)
            return settle()
          }
          const fail = (error = new Error('No answer')) => end(reject)(error)
          const call = { kind, args, answer: end(resolve), fail }
          calls.push(call)
          onCall?.(call)
        })

    return {
      storage: {
        getItem: onDisk('read', key => disk.get(key) ?? null),
        setItem: onDisk('write', (key, value) => void disk.set(key, value)),
        removeItem: onDisk('write', key => void disk.delete(key)),
      },
      transport: Object.fromEntries(['list', 'send', 'merge'].map(kind => [kind, hold(kind)])),
      clock: {
        now: device.now,
        after(ms, callback) {
          const timer = { ms, callback }
          timers.add(timer)
          return () => timers.delete(timer)
        },
      },
      report: problem => device.problems.push(problem),
    }
  }

  return device
}
