import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openAuthSessionAsync } from 'expo-web-browser'
import { AccessibilityInfo } from 'react-native'
import { answerCalls, MINA } from '@/__tests__/support/account-server'
import { renderInApp } from '@/__tests__/support/render'
import { Button } from '@/components/ui/Button'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { navigationRef } from '@/lib/navigation/ref'
import { useSession } from '@/store/account/session'
import { NicknameScreen } from '../NicknameScreen'
import { SignInScreen } from '../SignInScreen'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))

const Stack = createNativeStackNavigator()
const like = jest.fn()
const ISSUER_PAGE = 'https://issuer.example/authorize'
const answers = {
  'get /auth/methods': { email: true, social: ['kakao'], mailboxUrl: null },
  'post /auth/email-otp/send-verification-otp': { success: true },
  'post /auth/sign-in/email-otp': { token: 'secret', user: { ...MINA, nickname: null } },
  'post /auth/sign-in/social': { url: ISSUER_PAGE, verifier: 'proof' },
  'post /auth/sign-in/social/finish': { token: 'secret', user: MINA },
  'patch /me': body => ({ ...MINA, ...body }),
}

function Post() {
  const requireMember = useRequireMember()
  return <Button label="Like" onPress={() => requireMember(like)} />
}

const press = async name => fireEvent.press(await screen.findByRole('button', { name }))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const screens = () => navigationRef.getRootState().routes.map(route => route.name)

async function likeAsGuest(otherAnswers) {
  jest.clearAllMocks()
  useSession.setState({ restored: true, member: null, token: null })
  const calls = answerCalls({ ...answers, ...otherAnswers })
  await renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Post" component={Post} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Nickname" component={NicknameScreen} />
    </Stack.Navigator>
  )
  await press('Like')
  return calls
}

it('resumes the action after a code and a nickname', async () => {
  await likeAsGuest()
  await type('E-mail address', 'mina@example.com')
  await press('Send code')
  await type('Code', '123456')
  await press('Sign in')
  await type('Nickname', 'Mina')
  expect(like).not.toHaveBeenCalled()
  await press('Save')

  await waitFor(() => expect(like).toHaveBeenCalledTimes(1))
  expect(screens()).toEqual(['Post'])
})

it('drops the action when the user backs out', async () => {
  await likeAsGuest()
  await press('Back')
  await act(() => navigationRef.navigate('SignIn'))
  await act(() => useSession.setState({ member: MINA, token: 'secret' }))
  expect(screens()).toEqual(['Post'])
  expect(like).not.toHaveBeenCalled()
})

it('signs in through an auth session that returns by the link scheme', async () => {
  const calls = await likeAsGuest()
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'adoption://sign-in?code=4%2Fa' })
  await press('Continue with Kakao')

  await waitFor(() => expect(like).toHaveBeenCalledTimes(1))
  expect(openAuthSessionAsync.mock.calls).toEqual([[ISSUER_PAGE, 'adoption://sign-in']])
  expect(calls.slice(-2).map(call => call.body)).toEqual([
    { provider: 'kakao', returnTo: 'adoption://sign-in' },
    { code: '4/a', verifier: 'proof' },
  ])
})

it.each([{ type: 'cancel' }, { type: 'dismiss' }, { type: 'success', url: 'adoption://sign-in' }])(
  'stays on Sign-in without complaint after %j',
  async result => {
    const calls = await likeAsGuest()
    openAuthSessionAsync.mockResolvedValue(result)
    await press('Continue with Kakao')

    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled())
    await screen.findByRole('button', { name: 'Continue with Kakao', disabled: false })
    expect(calls.at(-1).name).toBe('post /auth/sign-in/social')
    expect(screen.queryByRole('alert')).toBeNull()
  }
)

it('keeps the address when the mail cannot be sent', async () => {
  await likeAsGuest({ 'post /auth/email-otp/send-verification-otp': 'mail_failed' })
  await type('E-mail address', 'mina@example.com')
  await press('Send code')
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be sent/)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/could not be sent/)
  )
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mina@example.com')
})
