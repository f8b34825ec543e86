import { once } from 'node:events'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { connect, signIn } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

const rename = ({ token }, nickname) => server.call('PATCH', '/me', { token, body: { nickname } })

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

describe('deletion', () => {
  it('ends every session and socket, and frees the address and the nickname', async () => {
    const phone = await signIn(server, 'leaver@example.com', { nickname: 'Leaver' })
    const tablet = await signIn(server, 'leaver@example.com')
    const dropped = once(await connect(server, tablet.token), 'disconnect')

    expect((await server.call('DELETE', '/me', phone)).status).toBe(204)

    expect((await dropped)[0]).toBe('io server disconnect')
    expect((await server.call('GET', '/me', tablet)).status).toBe(401)
    const again = await signIn(server, 'leaver@example.com', { nickname: 'Leaver' })
    expect(again.id).not.toBe(phone.id)
  })
})
