import { inFeed, joinFeed, plainPhoto } from '@adoption/backend/__tests__/support/feed'
import { expect } from './fixtures'
import { button, field } from './locators'
import { launchAsMember } from './sign-in'

/** The posts on the screen in front; other tabs stay mounted behind it. */
export const posts = page => page.getByRole('main').getByTestId('post').filter({ visible: true })

export const comments = page => page.getByTestId('comment')

export const TEXT = 'Home at last'
export const openPost = page => posts(page).getByText(TEXT).click()
export const heart = page => posts(page).getByRole('button', { name: /^(Like|Unlike),/ })
export const expectHeart = (page, name) => expect(heart(page)).toHaveAccessibleName(name)

export async function postByAnother(server) {
  const joon = await joinFeed(server, { nickname: 'Joon' })
  return { joon, post: await joon.post({ text: TEXT }) }
}

export async function sendComment(page, text) {
  await field(page, 'Add a comment').fill(text)
  await button(page, 'Send comment').click()
}

/** Opens the feed as Mina. Gives her calls to the server. */
export async function openFeedAsMember(page, server) {
  const options = { path: 'feed', nickname: 'Mina' }
  return inFeed(server, await launchAsMember(page, server, 'mina@example.com', options))
}

export const photoFile = async (image = plainPhoto(400, 300)) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await image.jpeg().toBuffer(),
})

export const photoFiles = count => Promise.all(Array.from({ length: count }, () => photoFile()))

export async function pickFiles(page, files, source = 'Gallery') {
  const chooser = page.waitForEvent('filechooser')
  await button(page, source).click()
  await (await chooser).setFiles(files)
}

export const failWith = (route, status, code) =>
  route.fulfill({ status, json: { error: { code, message: '', requestId: '' } } })

/** The next POST to this address reaches the server, and its answer is lost. */
export async function loseNextAnswer(page, url) {
  let lost = false
  await page.route(url, async route => {
    if (lost || route.request().method() !== 'POST') return route.continue()
    lost = true
    await route.fetch()
    await route.abort()
  })
}

/** Holds back what `send` sends to this address. Gives how to let it through. */
export async function holdWrite(page, url, send) {
  const { promise, resolve } = Promise.withResolvers()
  await page.route(url, route =>
    ['POST', 'PATCH'].includes(route.request().method()) ? resolve(route) : route.continue()
  )
  await send()
  const route = await promise
  return async () => route.fulfill({ response: await route.fetch() })
}
