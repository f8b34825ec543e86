import { randomUUID } from 'node:crypto'
import * as fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import {
  failureOf,
  filesOf,
  joinMany,
  readPages,
  tickingClock,
} from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'

let server, members, mina, joon

beforeAll(async () => {
  server = await startTestServer({ now: tickingClock().now, synced: false })
  members = await joinMany(server, 4)
  ;[mina, joon] = members
})
afterAll(() => server.close())

const commentsOf = post => readPages(server.call, `/posts/${post.id}/comments`, 2)

test('a like counts once however often it is sent, and shows only to its member', async () => {
  const post = await mina.post()
  const answers = []
  for (const liked of [false, true, true]) answers.push((await joon.like(post, liked)).body)

  expect(answers.map(({ likeCount }) => likeCount)).toEqual([0, 1, 1])
  expect((await joon.call('GET', '/posts')).body.items[0]).toMatchObject(answers[2])
  expect(await mina.read(post)).toMatchObject({ liked: false, likeCount: 1 })
  expect((await joon.like(post, false)).body).toEqual({ liked: false, likeCount: 0 })
})

test('the count is the number of members who like, whatever arrives at once', async () => {
  const post = await mina.post()
  const taps = fc.array(fc.tuple(fc.nat(members.length - 1), fc.boolean()), { minLength: 8 })
  await fc.assert(
    fc.asyncProperty(taps, async all => {
      const answers = await Promise.all(all.map(([who, liked]) => members[who].like(post, liked)))
      expect(answers.filter(({ status }) => status !== 200)).toEqual([])
      const views = await Promise.all(members.map(member => member.read(post)))
      expect(views[0].likeCount).toBe(views.filter(view => view.liked).length)
    }),
    { seed: 7, numRuns: 15 }
  )
})

test('comments are paged oldest first, counted, and stored once when repeated', async () => {
  const post = await mina.post()
  const written = []
  for (const text of ['하나', '둘', '셋', '넷']) written.push(await joon.comment(post, text))
  const id = randomUUID()
  const [last] = await Promise.all([1, 2, 3].map(() => mina.comment(post, '다섯', { id })))

  expect(await commentsOf(post)).toEqual([...written, last])
  expect(last).toMatchObject({ id, postId: post.id, authorNickname: mina.nickname })
  expect((await mina.read(post)).commentCount).toBe(5)
})

test('a comment has 1 to 300 characters as a reader counts them', async () => {
  const post = await mina.post()
  for (const text of ['', ' \n', '\u200b\u3164', '가'.repeat(301), 'a\0']) {
    const answer = await joon.call('POST', `/posts/${post.id}/comments`, { text })
    expect(failureOf(answer)).toEqual([400, 'invalid_request'])
  }
  const longest = '강'.repeat(300)
  expect((await joon.comment(post, longest.normalize('NFD'))).text).toBe(longest)
})

test("a comment is deleted once, by its author or the post's and by nobody else", async () => {
  const post = await mina.post()
  const [kept, gone] = [await joon.comment(post), await joon.comment(post)]
  const path = `/posts/${post.id}/comments/${gone.id}`

  expect(failureOf(await members[2].call('DELETE', path))).toEqual([403, 'forbidden'])
  const answers = await Promise.all([1, 2].map(() => joon.call('DELETE', path)))

  expect(answers.map(({ status }) => status).sort()).toEqual([204, 404])
  expect(await commentsOf(post)).toEqual([kept])
  expect((await mina.read(post)).commentCount).toBe(1)
  expect((await mina.call('DELETE', `/posts/${post.id}/comments/${kept.id}`)).status).toBe(204)
  expect((await mina.read(post)).commentCount).toBe(0)
})

test("deleting an account removes all that it wrote, and corrects others' counts", async () => {
  const [leaver] = await joinMany(server, 1)
  const [theirs, other, unused] = [await leaver.post(), await mina.post(), await leaver.upload()]
  for (const member of [leaver, joon]) {
    await member.like(other)
    await member.like(theirs)
  }
  await leaver.comment(other)
  await leaver.comment(other)
  const kept = await joon.comment(other)

  expect((await leaver.call('DELETE', '/me')).status).toBe(204)

  expect(await mina.read(other)).toMatchObject({ likeCount: 1, commentCount: 1 })
  expect(await commentsOf(other)).toEqual([kept])
  expect((await server.call('GET', `/posts/${theirs.id}`)).status).toBe(404)
  for (const url of [...theirs.imageUrls, unused]) expect(await filesOf(server, url)).toEqual([])
  expect(await filesOf(server, other.imageUrls[0])).toHaveLength(3)
})

test('members who leave at once, in the middle of writing, leave exact counts', async () => {
  const leavers = await joinMany(server, 4)
  const stays = await mina.post()
  const posts = [stays, ...(await Promise.all(leavers.map(leaver => leaver.post())))]
  const writeEverywhere = member =>
    posts.flatMap(post => [
      member.like(post),
      member.call('POST', `/posts/${post.id}/comments`, { text: 'Bye' }),
    ])
  await Promise.all(leavers.slice(0, 2).flatMap(writeEverywhere))

  const answers = await Promise.all([
    ...leavers.flatMap(leaver => [...writeEverywhere(leaver), leaver.call('DELETE', '/me')]),
    ...writeEverywhere(joon),
  ])

  expect(answers.filter(({ status }) => status >= 500)).toEqual([])
  expect(await mina.read(stays)).toMatchObject({ likeCount: 1, commentCount: 1 })
})
