import { joinFeed, joinMany } from '@adoption/backend/__tests__/support/feed'
import {
  comments,
  expectHeart,
  heart,
  holdWrite,
  loseNextAnswer,
  openFeedAsMember,
  openPost,
  photoFiles,
  pickFiles,
  postByAnother,
  posts,
  sendComment,
  TEXT,
} from '../support/feed'
import { expect, test } from '../support/fixtures'
import { button, field } from '../support/locators'
import { launchAsMember } from '../support/sign-in'

const textsAt = async (server, path) =>
  (await server.call('GET', path)).body.items.map(({ text }) => text)

async function openPostOfAnother(page, server) {
  const made = await postByAnother(server)
  await openFeedAsMember(page, server)
  await openPost(page)
  await expect(page.getByText('No comments yet')).toBeVisible()
  return { ...made, stored: () => textsAt(server, `/posts/${made.post.id}/comments`) }
}

async function editOwnPost(page, server) {
  const mina = await joinFeed(server, { email: 'mina@example.com' })
  const post = await mina.post({ text: TEXT })
  await launchAsMember(page, server, 'mina@example.com')
  await openPost(page)
  await button(page, 'Edit post').click()
  await field(page, 'Your story').fill('Home for good')
  const imageUrls = [...post.imageUrls, await mina.upload()]
  await mina.call('PATCH', `/posts/${post.id}`, { imageUrls })
  return { imageUrls, stored: () => mina.read(post) }
}

async function compose(page, server) {
  await openFeedAsMember(page, server)
  await button(page, 'New post').click()
  await pickFiles(page, await photoFiles(1))
  await expect(button(page, 'Remove photo 1')).toBeVisible()
}

async function discard(page) {
  await button(page, 'Back').click()
  await button(page, 'Discard').click()
}

test('a comment brings along what others did meanwhile', async ({ page, server }) => {
  const { joon, post } = await openPostOfAnother(page, server)
  await joon.comment(post, 'Thank you all')
  await joon.like(post)

  await sendComment(page, 'Congratulations')

  await expect(comments(page)).toHaveCount(2)
  // A recycling list keeps its rows in any order, and places them itself.
  const topOf = async text => (await comments(page).getByText(text).boundingBox()).y
  await expect
    .poll(async () => (await topOf('Congratulations')) - (await topOf('Thank you all')))
    .toBeGreaterThan(0)
  await expect(button(page, '2 comments')).toBeVisible()
  await expectHeart(page, 'Like, 1 like')
})

test('a post that is discarded on its way is taken back', async ({ page, server }) => {
  await compose(page, server)
  const arrive = await holdWrite(page, '**/posts', () => button(page, 'Post').click())
  await discard(page)
  await arrive()

  await expect.poll(() => textsAt(server, '/posts')).toEqual([])
  await expect(page.getByText('No stories yet')).toBeVisible()
})

test('a discarded comment is taken back, also by the next launch', async ({ page, server }) => {
  const { stored } = await openPostOfAnother(page, server)
  const arrive = await holdWrite(page, '**/comments', () => sendComment(page, 'Oops'))
  await page.route('**/comments/*', route => route.abort())
  await discard(page)
  await arrive()
  expect(await stored()).toEqual(['Oops'])

  await page.goto('about:blank')
  await page.unrouteAll()
  await page.goto('/app/')

  await expect.poll(stored).toEqual([])
})

test('the offer to discard goes when the post arrives first', async ({ page, server }) => {
  await compose(page, server)
  const arrive = await holdWrite(page, '**/posts', () => button(page, 'Post').click())
  await button(page, 'Back').click()
  await expect(button(page, 'Discard')).toBeVisible()
  await arrive()

  await expect(button(page, 'Discard')).toBeHidden()
  await expect(posts(page)).toHaveCount(1)
})

test("an edit of the text keeps another device's new photo", async ({ page, server }) => {
  const { imageUrls, stored } = await editOwnPost(page, server)
  await button(page, 'Save').click()
  await expect(posts(page)).toContainText('Home for good')
  expect(await stored()).toMatchObject({ imageUrls })
})

test("an edit of the photos shows another device's first, and cannot be discarded once sent", async ({
  page,
  server,
}) => {
  const { imageUrls, stored } = await editOwnPost(page, server)
  await pickFiles(page, await photoFiles(1))
  await expect(button(page, 'Remove photo 2')).toBeVisible()
  await button(page, 'Save').click()
  await expect(page.getByText('changed on another device')).toBeVisible()
  await expect(button(page, 'Remove photo 3')).toBeVisible()

  const arrive = await holdWrite(page, '**/posts/*', () => button(page, 'Save').click())
  await button(page, 'Back').click()
  await expect(page.getByText('may be saved even if you leave')).toBeVisible()
  await button(page, 'Leave').click()
  await arrive()

  await expect(posts(page)).toContainText('Home for good')
  expect((await stored()).imageUrls).toEqual([imageUrls[0], expect.any(String), imageUrls[1]])
})

test('a comment that is reworded after a lost answer is stored once', async ({ page, server }) => {
  const { stored } = await openPostOfAnother(page, server)
  await loseNextAnswer(page, '**/comments')
  await sendComment(page, 'Congrats')
  await expect(page.getByText('The server cannot be reached.')).toBeVisible()

  await sendComment(page, 'Congratulations')

  await expect(field(page, 'Add a comment')).toHaveValue('')
  expect(await stored()).toEqual(['Congratulations'])
  await expect(comments(page).filter({ visible: true })).toHaveText([/Congratulations/])
})

test('a post leaves the screen when a like or a comment finds it gone', async ({
  page,
  server,
}) => {
  const { joon, post: hidden } = await postByAnother(server)
  const deleted = await joon.post({ text: 'Soon gone' })
  await openFeedAsMember(page, server)
  await expect(posts(page)).toHaveCount(2)

  await joon.call('DELETE', `/posts/${deleted.id}`)
  await heart(page).first().click()
  await expect(posts(page)).toHaveCount(1)

  await openPost(page)
  await expect(page.getByText('No comments yet')).toBeVisible()
  for (const member of await joinMany(server, 3)) await member.report(hidden)
  await sendComment(page, 'Hello')
  await expect(page.getByText('This post is not available')).toBeVisible()
})
