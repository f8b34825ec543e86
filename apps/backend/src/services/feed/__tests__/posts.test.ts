import { randomUUID } from 'node:crypto'
import { api } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import {
  failureOf,
  filesOf,
  joinFeed,
  joinMany,
  readPages,
  tickingClock,
} from '../../../__tests__/support/feed'
import { passAnHourOfLimits } from '../../../__tests__/support/limits'
import { startTestServer } from '../../../__tests__/support/server'
import { comments, likes } from '../../../db/schema/feed'

const clock = tickingClock()
let server, mina, joon, frozenAt

beforeAll(async () => {
  server = await startTestServer({ now: () => frozenAt ?? clock.now() })
  ;[mina, joon] = await joinMany(server, 2)
})
afterAll(() => server.close())

const idsOf = items => items.map(({ id }) => id)
const uploads = count => Promise.all(Array.from({ length: count }, () => mina.upload()))

test('a guest reads a new post at the top, with its photos in order and its animal', async () => {
  const [animal] = (await server.call('GET', '/animals')).body.items
  const imageUrls = await uploads(5)
  const text = ' 우리 집에 온 날\n<b>첫날</b> '
  await mina.post({ imageUrls, text: text.normalize('NFD'), linkedNoticeNo: animal.noticeNo })

  const { body } = await server.call('GET', '/posts')

  expect(api.listPosts.response.parse(body)).toEqual(body)
  expect(body.items[0]).toMatchObject({
    authorId: mina.id,
    authorNickname: mina.nickname,
    text: text.trim(),
    imageUrls,
    linkedNoticeNo: animal.noticeNo,
    linkedAnimal: { breed: animal.breed },
    likeCount: 0,
    commentCount: 0,
    liked: false,
    hidden: false,
    editedAt: null,
  })
})

test('a post needs 1 to 5 different photos, at most 1,000 characters and a known animal', async () => {
  const six = await uploads(6)
  const imageUrls = six.slice(0, 1)
  const family = '👨‍👩‍👧‍👦'
  for (const body of [
    { imageUrls: [] },
    { imageUrls: six },
    { imageUrls: [six[0], six[0]] },
    { imageUrls, text: family.repeat(1001) },
    { imageUrls, text: `a${'\u0301'.repeat(100_000)}` },
    { imageUrls, linkedNoticeNo: 'unknown' },
  ]) {
    expect(failureOf(await mina.call('POST', '/posts', body))).toEqual([400, 'invalid_request'])
  }
  const text = family.repeat(1000)
  expect((await mina.post({ imageUrls, text })).text).toBe(text)
})

test('a repeated call makes one post, and nobody else can use its id', async () => {
  const fields = { id: randomUUID(), imageUrls: await uploads(2) }
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => mina.post(fields)))

  expect(repeats).toEqual([first, first])
  const taken = await joon.call('POST', '/posts', { ...fields, imageUrls: [await joon.upload()] })
  expect(failureOf(taken)).toEqual([403, 'forbidden'])
})

test('pages hold each post once, through equal times, new posts and deletions', async () => {
  const author = await joinFeed(server)
  const oldest = await author.post()
  frozenAt = clock.now()
  const tied = await Promise.all([1, 2, 3, 4].map(() => author.post()))
  frozenAt = undefined
  const expected = [...idsOf(tied).sort().reverse(), oldest.id]
  expect(idsOf(await readPages(author.call, '/me/posts', 2))).toEqual(expected)

  const { nextCursor } = (await server.call('GET', '/posts?limit=2')).body
  await author.call('DELETE', `/posts/${expected[1]}`)
  await author.post()

  const { items } = (await server.call('GET', `/posts?limit=3&cursor=${nextCursor}`)).body
  expect(idsOf(items)).toEqual(expected.slice(2))
  expect(failureOf(await server.call('GET', '/posts?cursor=1_x'))).toEqual([400, 'invalid_cursor'])
})

test('an edit changes only what it names, and removes the files of a dropped photo', async () => {
  const [animal] = (await server.call('GET', '/animals')).body.items
  const [kept, dropped, added] = await uploads(3)
  const post = await mina.post({ imageUrls: [kept, dropped], linkedNoticeNo: animal.noticeNo })
  const edit = async changes => (await mina.call('PATCH', `/posts/${post.id}`, changes)).body

  expect(await edit({ text: 'Renamed' })).toEqual({
    ...post,
    text: 'Renamed',
    editedAt: expect.any(String),
  })
  expect(await edit({ imageUrls: [added, kept], linkedNoticeNo: null })).toMatchObject({
    text: 'Renamed',
    imageUrls: [added, kept],
    linkedAnimal: null,
  })
  expect(await filesOf(server, dropped)).toEqual([])
  expect((await edit({})).error.code).toBe('invalid_request')
})

test('deleting a post removes its comments, likes and files', async () => {
  const post = await mina.post({ imageUrls: await uploads(2) })
  await joon.like(post)
  await joon.comment(post)

  expect((await mina.call('DELETE', `/posts/${post.id}`)).status).toBe(204)

  const { db } = server.services.context
  expect([await db.$count(likes), await db.$count(comments)]).toEqual([0, 0])
  for (const url of post.imageUrls) expect(await filesOf(server, url)).toEqual([])
  for (const path of [`/posts/${post.id}`, ...post.imageUrls]) {
    expect((await server.call('GET', path)).status).toBe(404)
  }
})

test('every write needs a nickname', async () => {
  const nameless = await joinFeed(server, { nickname: null })
  const post = await mina.post()
  const answers = await Promise.all([
    nameless.send('photo'),
    nameless.call('POST', '/posts', { imageUrls: post.imageUrls }),
    nameless.call('POST', `/posts/${post.id}/comments`, { text: 'Hello' }),
    nameless.like(post),
    nameless.report(post),
  ])
  expect(answers.map(failureOf)).toEqual(Array(5).fill([403, 'nickname_required']))
})

test("a member's limit holds back that member's writes of that kind, for an hour", async () => {
  const eager = await joinFeed(server)
  const post = await mina.post()
  for (let sent = 0; sent < 30; sent++) {
    expect((await eager.report(post)).status).toBe(204)
  }

  expect(failureOf(await eager.report(post))).toEqual([429, 'rate_limited'])
  expect((await eager.like(post)).status).toBe(200)
  expect((await joon.report(post)).status).toBe(204)
  await passAnHourOfLimits(server)
  expect((await eager.report(post)).status).toBe(204)
})
