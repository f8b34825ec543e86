import { act, screen } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { AccessibilityInfo } from 'react-native'
import { expectLikes, fillInWelcome, likeNewPost } from './liking'
import { app, endApp, followLink, signedIn } from './phone'
import { server } from './server'
import { callsTo, expectAboveTabs, press, type } from './steps'

describe('a sign-in by mail', () => {
  let email
  beforeEach(() => void (email = `${randomUUID()}@example.com`))

  async function askForCode() {
    await type('E-mail address', email)
    await press('Send code')
  }

  test('resumes the action after a code and a nickname', async () => {
    const post = await likeNewPost()
    await askForCode()
    await type('Code', await server.codeFor(email))
    await press('Sign in')
    await fillInWelcome()
    await expectLikes(post, 0)
    await press('Save')

    await expectLikes(post, 1)
    await expectAboveTabs({ name: 'PostDetail' })
  })

  test('drops the action when the user backs out', async () => {
    const post = await likeNewPost()
    await screen.findByLabelText('E-mail address')
    await press('Back')
    await followLink('adoption://app/sign-in')
    await screen.findByLabelText('E-mail address')
    await act(async () => app.startSession(await server.addMember()))
    await expectAboveTabs({ name: 'PostDetail' })
    expect(await screen.findByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen()
    await expectLikes(post, 0)
  })

  test('keeps the address when the mail cannot be sent', async () => {
    await server.refuseMail(email)
    await followLink('adoption://app/sign-in')
    await askForCode()
    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be sent/)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/could not be sent/)
    )
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email)
  })

  test('offers the address again once its code has expired', async () => {
    await followLink('adoption://app/sign-in')
    await askForCode()
    await screen.findByLabelText('Code')
    await endApp()

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000)
    await followLink('adoption://app/sign-in')
    const field = await screen.findByLabelText('E-mail address').finally(() => clock.mockRestore())
    expect(field).toHaveDisplayValue(email)
  })

  test('from before the terms is asked for age and agreement at a write, and only once', async () => {
    const { user } = await signedIn({ agreed: false })
    const post = await likeNewPost()
    await press(/I agree/, 'checkbox')
    await press('Save')
    expect(await screen.findByRole('alert')).toHaveTextContent(/Tick both/)
    await press('I am 14 or older', 'checkbox')
    await press('Save')
    await expectLikes(post, 1)

    await press(/^Unlike/)
    await expectLikes(post, 0)
    expect(callsTo('patch /me')).toMatchObject([
      { body: { nickname: user.nickname, agreed: true } },
    ])
  })
})
