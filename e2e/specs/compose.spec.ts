import { plainPhoto } from '@adoption/backend/__tests__/support/feed'
import {
  failWith,
  loseNextAnswer,
  openFeedAsMember,
  photoFile,
  photoFiles,
  pickFiles,
  posts,
} from '../support/feed'
import { addAnimal, expect, expectAccessible, openTab, test } from '../support/fixtures'
import { button, field, shown } from '../support/locators'

const tiles = page => page.getByRole('button', { name: /^Remove photo/ })
const story = page => field(page, 'Your story')
const feedOf = async server => (await server.call('GET', '/posts')).body.items

const firstPixel = (page, path) =>
  page.evaluate(async address => {
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')
    canvas.drawImage(await createImageBitmap(await (await fetch(address)).blob()), 0, 0)
    return [...canvas.getImageData(0, 0, 1, 1).data]
  }, path)

async function startPost(page, server, files) {
  const member = await openFeedAsMember(page, server)
  await button(page, 'New post').click()
  await pickFiles(page, files)
  await story(page).fill('Bori came home')
  return member
}

test('a sixth photo is blocked, and five make a carousel of five', async ({ page, server }) => {
  await startPost(page, server, await photoFiles(5))
  await expect(tiles(page)).toHaveCount(5)

  await button(page, 'Gallery').click()
  await expect(page.getByText('A post can have up to 5 photos.')).toBeVisible()
  await expect(tiles(page)).toHaveCount(5)
  await expectAccessible(page)
  await button(page, 'Post').click()

  await expect(page).toHaveURL(/\/feed$/)
  await expect(posts(page)).toContainText('Bori came home')
  await expect(posts(page).getByText('1/5')).toBeVisible()
  expect(await feedOf(server)).toMatchObject([{ imageUrls: { length: 5 } }])
})

test('the story stays in view when a keyboard takes its room', async ({ page, server }) => {
  await startPost(page, server, await photoFiles(5))
  await expect(tiles(page)).toHaveCount(5)
  await story(page).focus()
  await page.setViewportSize({ width: 390, height: 480 })
  await expect(story(page)).toBeInViewport({ ratio: 1 })
})

test('a reload asks before it drops a draft', async ({ page, server }) => {
  await startPost(page, server, await photoFiles(1))
  const asked = page.waitForEvent('dialog')
  await page.evaluate(() => void setTimeout(() => location.reload()))
  await (await asked).dismiss()
  await expect(story(page)).toHaveValue('Bori came home')
})

test('six picked at once are cut to five, and a broken file is named as such', async ({
  page,
  server,
}) => {
  await startPost(page, server, await photoFiles(6))
  await expect(tiles(page)).toHaveCount(5)
  await expect(page.getByText('A post can have up to 5 photos.')).toBeVisible()

  await button(page, 'Remove photo 2').click()
  await pickFiles(page, [{ ...(await photoFile()), buffer: Buffer.from('text') }], 'Camera')

  await expect(page.getByText('That file could not be opened as a photo.')).toBeVisible()
  await expect(tiles(page)).toHaveCount(4)
})

test('what is transparent in a PNG, WebP or GIF is published white, whatever its name', async ({
  page,
  server,
}) => {
  const clear = async format => ({
    ...(await photoFile()),
    buffer: await plainPhoto(40, 30, 'black').ensureAlpha(0).toFormat(format).toBuffer(),
  })
  await startPost(page, server, await Promise.all(['png', 'webp', 'gif'].map(clear)))
  await expect(tiles(page)).toHaveCount(3)
  await button(page, 'Post').click()
  await expect(posts(page)).toHaveCount(1)

  const [{ imageUrls }] = await feedOf(server)
  const pixels = await Promise.all(imageUrls.map(path => firstPixel(page, path)))
  expect(pixels).toEqual(Array(3).fill([255, 255, 255, 255]))
})

test('a large sideways photo is made upright and 1,600 px before it is sent', async ({
  page,
  server,
}) => {
  const sideways = await photoFile(plainPhoto(4000, 3000).withMetadata({ orientation: 6 }))
  await startPost(page, server, [sideways])

  const photo = page.getByRole('img', { name: 'Photo 1' })
  await expect(photo).toHaveJSProperty('naturalHeight', 1600)
  await expect(photo).toHaveJSProperty('naturalWidth', 1200)
  await button(page, 'Post').click()

  await expect(posts(page)).toHaveCount(1)
  expect((await feedOf(server))[0].imageInfo).toMatchObject([{ width: 1200, height: 1600 }])
})

test('a failed upload keeps the form, and a retry sends only what is missing', async ({
  page,
  server,
}) => {
  await startPost(page, server, await photoFiles(3))
  let sent = 0
  const { promise: held, resolve: release } = Promise.withResolvers()
  await page.route('**/media', async route => {
    if (++sent !== 2) return route.continue()
    await held
    await failWith(route, 507, 'storage_full')
  })

  await button(page, 'Post').click()
  const progress = page.getByRole('progressbar', { name: 'Uploading photos' })
  await expect(progress).toHaveAttribute('aria-valuenow', '33')
  release()

  await expect(page.getByText('The server has run out of space.')).toBeVisible()
  await expect(tiles(page)).toHaveCount(3)
  await expect(story(page)).toHaveValue('Bori came home')
  expect(await feedOf(server)).toEqual([])

  await button(page, 'Post').click()
  await expect(posts(page).getByText('1/3')).toBeVisible()
  expect(sent).toBe(4)
})

test('a double tap and a lost answer make one post, with the latest text', async ({
  page,
  server,
}) => {
  await startPost(page, server, await photoFiles(1))
  await loseNextAnswer(page, '**/posts')
  await expect(button(page, 'Post')).toBeEnabled()

  await button(page, 'Post').evaluate(post => [post.click(), post.click()])
  await expect(page.getByText('Your photos and text are still here.')).toBeVisible()
  await story(page).fill('Bori came home today')
  await button(page, 'Post').click()

  await expect(posts(page)).toContainText(['Bori came home today'])
  expect(await feedOf(server)).toMatchObject([{ text: 'Bori came home today' }])
})

test('the form asks for a photo, counts as a reader does, and asks before it is left', async ({
  page,
  server,
}) => {
  await openFeedAsMember(page, server)
  await button(page, 'New post').click()
  await story(page).fill('👨‍👩‍👧'.repeat(1000))
  await expect(shown(page, '1,000 / 1,000')).toBeVisible()
  await story(page).fill('가'.repeat(1001))
  await button(page, 'Post').click()
  await expect(page.getByText('Use at most 1,000 characters.')).toBeVisible()
  await expect(page.getByText('Add at least one photo.')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Cancel').click()
  await expect(story(page)).toHaveValue('가'.repeat(1001))
  await button(page, 'Back').click()
  await button(page, 'Discard').click()
  await expect(page).toHaveURL(/\/feed$/)
})

test('a new post shows at the top of a scrolled feed, and links its animal', async ({
  page,
  server,
}) => {
  const { noticeNo } = await addAnimal(server)
  const mina = await openFeedAsMember(page, server)
  for (let n = 0; n < 6; n++) await mina.post()
  await mina.call('PUT', `/wishlist/${encodeURIComponent(noticeNo)}`)
  await page.evaluate(() => localStorage.removeItem('query-cache'))
  await page.reload()
  await posts(page).nth(2).scrollIntoViewIfNeeded()

  await button(page, 'New post').click()
  await pickFiles(page, await photoFiles(1))
  await story(page).fill('Bori came home')
  await button(page, 'Choose from wishlist').click()
  await page.getByRole('button', { name: noticeNo }).click()
  await button(page, 'Post').click()

  const post = posts(page).filter({ hasText: 'Bori came home' })
  await expect(post).toBeInViewport({ ratio: 0.9 })
  await openTab(page, 'Profile')
  await post.getByRole('link', { name: noticeNo }).click()
  await expect(page).toHaveURL(`/app/animals/${encodeURIComponent(noticeNo)}`)
})
