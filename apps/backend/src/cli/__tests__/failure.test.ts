import { expect, test } from 'vitest'
import { describeFailure } from '../failure'

test('a host that refuses on each of its addresses is named, though Node gives no message', () => {
  const tries = ['::1', '127.0.0.1'].map(host => new Error(`connect ECONNREFUSED ${host}:5432`))
  expect(describeFailure(new AggregateError(tries))).toBe('connect ECONNREFUSED ::1:5432')
})
