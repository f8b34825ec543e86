import { getAnimal, walkAnimals } from '@adoption/backend/__tests__/support/animals'
import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { addDays, animalFilterSchema, countdown, koreaDay } from '@adoption/shared'
import axios, { AxiosError } from 'axios'
import * as fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'
import { connection } from '@/lib/network/connection'
import { useToday } from '@/store/device/today'
import { keepAnimals, keysOf, savedAnimals } from '../copies'
import { checkFreshness, useFreshness } from '../freshness'
import { createReader } from './support/reader'

const address = vi.hoisted(() => ({ serverUrl: '' }))
vi.mock('@/lib/network/server-url', () => address)
vi.mock('@/lib/platform/on-foreground', () => ({}))
vi.mock('@react-native-async-storage/async-storage', () => import('./support/disk'))

const STEPS = Number(process.env.LIST_STEPS ?? 300)
const SEED = Number(process.env.LIST_SEED ?? 1)
const DAY_MS = 86_400_000

const queries = [
  {},
  { sort: 'endingSoon' },
  { sort: 'endingSoon', stage: 'endsSoon' },
  { sort: 'longestWaiting', kind: 'dog' },
  { sort: 'endingSoon', stage: 'any' },
]

const weights = { scroll: 24, sync: 8, minute: 8, detail: 3, online: 4, offline: 2 }
const rare = ['top', 'pull', 'midnight', 'relaunch', 'filter', 'filter']
const actions = [...Object.entries(weights).flatMap(([name, n]) => Array(n).fill(name)), ...rare]
const dice = fc.array(fc.noBias(fc.nat(999)), { minLength: 6, maxLength: 6 })
const steps = fc.sample(fc.tuple(fc.noBias(fc.constantFrom(...actions)), dice), {
  seed: SEED,
  numRuns: STEPS,
})

/** By its badges, and not by the matcher that the list uses. */
function fits(animal, { kind, stage }, today) {
  const urgency = countdown(animal, today)?.urgency
  const stages = {
    any: true,
    inCare: !!urgency,
    endsSoon: ['endsSoon', 'lastDay'].includes(urgency),
  }
  return stages[stage] && ['all', animal.kind].includes(kind)
}

const facts = ({ noticeNo, status, noticeEnd }) => `${noticeNo} ${status} ${noticeEnd}`

test(
  `no animal is doubled, skipped or shown against its filter in ${STEPS} steps`,
  { timeout: 60_000 + STEPS * 500 },
  async () => {
    let time = Date.parse('2027-03-01T03:00:00Z')
    const now = () => new Date(time++)
    const server = await startTestServer({ now, standIn: { animals: 150, days: 12 } })
    onTestFinished(() => server.close())
    address.serverUrl = server.url
    useToday.setState(koreaDay(now()))

    const isCutOff = () => !connection.getState().deviceOnline
    axios.interceptors.request.use(config =>
      isCutOff() ? Promise.reject(new AxiosError()) : config
    )
    const check = () => checkFreshness().catch(() => {})
    let query = queries[0]
    const regions = (await server.call('GET', '/regions')).body
    const reader = createReader(regions, animalFilterSchema.parse(query))
    const pick = die => reader.state().animals.at(die % reader.state().animals.length)

    const play = {
      scroll: ([cards]) => reader.scroll(1 + (cards % 12)),
      top: reader.toTop,
      minute: check,
      relaunch: reader.launch,
      filter: ([die]) =>
        reader.open(animalFilterSchema.parse((query = queries[die % queries.length]))),
      offline: () => connection.setState({ deviceOnline: false }),
      online() {
        connection.setState({ deviceOnline: true })
        return check()
      },
      pull() {
        reader.toTop()
        return reader.list.reload()
      },
      midnight() {
        time += DAY_MS
        useToday.setState(koreaDay(now()))
      },
      async detail([die]) {
        if (isCutOff() || !pick(die)) return
        const { syncedAt, ...animal } = await getAnimal(server, pick(die).noticeNo)
        keepAnimals([animal], syncedAt)
      },
      async sync([added, days, ...chosen]) {
        for (let count = added % 5; count > 0; count--) server.standIn.insertAnimal()
        for (const die of chosen.filter(pick)) {
          const number = pick(die >> 1).displayNoticeNo
          if (die % 2) server.standIn.setStatus(number, 'adopted')
          else server.standIn.setNoticeEnd(number, addDays(koreaDay(now()), days % 14))
        }
        await server.sync()
      },
    }

    const met = { waiting: 0, offline: 0, current: 0, deep: 0 }
    async function judge() {
      const today = useToday.getState()
      const { animals, total, waiting, hasMore } = reader.state()
      const shown = keysOf(animals)
      const passed = reader.seen.filter(key => shown.includes(key))
      expect(shown).toEqual([...new Set(shown)])
      expect(reader.seen).toEqual([...new Set(reader.seen)])
      expect(shown.slice(0, passed.length)).toEqual(passed)
      expect(animals.filter(animal => !fits(animal, reader.filter, today))).toEqual([])
      if (!hasMore) expect(shown.length + waiting).toBe(total)
      if (waiting > 0) met.waiting++
      if (passed.length > 40) met.deep++

      if (isCutOff()) {
        met.offline++
        expect(total).toBe(savedAnimals().filter(each => fits(each, reader.filter, today)).length)
      } else if (
        useFreshness.getState().edition === server.services.catalogue.freshness().edition
      ) {
        met.current++
        const truth = await walkAnimals(server, { ...query, today })
        expect(total).toBe(truth.length)
        expect(truth.map(facts)).toEqual(expect.arrayContaining(animals.map(facts)))
        const unseen = keysOf(truth).filter(key => !passed.includes(key))
        const ahead = shown.slice(passed.length)
        expect(ahead).toEqual(unseen.slice(waiting, waiting + ahead.length))
        if (reader.seen.length === 0) expect(waiting).toBe(0)
      }
    }

    await reader.launch()
    for (const [index, [action, thrown]] of steps.entries()) {
      const checks = vi.spyOn(axios, 'request')
      await play[action](thrown)
      await reader.list.catchUp()
      // A page that tells of a sync has started a check, and the list then follows.
      await Promise.allSettled(checks.mock.results.map(({ value }) => value))
      await reader.list.catchUp()
      checks.mockRestore()
      await judge().catch(cause => {
        throw new Error(`Step ${index}, ${action}, ${JSON.stringify(query)}`, { cause })
      })
    }
    expect(Math.min(...Object.values(met))).toBeGreaterThan(0)
  }
)
