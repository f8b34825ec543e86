import { inFeed, plainPhoto } from '@adoption/backend/__tests__/support/feed'
import { openTab } from './fixtures'
import { button } from './locators'
import { signInThroughApp } from './sign-in'

/** The posts on the screen in front; other tabs stay mounted behind it. */
export const posts = page => page.getByRole('main').getByTestId('post').filter({ visible: true })

export const comments = page => page.getByTestId('comment')

/** Signs in as Mina and opens the feed. Gives her calls to the server. */
export async function openFeedAsMember(page, server) {
  const member = await signInThroughApp(page, server, 'mina@example.com', { nickname: 'Mina' })
  await openTab(page, 'Feed')
  return inFeed(server, member)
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
