import { api } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { failureOf, filesOf, inFeed, joinMany, readPages } from '../../../__tests__/support/feed'
import { OPERATOR_TOKEN, startTestServer } from '../../../__tests__/support/server'

let server, author, reader, reporters, operator

beforeAll(async () => {
  server = await startTestServer({ synced: false })
  ;[author, reader, ...reporters] = await joinMany(server, 5)
  operator = inFeed(server, { token: OPERATOR_TOKEN })
})
afterAll(() => server.close())

const reportAll = (post, members = reporters) => Promise.all(members.map(each => each.report(post)))
const listedIn = async (member, path, { id }) =>
  (await readPages(member.call, path, 2)).find(post => post.id === id)
const toReview = post => listedIn(operator, '/operator/reports', post)
const restore = post => operator.call('POST', `/operator/posts/${post.id}/restore`)
const statusOf = async path => (await server.call('GET', path)).status

async function hiddenPost(members) {
  const post = await author.post()
  await reportAll(post, members)
  return post
}

test('repeats by two members hide nothing, though the operator sees their reports', async () => {
  const post = await author.post()
  const [first, second] = reporters
  for (const member of [first, first, second, second]) await member.report(post, 'Sells dogs')

  expect(await listedIn(reader, '/posts', post)).toEqual(post)
  const { body } = await operator.call('GET', '/operator/reports')
  expect(api.listReports.response.parse(body)).toEqual(body)
  expect((await toReview(post)).reports).toMatchObject([
    {
      postId: post.id,
      reporterId: first.id,
      reporterNickname: first.nickname,
      reason: 'Sells dogs',
    },
    { reporterNickname: second.nickname, reason: 'Sells dogs' },
  ])
})

test('reports from three members hide a post and its photos from every route', async () => {
  const post = await author.post()
  await reader.comment(post)
  await reportAll(post)
  const path = `/posts/${post.id}`

  const answers = await Promise.all([
    ...[path, `${path}/comments`, post.imageUrls[0]].flatMap(each => [
      server.call('GET', each),
      reader.call('GET', each),
    ]),
    reader.like(post),
    reader.report(post),
    reader.call('POST', `${path}/comments`, { text: 'Hello' }),
    reader.call('PATCH', path, { text: 'Mine' }),
    reader.call('DELETE', path),
  ])

  expect(answers.map(failureOf)).toEqual(Array(11).fill([404, 'not_found']))
  for (const member of [reader, author]) {
    expect(await listedIn(member, '/posts', post)).toBeUndefined()
  }
})

test('a comment deleted during a review stays deleted, and its empty lines were closed up', async () => {
  const post = await author.post()
  const comment = await reader.comment(post, `a${'\n'.repeat(290)}b`)
  expect(comment.text).toBe('a\n\nb')
  await reportAll(post)
  await reader.call('DELETE', `/posts/${post.id}/comments/${comment.id}`)
  await restore(post)
  expect(await reader.read(post)).toMatchObject({ commentCount: 0 })
})

test('its author sees it under review, and can delete it but not edit it', async () => {
  const post = await hiddenPost()
  const own = await listedIn(author, '/me/posts', post)

  expect(own).toMatchObject({ hidden: true, text: post.text })
  expect(await author.read(post)).toEqual(own)
  expect(await statusOf(own.imageUrls[0])).toBe(200)
  const edit = await author.call('PATCH', `/posts/${post.id}`, { text: 'Harmless' })
  expect(failureOf(edit)).toEqual([403, 'forbidden'])
  expect((await author.call('DELETE', `/posts/${post.id}`)).status).toBe(204)
  expect(await toReview(post)).toBeUndefined()
})

test('a restored post is not hidden again by the same reports, but is by three new ones', async () => {
  const post = await hiddenPost()
  expect((await restore(post)).status).toBe(204)
  expect(await toReview(post)).toBeUndefined()

  await reportAll(post, [...reporters, reader])
  expect(await reader.read(post)).toEqual(post)
  expect(await statusOf(post.imageUrls[0])).toBe(200)
  expect(await toReview(post)).toMatchObject({ hidden: false, reports: { length: 4 } })

  await reportAll(post, await joinMany(server, 2))
  expect(await toReview(post)).toMatchObject({ hidden: true, reports: { length: 6 } })
})

test('a restored post that is then edited can be reported afresh', async () => {
  const post = await hiddenPost()
  await restore(post)
  await author.call('PATCH', `/posts/${post.id}`, { text: 'Ask me about puppies' })
  expect(await statusOf(`/posts/${post.id}`)).toBe(200)

  await reportAll(post)

  expect(await statusOf(`/posts/${post.id}`)).toBe(404)
})

test('saving a restored post unchanged does not open it to the same three', async () => {
  const post = await hiddenPost()
  await restore(post)
  await author.call('PATCH', `/posts/${post.id}`, { text: post.text, imageUrls: post.imageUrls })
  await reportAll(post)
  expect(await statusOf(`/posts/${post.id}`)).toBe(200)
})

test('each further reason reaches the operator, and its member counts once', async () => {
  const post = await author.post()
  const reasons = ['cruelty', 'sale', 'spam']
  for (const reason of reasons) await reader.report(post, reason)

  const { hidden, reports } = await toReview(post)
  expect([hidden, reports.map(({ reason }) => reason).sort()]).toEqual([false, reasons])
})

test("an author's own report does not count", async () => {
  const post = await author.post()
  await reportAll(post, [author, ...reporters.slice(1)])
  expect(await toReview(post)).toMatchObject({ hidden: false, reports: { length: 2 } })
})

test('the operator sees the text and photos that were reported, until the review', async () => {
  const post = await author.post({ text: 'Before' })
  await reader.report(post)
  const edit = changes => author.call('PATCH', `/posts/${post.id}`, changes)
  await edit({ imageUrls: [await author.upload()] })
  const imageUrls = [await author.upload()]
  await edit({ text: 'After', imageUrls })

  const { reports, ...now } = await toReview(post)
  expect(now).toMatchObject({ text: 'After', imageUrls })
  expect(reports).toMatchObject([{ original: { text: 'Before', photoLinks: { length: 1 } } }])
  expect((await fetch(reports[0].original.photoLinks[0])).status).toBe(200)
  expect(await statusOf(post.imageUrls[0])).toBe(404)
  expect(failureOf(await edit({ imageUrls: post.imageUrls }))).toEqual([400, 'unknown_upload'])

  await restore(post)
  expect(await filesOf(server, post.imageUrls[0])).toEqual([])
  expect(await statusOf(imageUrls[0])).toBe(200)
})

test('a photo that was kept for a report is swept once its reporter has left', async () => {
  const [[leaver], post] = [await joinMany(server, 1), await author.post()]
  await leaver.report(post)
  await author.call('PATCH', `/posts/${post.id}`, { imageUrls: [await author.upload()] })
  const swept = () =>
    server.services.feed.uploads.sweep().then(() => filesOf(server, post.imageUrls[0]))

  expect(await swept()).not.toEqual([])
  await leaver.call('DELETE', '/me')
  expect(await swept()).toEqual([])
})

test('a hidden post still waits for review after its reporters have left', async () => {
  const leavers = await joinMany(server, 3)
  const post = await hiddenPost(leavers)
  for (const leaver of leavers) await leaver.call('DELETE', '/me')

  expect(await toReview(post)).toMatchObject({ hidden: true, reports: [] })
})

test('the operator can look at the photos, and removing the post removes them', async () => {
  const post = await hiddenPost()
  const [link] = (await toReview(post)).photoLinks
  expect((await fetch(link)).headers.get('content-type')).toBe('image/webp')

  expect((await operator.call('DELETE', `/operator/posts/${post.id}`)).status).toBe(204)

  expect(await listedIn(author, '/me/posts', post)).toBeUndefined()
  expect(await filesOf(server, post.imageUrls[0])).toEqual([])
  expect(failureOf(await restore(post))).toEqual([404, 'not_found'])
})

test("a comment's reports reach the operator, again after a review, and never hide its post", async () => {
  const post = await author.post()
  const comment = await reader.comment(post)
  const waiting = () => listedIn(operator, '/operator/reports/comments', comment)
  for (const member of [...reporters, ...reporters, reader]) await member.reportComment(comment)

  expect(await waiting()).toMatchObject({ ...comment, reports: { length: 3 } })
  expect(await toReview(post)).toBeUndefined()
  await reader.report(post)
  expect(await toReview(post)).toMatchObject({ hidden: false, reports: { length: 1 } })
  await restore(post)
  expect(await waiting()).toBeDefined()

  await operator.call('POST', `/operator/comments/${comment.id}/keep`)
  expect(await waiting()).toBeUndefined()
  await reporters[0].reportComment(comment)
  expect(await waiting()).toMatchObject({ reports: [{ reason: 'abuse' }] })

  await Promise.all([1, 2].map(() => operator.call('DELETE', `/operator/comments/${comment.id}`)))
  expect(await waiting()).toBeUndefined()
  expect(await author.read(post)).toMatchObject({ commentCount: 0 })
})
