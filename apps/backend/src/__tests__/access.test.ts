import { api } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { allRoutes } from '../routes'
import { accessTable, sendAs } from './support/access'
import { getAnimal } from './support/animals'
import { joinMany } from './support/feed'
import { OPERATOR_TOKEN, startTestServer } from './support/server'

let server, animal

beforeAll(async () => {
  server = await startTestServer()
  const { noticeNo } = server.standIn.insertAnimal()
  await server.sync()
  animal = await getAnimal(server, noticeNo)
})
afterAll(() => server.close())

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`

test('the table holds every route that is declared, and every route that is served', () => {
  const listed = Object.keys(accessTable).sort()
  const served = allRoutes(server.services).map(({ endpoint }) => endpoint)
  expect(listed).toEqual(Object.values(api).map(nameOf).sort())
  expect(listed).toEqual(served.map(nameOf).sort())
})

test.each(Object.entries(accessTable))('%s', async (route, [expected, prepare]) => {
  const [owner, other] = await joinMany(server, 2)
  const tokens = { guest: null, other: other.token, operator: OPERATOR_TOKEN, owner: owner.token }
  const statuses = {}
  for (const [round, [caller, token]] of Object.entries(tokens).entries()) {
    const { secret, ...call } = (await prepare?.({ server, animal, owner, other, round })) ?? {}
    const { status, text } = await sendAs(server, route, token, call)
    statuses[caller] = status
    if (secret) expect(text.includes(secret), `${caller} sees it`).toBe(caller === 'owner')
  }
  expect(statuses).toEqual(expected)
})
