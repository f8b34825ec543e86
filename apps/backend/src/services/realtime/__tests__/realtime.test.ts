import { once } from 'node:events'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { connect, signIn } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'

// On PostgreSQL the sockets are on a second server, so that everything has to cross over.
let server, socketServer
beforeAll(async () => {
  server = await startTestServer({ synced: false })
  const shared = server.settings.DATABASE_URL
  socketServer = shared ? await server.startAnother() : server
})
afterAll(() => server.close())

async function device(email) {
  const member = await signIn(server, email)
  const socket = await connect(socketServer, member.token)
  const heard = []
  socket.on('note', note => heard.push(note))
  return { ...member, socket, heard }
}

const send = ({ id }, note) => server.services.realtime.send(id, 'note', note)

describe('the handshake', () => {
  it.each([undefined, '', 'not-a-token', 42, { $ne: '' }])('refuses the token %j', async token => {
    await expect(connect(socketServer, token)).rejects.toThrow('unauthorized')
  })
})

describe('events', () => {
  it("reach each of a member's devices once, and nobody else's", async () => {
    const phone = await device('a@example.com')
    const tablet = await device('a@example.com')
    const stranger = await device('b@example.com')
    send(phone, 'private')
    for (const member of [phone, stranger]) send(member, 'last')
    await expect
      .poll(() => [phone.heard, tablet.heard, stranger.heard], { timeout: 20_000 })
      .toEqual([['private', 'last'], ['private', 'last'], ['last']])
  })

  it("arrive whole at every size around NOTIFY's limit, and far above it", async () => {
    const member = await device('sizes@example.com')
    const sizes = [...Array.from({ length: 200 }, (_, more) => 7800 + more), 500_000]
    for (const size of sizes) {
      const arrival = once(member.socket, 'note')
      send(member, { text: 'x'.repeat(size), unset: undefined })
      expect(await arrival).toStrictEqual([{ text: 'x'.repeat(size) }])
    }
  })

  it('are not lost in a burst', async () => {
    const member = await device('burst@example.com')
    for (let note = 0; note < 1200; note++) send(member, note)
    await expect.poll(() => new Set(member.heard).size, { timeout: 20_000 }).toBe(1200)
  })
})

describe('sockets end', () => {
  it('at sign-out, for that session alone', async () => {
    const phone = await device('c@example.com')
    const tablet = await device('c@example.com')
    const dropped = once(phone.socket, 'disconnect')
    await server.call('POST', '/auth/sign-out', phone)

    expect((await dropped)[0]).toBe('io server disconnect')
    await expect(connect(socketServer, phone.token)).rejects.toThrow('unauthorized')
    send(tablet, 'still here')
    expect(await once(tablet.socket, 'note')).toEqual(['still here'])
  })

  it('at deletion, for every session', async () => {
    const devices = [await device('d@example.com'), await device('d@example.com')]
    const dropped = devices.map(async ({ socket }) => (await once(socket, 'disconnect'))[0])
    await server.call('DELETE', '/me', devices[0])
    expect(await Promise.all(dropped)).toEqual(['io server disconnect', 'io server disconnect'])
  })
})
