import { eq } from 'drizzle-orm'
import { afterAll, beforeAll, expect, test } from 'vitest'
import released from '../../../__tests__/releases/0.1.0/openapi.json'
import { errorReasons } from '@adoption/shared'
import { inFeed, joinFeed, joinMany } from '../../../__tests__/support/feed'
import { OPERATOR_TOKEN, startTestServer } from '../../../__tests__/support/server'
import { users } from '../../../db/schema/account'

let server, operator

beforeAll(async () => {
  server = await startTestServer()
  operator = inFeed(server, { token: OPERATOR_TOKEN })
})
afterAll(() => server.close())

const reasonOf = ({ status, body }) => [status, body.error?.reason]
const rename = (member, nickname) => member.call('PATCH', '/me', { nickname, agreed: true })
const suspend = ({ id }) => operator.call('PUT', `/operator/suspensions/${id}`)

test('every reason comes under a code that the app of 0.1.0 has words for', () => {
  for (const code of Object.values(errorReasons)) {
    expect(JSON.stringify(released)).toContain(`"${code}"`)
  }
})

test.each([
  ['강아지 팝니다', 'sale_offer'],
  ['fuck you', 'abusive_words'],
])('"%s" is refused wherever it is written, and the photos stay usable', async (text, reason) => {
  const mina = await joinFeed(server)
  const [post, imageUrls] = [await mina.post(), [await mina.upload()]]

  const answers = await Promise.all([
    mina.call('POST', '/posts', { text, imageUrls }),
    mina.call('PATCH', `/posts/${post.id}`, { text, imageUrls }),
    mina.call('POST', `/posts/${post.id}/comments`, { text }),
    rename(mina, text),
  ])

  expect(answers.map(reasonOf)).toEqual(Array(4).fill([400, reason]))
  expect(await mina.read(post)).toEqual(post)
  expect(await mina.post({ text: '새끼 시바견을 분양받았어요', imageUrls })).toHaveProperty('id')
})

test('a nickname from before the rules has to be changed to write, and can be', async () => {
  const mina = await joinFeed(server)
  const post = await mina.post()
  const { db } = server.services.context
  await db.update(users).set({ nickname: '운영자' }).where(eq(users.id, mina.id))

  const comment = await mina.call('POST', `/posts/${post.id}/comments`, { text: 'Hello' })
  expect(reasonOf(comment)).toEqual([403, 'nickname_disallowed'])
  expect(reasonOf(await rename(mina, '운영자'))).toEqual([409, 'nickname_reserved'])
  expect((await mina.call('PATCH', '/me', { language: 'en' })).status).toBe(200)

  await suspend(mina)
  expect((await rename(mina, '보리엄마')).status).toBe(200)
  await operator.call('DELETE', `/operator/suspensions/${mina.id}`)
  expect(await mina.comment(post)).toMatchObject({ authorNickname: '보리엄마' })
})

test('a suspended member writes nothing, and keeps the rest', async () => {
  const [mina, joon] = await joinMany(server, 2)
  const [own, post] = [await mina.post(), await joon.post()]
  const [imageUrls, comment] = [[await mina.upload()], await joon.comment(post)]
  const [{ noticeNo }] = (await server.call('GET', '/animals')).body.items
  await suspend(mina)

  const refused = await Promise.all([
    mina.send('photo'),
    mina.call('POST', '/posts', { imageUrls }),
    mina.call('PATCH', `/posts/${own.id}`, { text: 'Edited' }),
    mina.call('POST', `/posts/${post.id}/comments`, { text: 'Hello' }),
    mina.like(post),
    mina.report(post),
    mina.reportComment(comment),
    rename(mina, 'Another'),
  ])
  expect(refused.map(reasonOf)).toEqual(Array(8).fill([403, 'suspended']))

  for (const call of [
    ['GET', '/posts'],
    ['PUT', `/wishlist/${encodeURIComponent(noticeNo)}`],
    ['PATCH', '/me', { nickname: mina.nickname, agreed: true }],
    ['PUT', `/blocks/${joon.id}`],
    ['GET', '/me/export'],
    ['DELETE', `/posts/${own.id}`],
    ['DELETE', '/me'],
  ]) {
    expect((await mina.call(...call)).status, call[1]).toBeLessThan(300)
  }
})
