import { once } from 'node:events'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { connect, requestCode, signIn, submitCode } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'

let first, second
beforeAll(async () => {
  first = await startTestServer({ synced: false })
  second = await first.startAnother()
})
afterAll(() => first.close())

it("takes one server's code and token at the other", async () => {
  await requestCode(first, 'a@example.com')
  const code = await first.standIn.mailbox.codeFor('a@example.com')
  const { token } = (await submitCode(second, 'a@example.com', code)).body
  expect((await first.call('GET', '/me', { token })).status).toBe(200)
})

it('counts the codes of both against one limit', async () => {
  const servers = [first, second, first, second, first, second, first, second]
  const answers = await Promise.all(servers.map(server => requestCode(server, 'b@example.com')))
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(3)
})

it('makes devices reconnect when their server may have missed events', async () => {
  const { id, token } = await signIn(first, 'c@example.com')
  const dropped = once(await connect(second, token), 'disconnect')
  await first.services.context.database.executeSql(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN "socket.io%'`)
  expect((await dropped)[0]).toBe('transport close')

  const socket = await connect(second, token)
  first.services.realtime.send(id, 'note', 'again')
  expect(await once(socket, 'note')).toEqual(['again'])
})
