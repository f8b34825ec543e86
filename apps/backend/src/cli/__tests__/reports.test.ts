import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { joinMany } from '../../__tests__/support/feed'
import { spawnCli, startTestServer } from '../../__tests__/support/server'

let server

beforeAll(async () => {
  server = await startTestServer({ synced: false })
})
afterAll(() => server.close())

async function reports(...args) {
  const child = spawnCli(['reports', ...args], {
    ...server.settings,
    PORT: new URL(server.url).port,
  })
  const [out, error, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ])
  return { out, error, code }
}

test('it lists, restores and removes through the running server', async () => {
  const [author, ...reporters] = await joinMany(server, 4)
  const fine = await author.post({ text: '우리 강아지' })
  const bad = await author.post({ text: 'Buy\u001b[2J\u009b\u202e\r\n  Report  none' })
  for (const member of reporters) {
    await member.report(fine)
    await member.report(bad, 'Sells\u0007 dogs')
  }

  const { out } = await reports()
  expect(out).toContain(`${fine.id}  hidden`)
  expect(out).toContain('"우리 강아지"')
  expect(out).toContain(String.raw`"Buy\u001b[2J\u009b\u202e\r\n  Report  none"`)
  expect(out).toContain(String.raw`"Sells\u0007 dogs" from "${reporters[0].nickname}"`)
  expect(out).toContain(`Photo   ${server.url}/media/`)

  expect(await reports('restore', fine.id)).toMatchObject({ code: 0 })
  expect(await reports('remove', bad.id)).toMatchObject({ code: 0 })
  expect((await author.call('GET', '/me/posts')).body.items).toEqual([fine])
  expect(await reports('remove', bad.id)).toMatchObject({ code: 1, error: 'No such post\n' })
  expect((await reports('list')).out).toBe('Posts to review: 0\n')
})
