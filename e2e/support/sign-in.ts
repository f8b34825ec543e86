import { signIn, uniqueNickname } from '@adoption/backend/__tests__/support/members'
import { expect, openTab } from './fixtures'
import { button, field } from './locators'

export async function askForCode(page, email) {
  await field(page, 'E-mail address').fill(email)
  await button(page, 'Send code').click()
}

export async function enterCode(page, code) {
  await field(page, 'Code').fill(code)
  await field(page, 'Code').press('Enter')
}

export async function saveNickname(page, nickname) {
  await field(page, 'Nickname').fill(nickname)
  await button(page, 'Save').click()
}

export async function agreeToTerms(page) {
  await page.getByRole('checkbox', { name: 'I am 14 or older' }).check()
  await page.getByRole('checkbox', { name: 'I agree' }).check()
}

/** Goes through the open Sign-in screen, and through Nickname for a new member. */
export async function completeSignIn(page, server, email, { nickname = uniqueNickname() } = {}) {
  await askForCode(page, email)
  const answered = page.waitForResponse('**/auth/sign-in/email-otp')
  await enterCode(page, await server.standIn.mailbox.codeFor(email))
  const { token, user } = await (await answered).json()
  if (!user.agreedAt) {
    await agreeToTerms(page)
    await saveNickname(page, user.nickname ?? nickname)
  }
  await expect(field(page, 'Code').or(field(page, 'Nickname'))).toBeHidden()
  return { token, id: user.id, nickname: user.nickname ?? nickname }
}

/** Signs in from the Profile tab of the English app, opening it if need be, and ends on that tab. */
export async function signInThroughApp(page, server, email, options = {}) {
  if (page.url() === 'about:blank') await page.goto(`${server.url}/app/profile`)
  else await openTab(page, 'Profile')
  await page.getByTestId('profile-sign-in').click()
  return completeSignIn(page, server, email, options)
}

/** Launches the English app at this path, as a member who signed in on an earlier visit. */
export async function launchAsMember(page, server, email, { path = 'profile', nickname } = {}) {
  const member = await signIn(server, email, { nickname, language: 'en' })
  const current = { token: member.token, member: (await server.call('GET', '/me', member)).body }
  const earlierVisit = await page.addInitScript(
    session => localStorage.setItem('session', JSON.stringify(session)),
    { version: 1, current, abandoned: [] }
  )
  await page.goto(`/app/${path}`)
  await earlierVisit.dispose()
  // What a test changes next must arrive as a live event, and not with the launch.
  await expect.poll(() => server.services.realtime.membersHere()).toContain(member.id)
  return member
}

export async function signOutThroughApp(page) {
  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await expect(page.getByTestId('profile-sign-in')).toBeVisible()
}
