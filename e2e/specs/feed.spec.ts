import { joinFeed, joinMany } from '@adoption/backend/__tests__/support/feed'
import {
  comments,
  expectHeart,
  failWith,
  heart,
  loseNextAnswer,
  openFeedAsMember,
  openPost,
  postByAnother,
  posts,
  sendComment,
  TEXT,
} from '../support/feed'
import {
  blockApi,
  cacheSaved,
  cards,
  expect,
  expectAccessible,
  openTab,
  test,
} from '../support/fixtures'
import { button, field, offlineBanner, radio } from '../support/locators'
import {
  completeSignIn,
  launchAsMember,
  signInThroughApp,
  signOutThroughApp,
} from '../support/sign-in'

async function scrollTo(page, target) {
  await page.mouse.move(195, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 1500)
    await expect(target).toBeInViewport({ timeout: 300 })
  }).toPass()
}

test("a like and a comment on another's post, and the like taken back", async ({
  page,
  server,
}) => {
  const { joon, post } = await postByAnother(server)
  await joon.like(post)
  await openFeedAsMember(page, server)

  await heart(page).click()
  await expectHeart(page, 'Unlike, 2 likes')
  await expectAccessible(page)
  await openPost(page)
  await sendComment(page, 'So happy for you')

  await expect(comments(page)).toHaveText([/Mina.*So happy for you/])
  await expect(field(page, 'Add a comment')).toHaveValue('')
  await expectHeart(page, 'Unlike, 2 likes')
  await expectAccessible(page)
  await heart(page).click()
  await expectHeart(page, 'Like, 1 like')
  await button(page, 'Back').click()
  await expectHeart(page, 'Like, 1 like')
  await expect(button(page, '1 comment')).toBeVisible()
  await expect.poll(() => joon.read(post)).toMatchObject({ likeCount: 1, commentCount: 1 })
})

test('offline, the cached list shows with the banner and composing is off', async ({
  page,
  context,
  server,
}) => {
  await postByAnother(server)
  await openFeedAsMember(page, server)
  await expect(posts(page)).toHaveCount(1)
  await openTab(page, 'Animals')
  await expect(cards(page).first()).toBeVisible()

  await context.setOffline(true)

  await expect(offlineBanner(page)).toBeVisible()
  await expect(cards(page).first()).toBeVisible()
  await openTab(page, 'Feed')
  await expect(offlineBanner(page)).toBeVisible()
  await expect(posts(page)).toContainText(TEXT)
  await expect(button(page, 'New post')).toBeDisabled()
  await expect(heart(page)).toBeDisabled()

  await context.setOffline(false)
  await expect(button(page, 'New post')).toBeEnabled()
})

test('the feed and its posts open after a launch without the server', async ({ page, server }) => {
  await postByAnother(server)
  await openFeedAsMember(page, server)
  await cacheSaved(page, TEXT)
  await blockApi(page)
  await page.reload()

  await openPost(page)

  await field(page, 'Add a comment').fill('Later')
  await expect(posts(page)).toContainText(TEXT)
  for (const name of ['Send comment', 'Report post'])
    await expect(button(page, name)).toBeDisabled()
})

test('a like shows before its answer, rolls back on an error, and survives rapid taps', async ({
  page,
  server,
}) => {
  const { post } = await postByAnother(server)
  const mina = await openFeedAsMember(page, server)
  const held = []
  await page.route('**/like', route => void held.push(route))
  const nextCall = () =>
    expect
      .poll(() => held.length)
      .toBe(1)
      .then(() => held.pop())

  await heart(page).click()
  await expectHeart(page, 'Unlike, 1 like')
  await failWith(await nextCall(), 500, 'internal')
  await expectHeart(page, 'Like, 0 likes')
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible()

  for (let tap = 0; tap < 6; tap++) await heart(page).click()
  await (await nextCall()).continue()
  const last = await nextCall()
  await expectHeart(page, 'Like, 0 likes')
  expect(await mina.read(post)).toMatchObject({ liked: true })
  await last.continue()
  await expect.poll(() => mina.read(post)).toMatchObject({ liked: false, likeCount: 0 })
  await expectHeart(page, 'Like, 0 likes')
})

test('a slow fetch from before a like does not undo it', async ({ page, server }) => {
  const { joon, post } = await postByAnother(server)
  await openFeedAsMember(page, server)
  await expect(posts(page)).toHaveCount(1)
  await joon.comment(post)
  const { promise: fetched, resolve } = Promise.withResolvers()
  await page.route(`${server.url}/posts/${post.id}`, async route => {
    const response = await route.fetch()
    resolve(() => route.fulfill({ response }))
  })

  await openPost(page)
  const deliver = await fetched
  await expect(comments(page)).toHaveCount(1)
  await Promise.all([page.waitForResponse('**/like'), heart(page).click()])
  await deliver()

  await expect(button(page, '1 comment')).toBeVisible()
  await expectHeart(page, 'Unlike, 1 like')
  await button(page, 'Back').click()
  await expectHeart(page, 'Unlike, 1 like')
})

test("a guest's like leads through Sign-in, and is not shown to the next reader", async ({
  page,
  server,
}) => {
  await postByAnother(server)
  await page.goto('/app/feed')

  await heart(page).click()
  await completeSignIn(page, server, 'mina@example.com')
  await expectHeart(page, 'Unlike, 1 like')

  await signOutThroughApp(page)
  await openTab(page, 'Feed')
  await expectHeart(page, 'Like, 1 like')
  await button(page, 'New post').click()
  await expect(field(page, 'E-mail address')).toBeVisible()
})

test('a comment with a lost answer is stored once, and only its author can delete it', async ({
  page,
  server,
}) => {
  const { joon, post } = await postByAnother(server)
  await joon.comment(post, 'Thank you all')
  await openFeedAsMember(page, server)
  await openPost(page)
  await loseNextAnswer(page, '**/comments')

  await sendComment(page, 'Congratulations')
  await expect(page.getByText('The server cannot be reached.')).toBeVisible()
  await button(page, 'Send comment').click()
  await expect(button(page, '2 comments')).toBeVisible()
  await expect(comments(page)).toHaveText([/Thank you all/, /Congratulations/])

  await button(page, 'Delete comment').click()
  await button(page, 'Delete').click()
  await expect(comments(page).filter({ visible: true })).toHaveText([/Thank you all/])
  await expect(button(page, '1 comment')).toBeVisible()
})

test('the author edits and deletes a post from the profile', async ({ page, server }) => {
  await (await joinFeed(server, { email: 'mina@example.com' })).post({ text: TEXT })
  await launchAsMember(page, server, 'mina@example.com')
  await openPost(page)

  await button(page, 'Edit post').click()
  await field(page, 'Your story').fill('Home for good')
  await button(page, 'Save').click()
  await expect(posts(page)).toContainText(/edited.*Home for good/)

  await button(page, 'Delete post').click()
  await button(page, 'Delete').click()
  await expect(page.getByText('No posts yet')).toBeVisible()
  await openTab(page, 'Feed')
  await expect(page.getByText('No stories yet')).toBeVisible()
  await expectAccessible(page)
})

test('the third report takes a post away, and its author sees it under review', async ({
  page,
  server,
}) => {
  const author = await joinFeed(server, { email: 'joon@example.com' })
  const post = await author.post({ text: TEXT })
  for (const member of await joinMany(server, 2)) await member.report(post)
  await page.goto('/app/feed')
  await openPost(page)

  await button(page, 'Report post').click()
  await completeSignIn(page, server, 'mina@example.com')
  await radio(page, 'Selling animals').click()
  await expectAccessible(page)
  await button(page, 'Report').click()

  await expect(page.getByText('This post is not available')).toBeVisible()
  await button(page, 'Back').click()
  await expect(page.getByText('No stories yet')).toBeVisible()
  await signOutThroughApp(page)
  await signInThroughApp(page, server, 'joon@example.com')
  await expect(posts(page)).toContainText('Under review')
})

test('posts and comments load page by page, and a failed load can be retried', async ({
  page,
  server,
}) => {
  const { joon, post } = await postByAnother(server)
  for (let n = 1; n <= 22; n++) {
    await joon.post({ text: `Story ${n}` })
    await joon.comment(post, `Comment ${n}`)
  }
  await page.route(`${server.url}/posts`, route => failWith(route, 503, 'unavailable'))
  await page.goto('/app/feed')
  await expect(button(page, 'Retry')).toBeVisible()
  await page.unrouteAll()
  await button(page, 'Retry').click()

  await scrollTo(page, posts(page).getByText(TEXT))
  await openPost(page)
  await scrollTo(page, comments(page).getByText('Comment 22'))
  await button(page, 'Back').click()
  await expect(posts(page).getByText(TEXT)).toBeInViewport()
})

test('a new comment comes into view below several pages of others', async ({ page, server }) => {
  const { joon, post } = await postByAnother(server)
  for (let n = 1; n <= 45; n++) await joon.comment(post, `Comment ${n}`)
  await openFeedAsMember(page, server)
  await openPost(page)
  await sendComment(page, 'Mine')
  await expect(comments(page).getByText('Comment 45')).toBeInViewport()
  await expect(comments(page).getByText('Mine')).toBeInViewport()
})
