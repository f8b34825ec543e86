import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'
import { createLog } from '../log'
import { requestCode, submitCode } from '../../__tests__/support/members'
import { OPERATOR_TOKEN, startTestServer } from '../../__tests__/support/server'

const EMAIL = 'private.person@example.com'

test('the log names each failure, and holds no key, token, code or address', async () => {
  const lines = []
  const log = createLog('debug', { write: line => lines.push(line) })
  const server = await startTestServer({ log })
  onTestFinished(() => server.close())
  const { standIn, services } = server

  await requestCode(server, EMAIL)
  const code = await standIn.mailbox.codeFor(EMAIL)
  const { token } = (await submitCode(server, EMAIL, code)).body
  await server.call('GET', '/auth/callback/kakao?state=private-state&code=private-code')
  standIn.setFault({ kind: 'unknownKey' })
  await server.call('POST', '/operator/sync', { token: OPERATOR_TOKEN })

  // A failed query's error quotes all its values.
  await services.context.db.execute(sql`drop table allowances, device_tokens`)
  const failures = [
    await requestCode(server, EMAIL),
    await server.call('POST', '/device-tokens', {
      token,
      body: { token: 'private-device', platform: 'ios' },
    }),
  ]

  const entries = lines.map(line => JSON.parse(line))
  expect(entries).toContainEqual(expect.objectContaining({ msg: 'The sync failed' }))
  for (const { error } of failures.map(({ body }) => body)) {
    expect(error).toMatchObject({ code: 'internal', message: 'Something went wrong' })
    expect(entries.find(({ requestId }) => requestId === error.requestId)).toMatchObject({
      method: 'POST',
      err: { message: expect.stringContaining('does not exist') },
    })
  }
  const logged = JSON.stringify(entries.map(({ time, ...entry }) => entry))
  const key = server.settings.PROVIDER_KEY
  const secrets = [key, encodeURIComponent(key), OPERATOR_TOKEN, token, code]
  for (const secret of [...secrets, 'private', '127.0.0.1']) expect(logged).not.toContain(secret)
})
