import { screen, waitFor } from '@testing-library/react-native'
import { expectLikes, fillInWelcome, likeNewPost } from './liking'
import { endApp, followLink, openApp, phone } from './phone'
import { server } from './server'
import { callsTo, expectAboveTabs, press } from './steps'

const RETURN = 'adoption://sign-in'
const finishes = () => callsTo('post /auth/sign-in/social/finish')

async function leaveForKakao(visit) {
  phone.browser.mockImplementation(visit)
  const post = await likeNewPost()
  await press('Login with Kakao')
  await waitFor(() => expect(phone.browser).toHaveBeenCalled())
  return post
}

describe('a social sign-in', () => {
  test('goes through an auth session that returns by the link scheme', async () => {
    const post = await leaveForKakao(async page => ({
      type: 'success',
      url: await server.authorize(page),
    }))
    await fillInWelcome()
    await press('Save')

    await expectLikes(post, 1)
    expect(phone.browser.mock.calls).toEqual([[expect.stringContaining('/kakao/'), RETURN]])
  })

  test('decodes the code of the link, and says when the server refuses it', async () => {
    await leaveForKakao(async () => ({ type: 'success', url: `${RETURN}?code=4%2Fa` }))
    expect(await screen.findByRole('alert')).toBeOnTheScreen()
    expect(finishes()).toMatchObject([{ body: { code: '4/a' } }])
  })

  test.each([{ type: 'cancel' }, { type: 'dismiss' }, { type: 'success', url: RETURN }])(
    'stays on Sign-in without complaint after %j',
    async result => {
      await leaveForKakao(async () => result)
      await screen.findByRole('button', { name: 'Login with Kakao', disabled: false })
      expect(finishes()).toEqual([])
      expect(screen.queryByRole('alert')).toBeNull()
    }
  )

  test('is finished, once, after the system ended the app behind the browser', async () => {
    const post = await leaveForKakao(() => new Promise(() => {}))
    await endApp()

    await followLink(await server.authorize(phone.browser.mock.lastCall[0]))
    await fillInWelcome()
    await press('Save')
    await expectAboveTabs({ name: 'PostDetail', params: { postId: post.id } })
    expect(finishes()).toMatchObject([{ status: 200 }])

    await endApp()
    await openApp()
    await screen.findAllByTestId('animal-card')
    await expectAboveTabs()
    expect(finishes()).toEqual([])
  })
})
