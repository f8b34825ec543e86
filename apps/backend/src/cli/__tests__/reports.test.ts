import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { joinFeed, joinMany } from '../../__tests__/support/feed'
import { spawnCli, startTestServer } from '../../__tests__/support/server'

let server

beforeAll(async () => {
  server = await startTestServer({ synced: false })
})
afterAll(() => server.close())

async function adoption(...args) {
  const child = spawnCli(args, {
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

const reports = (...args) => adoption('reports', ...args)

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

test('it shows a rewritten post as it was reported, and reviews comments', async () => {
  const [author, reader] = await joinMany(server, 2)
  const post = await author.post({ text: 'Before' })
  const comment = await author.comment(post, 'Rude\u001b[2J')
  await reader.report(post)
  await reader.reportComment(comment)
  await author.call('PATCH', `/posts/${post.id}`, { text: 'After' })

  const { out } = await reports()
  expect(out).toMatch(/Text +"After"[^]*Text when reported +"Before"/)
  expect(out).toContain(`${comment.id}  comment on ${post.id}`)
  expect(out).toContain(String.raw`"Rude\u001b[2J"`)

  expect(await adoption('comments', 'keep', comment.id)).toMatchObject({ code: 0 })
  expect((await adoption('comments', 'list', author.nickname)).out).toContain(comment.id)
  expect(await adoption('comments', 'remove', comment.id)).toMatchObject({ code: 0 })
  expect(await reader.read(post)).toMatchObject({ commentCount: 0 })
})

test('it suspends and reinstates a member, by nickname as typed or by id', async () => {
  const member = await joinFeed(server, { nickname: '보리 Mum' })
  const post = await member.post()

  await adoption('members', 'suspend', '보리 mum'.normalize('NFD'))
  expect((await adoption('members')).out).toContain(`"보리 Mum" (${member.id}), since`)
  expect((await member.like(post)).status).toBe(403)

  await adoption('members', 'reinstate', member.id)
  expect((await member.like(post)).status).toBe(200)
  const unknown = await adoption('members', 'suspend', 'nobody')
  expect(unknown).toMatchObject({ code: 1, error: 'No such member\n' })
})
