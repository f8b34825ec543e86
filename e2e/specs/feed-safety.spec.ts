import { inFeed, joinFeed } from '@adoption/backend/__tests__/support/feed'
import { OPERATOR_TOKEN } from '@adoption/backend/__tests__/support/server'
import {
  comments,
  expectHeart,
  heart,
  openFeedAsMember,
  openPost,
  photoFiles,
  pickFiles,
  postByAnother,
  posts,
  sendComment,
  TEXT,
} from '../support/feed'
import { expect, expectAccessible, openTab, test } from '../support/fixtures'
import { button, field, radio } from '../support/locators'
import { launchAsMember } from '../support/sign-in'

const operatorOf = server => inFeed(server, { token: OPERATOR_TOKEN })

test('a member is blocked from their post, and unblocked in Profile', async ({ page, server }) => {
  await postByAnother(server)
  await openFeedAsMember(page, server)
  await openPost(page)

  await button(page, 'Block Joon').click()
  await button(page, 'Block').click()
  await expect(page.getByText('No stories yet')).toBeVisible()

  await openTab(page, 'Profile')
  await button(page, 'Blocked members').click()
  await expect(button(page, 'Unblock Joon')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Unblock Joon').click()
  await expect(page.getByText('You have not blocked anyone')).toBeVisible()
  await button(page, 'Back').click()
  await openTab(page, 'Feed')
  await expect(posts(page)).toContainText(TEXT)
})

test("a post's author reports and removes a comment, and blocks its writer", async ({
  page,
  server,
}) => {
  const post = await (await joinFeed(server, { email: 'mina@example.com' })).post({ text: TEXT })
  const joon = await joinFeed(server, { nickname: 'Joon' })
  for (const text of ['Rude', 'Ruder']) await joon.comment(post, text)
  await launchAsMember(page, server, 'mina@example.com')
  await openPost(page)
  const shown = comments(page).filter({ visible: true })
  const openOptions = text =>
    button(
      shown.filter({ has: page.getByText(text, { exact: true }) }),
      'Options for the comment by Joon'
    ).click()

  await openOptions('Rude')
  await expectAccessible(page)
  await button(page, 'Report comment').click()
  await radio(page, 'Abuse or hate').click()
  await button(page, 'Report').click()
  await expect(page.getByText('Thank you.')).toBeVisible()
  const { body } = await operatorOf(server).call('GET', '/operator/reports/comments')
  expect(body.items).toMatchObject([{ text: 'Rude', reports: [{ reason: 'abuse' }] }])

  await button(page, 'Delete comment').click()
  await button(page, 'Delete').click()
  await expect(shown).toHaveText([/Ruder/])

  await openOptions('Ruder')
  await button(page, 'Block Joon').click()
  await button(page, 'Block').click()
  await expect(shown).toHaveCount(0)
  await expect(button(page, '0 comments')).toBeVisible()
})

test('a refusal names its cause and keeps the draft', async ({ page, server }) => {
  const mina = await openFeedAsMember(page, server)
  await button(page, 'New post').click()
  await pickFiles(page, await photoFiles(1))
  await expect(button(page, 'Remove photo 1')).toBeVisible()
  await field(page, 'Your story').fill('Puppies for sale')
  await button(page, 'Post').click()
  await expect(page.getByText('This reads as an offer of sale')).toBeVisible()
  await expect(field(page, 'Your story')).toHaveValue('Puppies for sale')
  await field(page, 'Your story').fill(TEXT)
  await button(page, 'Post').click()

  await openPost(page)
  await sendComment(page, '병신')
  await expect(page.getByText('Abusive words are not allowed')).toBeVisible()
  await expect(field(page, 'Add a comment')).toHaveValue('병신')

  await operatorOf(server).call('PUT', `/operator/suspensions/${mina.id}`)
  await sendComment(page, 'Sorry')
  await expect(page.getByText('Your account is suspended')).toBeVisible()
})

test("a suspended member's like is refused, and the post stays in the feed", async ({
  page,
  server,
}) => {
  await postByAnother(server)
  const mina = await openFeedAsMember(page, server)
  await operatorOf(server).call('PUT', `/operator/suspensions/${mina.id}`)

  await heart(page).click()
  await expect(page.getByText('Your account is suspended')).toBeVisible()
  await expectHeart(page, /^Like, 0/)
})
