import { afterAll, beforeAll, expect, test } from 'vitest'
import { failureOf, joinMany, readPages } from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'

let server

beforeAll(async () => {
  server = await startTestServer({ synced: false })
})
afterAll(() => server.close())

const authorsIn = async (reader, path) =>
  (await readPages(reader.call, path, 1)).map(({ authorId }) => authorId)
const blocksOf = async member => (await member.call('GET', '/blocks')).body.items

test('a block parts two members in both directions, and nobody else', async () => {
  const members = await joinMany(server, 3)
  const [mina, joon, sora] = members
  const posts = new Map()
  for (const member of members) posts.set(member, await member.post())
  const shared = posts.get(sora)
  for (const member of members) await member.comment(shared)

  await mina.block(joon)

  for (const [reader, other] of [
    [mina, joon],
    [joon, mina],
  ]) {
    const path = `/posts/${posts.get(other).id}`
    const answers = await Promise.all([
      reader.call('GET', path),
      reader.call('GET', `${path}/comments`),
      reader.call('POST', `${path}/comments`, { text: 'Hello' }),
      reader.like(posts.get(other)),
    ])
    expect(answers.map(failureOf)).toEqual(Array(4).fill([404, 'not_found']))
    for (const list of ['/posts', `/posts/${shared.id}/comments`]) {
      expect((await authorsIn(reader, list)).sort()).toEqual([reader.id, sora.id].sort())
    }
    expect(await reader.read(shared)).toMatchObject({ commentCount: 2 })
    expect((await reader.report(posts.get(other))).status).toBe(204)
  }
  for (const reader of [sora, server]) expect(await authorsIn(reader, '/posts')).toHaveLength(3)
  expect(await sora.read(shared)).toMatchObject({ commentCount: 3 })
})

test("a comment is not left in public, out of reach of a post's author whom its writer blocks", async () => {
  const [mina, joon, sora] = await joinMany(server, 3)
  const post = await mina.post()
  for (const member of [joon, sora]) await member.comment(post)
  const expectShown = async (reader, writers) => {
    const ids = writers.map(({ id }) => id)
    expect(await authorsIn(reader, `/posts/${post.id}/comments`)).toEqual(ids)
    expect((await reader.call('GET', `/posts/${post.id}`)).body.commentCount).toBe(ids.length)
  }

  await joon.block(mina)
  for (const reader of [mina, sora, server]) await expectShown(reader, [sora])

  await joon.call('DELETE', `/blocks/${mina.id}`)
  await mina.block(joon)
  for (const reader of [sora, server]) await expectShown(reader, [joon, sora])
})

test('only the member who blocked sees the block and can lift it', async () => {
  const [mina, joon] = await joinMany(server, 2)
  const post = await mina.post()
  await Promise.all([mina.block(joon), mina.block(joon)])
  expect(await blocksOf(mina)).toMatchObject([{ id: joon.id, nickname: joon.nickname }])
  expect(await blocksOf(joon)).toEqual([])

  await joon.call('DELETE', `/blocks/${mina.id}`)
  expect(await joon.read(post)).toHaveProperty('error')
  await mina.call('DELETE', `/blocks/${joon.id}`)
  expect(await joon.read(post)).toEqual(post)
})

test('a block needs another member, and goes with their account', async () => {
  const [mina, joon] = await joinMany(server, 2)
  expect(failureOf(await mina.block(mina))).toEqual([400, 'invalid_request'])
  await mina.block(joon)
  await joon.call('DELETE', '/me')
  expect(await blocksOf(mina)).toEqual([])
  expect(failureOf(await mina.block(joon))).toEqual([404, 'not_found'])
})
