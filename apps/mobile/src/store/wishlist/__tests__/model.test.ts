import { connect, signIn } from '@adoption/backend/__tests__/support/members'
import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { emptyWishlists } from '@adoption/backend/__tests__/support/wishlist'
import * as fc from 'fast-check'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { createTime } from './support/device'
import { createWorld } from './support/world'

const address = vi.hoisted(() => ({ serverUrl: '' }))
vi.mock('@/lib/network/server-url', () => address)

const SEQUENCES = Number(process.env.WISHLIST_SEQUENCES ?? 60)
const SEED = Number(process.env.WISHLIST_SEED ?? 1)

const weights = {
  tap: 10,
  answerArrives: 10,
  requestArrives: 7,
  tapOnGoodNetwork: 3,
  giveUp: 5,
  eventArrives: 4,
  wait: 3,
  signIn: 3,
  goOnline: 2,
  signOut: 1,
  restart: 1,
  tapWhileStarting: 1,
  goOffline: 2,
  loseEvent: 1,
  changeClock: 2,
}

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))
  ),
  device: fc.nat(2),
  index: fc.nat(59),
})

const clocks = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 3, maxLength: 3 })

const sequence = fc
  .tuple(fc.subarray([0, 1, 2], { minLength: 1 }), fc.array(step, { maxLength: 60, size: 'max' }))
  .map(([signedIn, steps]) => [
    ...signedIn.map(device => ({ action: 'signIn', device, index: 0 })),
    ...steps,
  ])

const time = createTime(Date.now())
let server, members, animals, knownAnimals

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(time.now) })
  address.serverUrl = server.url
  members = []
  for (const email of ['ara@example.com', 'bom@example.com']) {
    const member = await signIn(server, email)
    members.push({ ...member, socket: await connect(server, member.token) })
  }
  // So few that the devices keep colliding, and one that the server refuses.
  const { items } = (await server.call('GET', '/animals?limit=3')).body
  knownAnimals = items.map(animal => animal.noticeNo)
  animals = [...items, ...items, { ...items[0], noticeNo: 'unlisted' }]
})

afterAll(async () => {
  for (const { socket } of members) socket.close()
  await server.close()
})

test(
  `three devices and the server follow the model through ${SEQUENCES} sequences`,
  { timeout: 60_000 + SEQUENCES * 2000 },
  async () => {
    expect(knownAnimals).toHaveLength(3)
    let contests = 0
    await fc.assert(
      fc.asyncProperty(clocks, sequence, async (hoursWrong, steps) => {
        await emptyWishlists(server)
        const world = await createWorld({ members, animals, knownAnimals, time, hoursWrong })
        for (const step of steps) await world.play(step)
        contests += await world.converge()
      }),
      { numRuns: SEQUENCES, seed: SEED, includeErrorInReport: true }
    )
    expect(contests).toBeGreaterThan(SEQUENCES / 10)
  }
)
