import { addDays, koreaDay } from '@adoption/shared'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { arbitraryFilter } from '../../../../../../packages/shared/src/filter/__tests__/arbitrary-filter'
import { newMember, numbersOf } from '../../../__tests__/support/alerts'
import { ask, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

let server

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const listed = filter => walkAnimals(server, filter)

async function anySearch() {
  const { facets } = await ask(server, '/facets')
  const known = Object.entries(facets).map(([name, counts]) => [name, counts.map(it => it.value)])
  return arbitraryFilter({
    ...Object.fromEntries(known),
    q: ['white', '고양이', '믹스', 'small dog', '경기'],
    days: [-1, 0, 1].map(days => addDays(koreaDay(new Date()), days)),
  })
}

test('a member is alerted, once, to exactly the new animals that one of their searches would list', async () => {
  const members = [await newMember(server), await newMember(server), await newMember(server)]
  const ownSearches = fc.array(await anySearch(), { maxLength: 4 })
  const likes = fc.subarray(server.standIn.animals(), { minLength: 6, maxLength: 12 })
  const told = { yes: 0, no: 0 }

  async function subscribeAnew(member, searches) {
    for (const { id } of (await member.call('GET', '/subscriptions')).body.items) {
      await member.call('DELETE', `/subscriptions/${id}`)
    }
    for (const filter of searches) {
      const { status, body } = await member.call('POST', '/subscriptions', { filter })
      expect(body.error?.code ?? status).toBeOneOf([201, 'subscription_exists'])
    }
    await member.call('POST', '/notifications/read')
  }

  const holds = fc.asyncProperty(
    fc.tuple(...members.map(() => ownSearches)),
    likes,
    async (searches, rows) => {
      for (const [index, member] of members.entries()) await subscribeAnew(member, searches[index])
      const arrived = rows.map(
        ({ desertionNo, noticeNo, happenDt, noticeSdt, noticeEdt, updTm, ...fields }) =>
          server.standIn.insertAnimal({ fields })
      )
      await server.sync('recent')

      for (const [index, member] of members.entries()) {
        const shown = new Set(numbersOf((await Promise.all(searches[index].map(listed))).flat()))
        const expected = numbersOf(arrived).filter(noticeNo => shown.has(noticeNo))
        expect(numbersOf((await member.inbox()).filter(({ read }) => !read))).toEqual(expected)
        told.yes += expected.length
        told.no += arrived.length - expected.length
      }
    }
  )
  await fc.assert(holds, { seed: 19, numRuns: 20, endOnFailure: true })
  expect(Math.min(told.yes, told.no)).toBeGreaterThan(50)
})
