import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'
import { signIn } from './members'

export const plainPhoto = (width = 64, height = 48, background = 'coral') =>
  sharp({ create: { width, height, channels: 3, background } })

/** As costly to encode as a photo, where a plain one costs next to nothing. */
export const noisyPhoto = (width, height) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', sigma: 20 },
    },
  }).blur(0.8)

export function formOf(bytes, field = 'file') {
  const form = new FormData()
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
  return form
}

export function created({ status, body }) {
  if (status !== 201) throw new Error(`Expected 201, got ${status}: ${JSON.stringify(body)}`)
  return body
}

/** A member's calls to the feed. `server` is read on each call, so they follow a restart. */
export function inFeed(server, member) {
  const call = (method, path, body) => server.call(method, path, { token: member.token, body })
  const send = bytes => call('POST', '/media', formOf(bytes))
  const upload = async bytes =>
    created(await send(bytes ?? (await plainPhoto().jpeg().toBuffer()))).urls[0]
  return {
    ...member,
    call,
    send,
    upload,
    post: async ({ imageUrls, text = 'Home at last', ...more } = {}) =>
      created(
        await call('POST', '/posts', { text, imageUrls: imageUrls ?? [await upload()], ...more })
      ),
    read: async ({ id }) => (await call('GET', `/posts/${id}`)).body,
    like: ({ id }, liked = true) => call('POST', `/posts/${id}/like`, { liked }),
    comment: async ({ id }, text = 'Lovely', more) =>
      created(await call('POST', `/posts/${id}/comments`, { text, ...more })),
    report: ({ id }, reason = 'spam') => call('POST', `/posts/${id}/report`, { reason }),
    reportComment: ({ id, postId }, reason = 'abuse') =>
      call('POST', `/posts/${postId}/comments/${id}/report`, { reason }),
    block: ({ id }) => call('PUT', `/blocks/${id}`),
  }
}

let joined = 0

export const joinFeed = async (
  server,
  { email = `feed${++joined}@example.com`, ...options } = {}
) => inFeed(server, await signIn(server, email, options))

export async function joinMany(server, count) {
  const members = []
  while (members.length < count) members.push(await joinFeed(server))
  return members
}

export const failureOf = ({ status, body }) => [status, body.error?.code]

export async function mediaFiles(server) {
  const entries = await readdir(join(server.settings.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  }).catch(() => [])
  return entries.filter(entry => entry.isFile()).map(entry => join(entry.parentPath, entry.name))
}

export const filesOf = async (server, url) =>
  (await mediaFiles(server)).filter(path => path.includes(url.split('/').at(-1)))

/** Every item of a list, read in pages of this size. */
export async function readPages(call, path, limit) {
  const items = []
  let cursor = ''
  do {
    const { body } = await call('GET', `${path}?limit=${limit}&cursor=${cursor}`)
    items.push(...body.items)
    cursor = body.nextCursor
  } while (cursor)
  return items
}

/** A clock that moves on by a millisecond with each reading, and can jump. */
export function tickingClock() {
  let time = Date.now()
  return { now: () => new Date(time++), skipHours: hours => (time += hours * 3_600_000) }
}
