import { json } from 'node:stream/consumers'
import { joinFeed } from '@adoption/backend/__tests__/support/feed'
import { signIn } from '@adoption/backend/__tests__/support/members'
import { blockApi, expect, expectAccessible, openTab, test } from '../support/fixtures'
import { button, field, heading, radio, shown } from '../support/locators'
import {
  agreeToTerms,
  askForCode,
  completeSignIn,
  enterCode,
  launchAsMember,
  saveNickname,
  signInThroughApp,
  signOutThroughApp,
} from '../support/sign-in'

const EMAIL = 'mina@example.com'
const me = (server, { token }) => server.call('GET', '/me', { token })

test('a first sign-in explains each mistake and ends where it began', async ({ page, server }) => {
  await signIn(server, 'other@example.com', { nickname: 'Bori' })
  await page.goto('/app/profile')
  await expect(page.getByText('국가동물보호정보시스템')).toBeVisible()
  await expect(page.getByText('Statistics Korea')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Sign in').click()

  await expect(heading(page, 'Animal Adoption')).toBeVisible()
  await expect(shown(page, 'Keep your wishlist on every device')).toBeVisible()
  await askForCode(page, 'mina')
  await expect(page.getByText('Enter an address like')).toBeVisible()
  await expectAccessible(page)
  await askForCode(page, ' Mina@Example.com ')
  const code = await server.standIn.mailbox.codeFor(EMAIL)
  await enterCode(page, code === '000000' ? '000001' : '000000')
  await expect(page.getByText('That code is not right')).toBeVisible()
  await expect(button(page, 'Open the demo mailbox')).toBeHidden()
  await expectAccessible(page)
  await button(page, 'Send a new code').click()
  await expect(page.getByText('A new code is on its way')).toBeVisible()
  await enterCode(page, await server.standIn.mailbox.codeFor(EMAIL))

  await saveNickname(page, '가')
  await expect(page.getByText('Use 2 to 12 characters')).toBeVisible()
  await saveNickname(page, 'BORI')
  await expect(page.getByText('Tick both to go on')).toBeVisible()
  await agreeToTerms(page)
  await saveNickname(page, 'BORI')
  await expect(page.getByText('That nickname is taken')).toBeVisible()
  await expectAccessible(page)
  await saveNickname(page, '미나')

  await expect(heading(page, '미나')).toBeVisible()
  await expect(shown(page, EMAIL)).toBeVisible()
  await expect(page).toHaveURL('/app/profile')
  await expectAccessible(page)
})

test('the nickname and the language reach the server', async ({ page, server }) => {
  const member = await signInThroughApp(page, server, EMAIL)
  await button(page, 'Edit nickname').click()
  await saveNickname(page, 'Mina')
  await expect(heading(page, 'Mina')).toBeVisible()
  await expect
    .poll(async () => (await me(server, member)).body)
    .toMatchObject({
      id: member.id,
      nickname: 'Mina',
      language: 'en',
      createdAt: expect.any(String),
    })

  await radio(page, '한국어').click()
  await expect(heading(page, '내 프로필')).toBeVisible()
  await expect.poll(async () => (await me(server, member)).body.language).toBe('ko')
})

test('offline, a member stays known, and a sign-out is sent later', async ({ page, server }) => {
  const member = await signInThroughApp(page, server, EMAIL, { nickname: 'Mina' })
  await blockApi(page)
  await page.reload()
  await expect(heading(page, 'Mina')).toBeVisible()
  await expect(button(page, 'Delete account')).toBeDisabled()

  await signOutThroughApp(page)
  await page.reload()
  await expect(heading(page, 'You are browsing as a guest')).toBeVisible()
  expect((await me(server, member)).status).toBe(200)

  await page.unrouteAll()
  await expect.poll(async () => (await me(server, member)).status).toBe(401)
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.token)
})

test('a refused token leads to Sign-in, and a guest can go on', async ({ page, server }) => {
  const { token } = await signInThroughApp(page, server, EMAIL, { nickname: 'Mina' })
  await server.call('POST', '/auth/sign-out', { token })

  await expect(page.getByText('You have been signed out')).toBeVisible()
  await expect(heading(page, 'Sign in')).toBeVisible()
  await button(page, 'Back').click()
  await expect(heading(page, 'You are browsing as a guest')).toBeVisible()

  await button(page, 'Sign in').click()
  await completeSignIn(page, server, EMAIL)
  await expect(heading(page, 'Mina')).toBeVisible()
})

test('deleting the account asks first', async ({ page, server }) => {
  const member = await launchAsMember(page, server, EMAIL)
  await button(page, 'Delete account').click()
  await button(page, 'Cancel').click()
  expect((await me(server, member)).status).toBe(200)

  await button(page, 'Delete account').click()
  await button(page.getByRole('dialog'), 'Delete account').click()
  await expect(page.getByText('Your account has been deleted')).toBeVisible()
  await expect(heading(page, 'You are browsing as a guest')).toBeVisible()
  expect((await me(server, member)).status).toBe(401)
})

test('a deletion whose answer is lost is still reported as done', async ({ page, server }) => {
  await launchAsMember(page, server, EMAIL)
  let lost = false
  await page.route('**/me', async route => {
    if (lost || route.request().method() !== 'DELETE') return route.continue()
    lost = true
    await route.fetch()
    await route.abort()
  })
  await button(page, 'Delete account').click()
  await button(page.getByRole('dialog'), 'Delete account').click()
  await expect(page.getByText('Your account has been deleted')).toBeVisible()
  await expect(heading(page, 'You are browsing as a guest')).toBeVisible()
})

test('a code can be entered after Back, a relaunch and a failed resend', async ({
  page,
  server,
}) => {
  await page.goto('/app/profile')
  await button(page, 'Sign in').click()
  await askForCode(page, EMAIL)
  await expect(field(page, 'Code')).toBeVisible()
  await button(page, 'Back').click()
  await page.getByTestId('profile-sign-in').click()
  await expect(field(page, 'Code')).toBeVisible()

  await page.reload()
  server.standIn.mailbox.setDown(true)
  await button(page, 'Send a new code').click()
  await expect(page.getByText('could not be sent')).toBeVisible()
  await enterCode(page, await server.standIn.mailbox.codeFor(EMAIL))
  await expect(field(page, 'Nickname')).toBeVisible()

  await button(page, 'Back').click()
  await signOutThroughApp(page)
  await button(page, 'Sign in').click()
  await expect(field(page, 'E-mail address')).toHaveValue('')
})

test('the address of an expired code is offered again after a relaunch', async ({ page }) => {
  await page.goto('/app/sign-in')
  await askForCode(page, EMAIL)
  await expect(field(page, 'Code')).toBeVisible()

  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 3_600_000)
  await page.reload()
  await expect(field(page, 'E-mail address')).toHaveValue(EMAIL)
})

test('a nickname changed on another device shows here, also on posts', async ({ page, server }) => {
  const tablet = await joinFeed(server, { email: EMAIL, nickname: 'Mina' })
  await tablet.post()
  await launchAsMember(page, server, EMAIL)
  await expect(page.getByTestId('post')).toContainText('Mina')
  await tablet.call('PATCH', '/me', { nickname: 'Bori' })
  await expect(heading(page, 'Bori')).toBeVisible()
  await expect(page.getByTestId('post')).toContainText('Bori')
})

test('a member of 0.1.0 agrees before a comment, which is then sent', async ({ page, server }) => {
  const mina = await joinFeed(server, { nickname: 'Mina', agreed: false })
  const current = { token: mina.token, member: { id: mina.id, nickname: 'Mina', language: 'en' } }
  const session = JSON.stringify({ version: 1, current, abandoned: [] })
  await page.addInitScript(stored => localStorage.setItem('session', stored), session)
  const post = await mina.post()
  await page.goto(`/app/posts/${post.id}`)
  await page.getByRole('textbox').fill('Thank you all')
  await button(page, /^Send/).click()

  await expect(heading(page, 'Before you write')).toBeVisible()
  expect((await mina.read(post)).commentCount).toBe(0)
  await agreeToTerms(page)
  await button(page, 'Save').click()
  await expect(page.getByTestId('comment')).toContainText('Thank you all')
  expect((await me(server, mina)).body.agreedAt).not.toBeNull()
})

test("Profile gives the version and the member's data", async ({ page, server }) => {
  await launchAsMember(page, server, EMAIL)
  await expect(page.getByText(/Version \d+\.\d+\.\d+/)).toBeVisible()
  const download = page.waitForEvent('download')
  await button(page, 'Download my data').click()
  const saved = await json(await (await download).createReadStream())
  expect(saved).toMatchObject({ data: { account: [{ email: EMAIL }] } })
})

test('Sign-in and Profile lead to the terms, privacy and help', async ({ page, context }) => {
  for (const screen of ['sign-in', 'profile']) {
    await page.goto(`/app/${screen}`)
    for (const title of ['Terms of use', 'Privacy policy', 'Help']) {
      const opening = context.waitForEvent('page')
      await button(page, new RegExp(title)).click()
      const opened = await opening
      await expect(heading(opened, title)).toBeVisible()
      await expect(opened.locator('html')).toHaveCSS('background-color', 'rgb(255, 249, 240)')
      if (screen === 'profile' && title === 'Privacy policy') await expectAccessible(opened)
      await opened.close()
    }
  }
})

for (const provider of ['Kakao', 'Google', 'Apple']) {
  test(`signs in with ${provider}, with no token in any address`, async ({ page, server }) => {
    const addresses = []
    page.on('request', request => addresses.push(request.url()))
    await page.goto(`${server.url.replace('127.0.0.1', 'localhost')}/app/`)
    await openTab(page, 'Profile')
    await button(page, 'Sign in').click()
    await button(page, new RegExp(`with ${provider}`)).click()
    await agreeToTerms(page)
    await saveNickname(page, 'Mina')

    await expect(heading(page, 'My Profile')).toBeVisible()
    await expect(heading(page, 'Mina')).toBeVisible()
    await expect(shown(page, `${provider} account`)).toBeVisible()
    const { current } = await page.evaluate(() => JSON.parse(localStorage.getItem('session')))
    expect(addresses.join()).not.toContain(current.token)
  })
}

test.describe('without mail settings or Apple', () => {
  test.use({ serverOptions: { env: { SMTP_URL: '', APPLE_CLIENT_ID: '' } } })

  test('Sign-in offers only what is set up', async ({ page }) => {
    await page.goto('/app/sign-in')
    await expect(page.getByText('E-mail sign-in is not set up')).toBeVisible()
    await expect(page.getByRole('button', { name: / with / })).toHaveText([
      'Login with Kakao',
      'Continue with Google',
    ])
  })
})

test('Sign-in offers a retry when the server is out of reach', async ({ page }) => {
  await blockApi(page)
  await page.goto('/app/sign-in')
  await expect(button(page, 'Retry')).toBeVisible()
  await page.unrouteAll()
  await expect(button(page, 'Send code')).toBeVisible()
})

test.describe('in the demo', () => {
  test.use({ serverOptions: { demo: { mailboxUrl: '/about' } } })

  test('Sign-in shows where the code went', async ({ page, context }) => {
    await page.goto('/app/sign-in')
    await askForCode(page, EMAIL)
    const opened = context.waitForEvent('page')
    await button(page, 'Open the demo mailbox').click()
    await expect(await opened).toHaveURL('/about')
  })
})

test('the longest nickname leaves room for its Edit button on a small phone', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await launchAsMember(page, server, 'long@example.com', { nickname: '너희집강아지는복슬강아지' })
  await expect(button(page, 'Edit nickname')).toBeInViewport({ ratio: 1 })
})
