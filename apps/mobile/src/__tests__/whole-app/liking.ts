import { waitFor } from '@testing-library/react-native'
import { randomBytes } from 'node:crypto'
import { followLink } from './phone'
import { server } from './server'
import { press, type } from './steps'

/** A like needs a member, so it leads a guest through sign-in. */
export async function likeNewPost() {
  const post = await server.addPost()
  await followLink(`adoption://app/posts/${post.id}`)
  await press(/^Like/)
  return post
}

const likesOf = async ({ id }) => (await server.call('GET', `/posts/${id}`)).likeCount

export const expectLikes = (post, count) =>
  waitFor(async () => expect(await likesOf(post)).toBe(count))

export async function fillInWelcome() {
  await type('Nickname', `m${randomBytes(4).readUInt32BE()}`)
  await press('I am 14 or older', 'checkbox')
  await press(/I agree/, 'checkbox')
}
