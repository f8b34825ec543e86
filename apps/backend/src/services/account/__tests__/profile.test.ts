import { once } from 'node:events'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { joinFeed } from '../../../__tests__/support/feed'
import { connect, signIn } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const rename = ({ token }, nickname) => server.call('PATCH', '/me', { token, body: { nickname } })

it('tells when the account was made', async () => {
  const before = Date.now()
  const member = await signIn(server, 'dated@example.com')
  const { createdAt } = (await server.call('GET', '/me', member)).body
  expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(before)
  expect((await rename(member, 'Dated')).body).toMatchObject({ createdAt })
})

describe('nicknames', () => {
  it('starts with none, and keeps the one chosen', async () => {
    const first = await signIn(server, 'new@example.com', { nickname: null })
    expect(first.nickname).toBeNull()
    await rename(first, '  보리   엄마 '.normalize('NFD'))
    expect(await signIn(server, 'new@example.com')).toMatchObject({
      id: first.id,
      nickname: '보리 엄마',
    })
  })

  it.each([
    ['Bori', 'bORI'],
    ['Coco', 'Ｃｏｃｏ'],
    ['나비', '나비'.normalize('NFD')],
    ['Straße', 'STRASSE'],
    ['Dubu', 'Du\u200bbu'],
  ])('refuses %s spelled as %s', async (taken, lookalike) => {
    await signIn(server, 'holder@example.com', { nickname: taken })
    const { status, body } = await rename(await signIn(server, 'late@example.com'), lookalike)
    expect([status, body.error.code]).toEqual([409, 'nickname_taken'])
  })

  it('gives a nickname to one of several who ask at once', async () => {
    const members = await Promise.all([1, 2, 3, 4].map(n => signIn(server, `r${n}@example.com`)))
    const answers = await Promise.all(members.map(member => rename(member, 'Winner')))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409])
  })

  it('lets a member respell their own', async () => {
    const member = await signIn(server, 'own@example.com', { nickname: 'mine' })
    expect((await rename(member, 'MINE')).body.nickname).toBe('MINE')
  })
})

describe('PATCH /me', () => {
  it("tells the member's other devices", async () => {
    const phone = await signIn(server, 'both@example.com')
    const tablet = await connect(server, (await signIn(server, 'both@example.com')).token)
    const heard = once(tablet, 'profileChanged')
    await rename(phone, 'Renamed')
    expect(await heard).toMatchObject([{ nickname: 'Renamed', email: 'both@example.com' }])
  })

  it('records the first agreement, which no call waits for', async () => {
    const member = await joinFeed(server, { agreed: false })
    expect((await member.call('GET', '/me')).body.agreedAt).toBeNull()
    expect(await member.post()).toHaveProperty('id')

    const before = Date.now()
    const { agreedAt } = (await member.call('PATCH', '/me', { agreed: true })).body
    expect(Date.parse(agreedAt)).toBeGreaterThanOrEqual(before)
    expect((await member.call('PATCH', '/me', { agreed: true })).body).toMatchObject({ agreedAt })
  })

  it('sets the language and leaves the nickname, still taken', async () => {
    const { token, id } = await signIn(server, 'reader@example.com', { nickname: 'Reader' })
    const { body } = await server.call('PATCH', '/me', { token, body: { language: 'en' } })
    expect(body).toMatchObject({ id, nickname: 'Reader', language: 'en' })
    expect((await rename(await signIn(server, 'late@example.com'), 'reader')).status).toBe(409)
  })

  it.each([
    {},
    { nickname: 'a' },
    { nickname: 'a'.repeat(13) },
    { language: 'fr' },
    { id: 'x' },
    { agreed: false },
  ])('refuses %j', async body => {
    const { token } = await signIn(server, 'strict@example.com')
    expect((await server.call('PATCH', '/me', { token, body })).status).toBe(400)
  })
})

describe('deletion', () => {
  async function tablesHolding(pattern) {
    const { executeSql } = server.services.context.database
    const { rows } = await executeSql("select tablename from pg_tables where schemaname = 'public'")
    const holding = []
    for (const { tablename } of rows) {
      const found = await executeSql(`select from ${tablename} t where t::text ~* $1`, [pattern])
      if (found.rows.length > 0) holding.push(tablename)
    }
    return holding
  }

  it('leaves nothing of the member in any table, and frees the nickname', async () => {
    const phone = await signIn(server, 'leaver@example.com', { nickname: 'Leaver' })
    const tablet = await signIn(server, 'leaver@example.com')
    const { noticeNo } = server.standIn.insertAnimal()
    await server.sync()
    await server.call('PUT', `/wishlist/${encodeURIComponent(noticeNo)}`, phone)
    const traces = `${phone.id}|leaver`
    expect(await tablesHolding(traces)).toEqual(expect.arrayContaining(['users', 'wishlist_items']))

    expect((await server.call('DELETE', '/me', phone)).status).toBe(204)

    expect(await tablesHolding(traces)).toEqual([])
    expect((await server.call('GET', '/me', tablet)).status).toBe(401)
    const again = await signIn(server, 'leaver@example.com', { nickname: 'Leaver' })
    expect(again.id).not.toBe(phone.id)
  })

  it('keeps the whole account when a part of it cannot be deleted', async () => {
    const member = await signIn(server, 'stayer@example.com')
    server.services.accounts.onDelete(async (_tx, id) => {
      if (id === member.id) throw new Error('Cannot delete')
    })
    expect((await server.call('DELETE', '/me', member)).status).toBe(500)
    expect((await server.call('GET', '/me', member)).status).toBe(200)
  })
})
