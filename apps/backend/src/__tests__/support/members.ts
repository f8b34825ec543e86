import { randomBytes } from 'node:crypto'
import { io, type Socket } from 'socket.io-client'

function bodyOf({ status, body }) {
  if (status !== 200) throw new Error(`Signing in failed with ${status}: ${JSON.stringify(body)}`)
  return body
}

export const uniqueNickname = () => `u${randomBytes(5).toString('hex')}`

export const requestCode = (server, email, more) =>
  server.call('POST', '/auth/email-otp/send-verification-otp', {
    body: { email, type: 'sign-in', ...more },
  })

export const submitCode = (server, email, otp) =>
  server.call('POST', '/auth/sign-in/email-otp', { body: { email, otp } })

/**
 * Signs in through the real routes and mailbox. A member without a nickname gets a unique one and
 * agrees to the terms, unless `nickname` is null or `agreed` false.
 */
export async function signIn(
  server,
  email,
  { nickname, language, agreed = nickname !== null } = {}
) {
  bodyOf(await requestCode(server, email))
  const code = await server.standIn.mailbox.codeFor(email)
  const { token, user } = bodyOf(await submitCode(server, email, code))
  const wanted = nickname === undefined && !user.nickname ? uniqueNickname() : nickname
  const body = { nickname: wanted ?? undefined, language, agreed: agreed || undefined }
  const profile =
    wanted || language ? bodyOf(await server.call('PATCH', '/me', { token, body })) : user
  return { token, id: profile.id, nickname: profile.nickname }
}

/** A connected socket that never reconnects. It rejects when the server refuses the token. */
export function connect(server, token) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  })
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject)
  })
}
