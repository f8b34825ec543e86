import { expect, test } from 'vitest'
import { dueScope } from '../schedule'

const now = new Date('2027-03-10T03:00:00Z')
const today = '2027-03-10'

test('a full sync that always fails late cannot spend 2,500 calls in a day', () => {
  const state = { lastGood: null, lastFullDay: '2027-03-09', callsDay: today, calls: 0 }
  const scopes = []
  for (let scope; (scope = dueScope(state, now, 0));) {
    scopes.push(scope)
    state.calls += scope === 'full' ? 130 : 20
  }
  expect(state.calls).toBeLessThan(2500)
  expect(scopes.filter(scope => scope === 'recent').length).toBeGreaterThanOrEqual(48)
})

test("yesterday's calls do not count", () => {
  const state = { lastGood: null, lastFullDay: null, callsDay: '2027-03-09', calls: 2400 }
  expect(dueScope(state, now, 0)).toBe('full')
})
