import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'
import { AccessibilityInfo } from 'react-native'
import { answerCalls, MINA } from '@/__tests__/support/account-server'
import { renderInApp } from '@/__tests__/support/render'
import { Button } from '@/components/ui/Button'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { navigationRef } from '@/lib/navigation/ref'
import { AccountEffects } from '@/providers/AccountEffects'
import { forgetCode, useAwaitedCode } from '@/store/account/awaited-code'
import { useSession } from '@/store/account/session'
import { NicknameScreen } from '../NicknameScreen'
import { SignInScreen } from '../SignInScreen'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }))
const mockKeychain = new Map()
jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
}))
jest.mock('@/lib/network/socket', () => ({
  ...jest.requireActual('@/lib/network/socket'),
  keepSocketOpen: () => () => {},
}))

const Stack = createNativeStackNavigator()
const like = jest.fn()
const ISSUER_PAGE = 'https://issuer.example/authorize'
const answers = {
  'get /auth/methods': { email: true, social: ['kakao'], mailboxUrl: null },
  'post /auth/email-otp/send-verification-otp': { success: true },
  'post /auth/sign-in/email-otp': {
    token: 'secret',
    user: { ...MINA, nickname: null, agreedAt: null },
  },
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
const tick = async name => fireEvent.press(await screen.findByRole('checkbox', { name }))
const screens = () => navigationRef.getRootState().routes.map(route => route.name)

async function launch(member = null, otherAnswers) {
  jest.clearAllMocks()
  useSession.setState({ restored: true, member, token: member && 'secret' })
  const calls = answerCalls({ ...answers, ...otherAnswers })
  await renderInApp(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Post" component={Post} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Nickname" component={NicknameScreen} />
      </Stack.Navigator>
      <AccountEffects />
    </>
  )
  return calls
}

async function likeAsGuest(otherAnswers) {
  const calls = await launch(null, otherAnswers)
  await press('Like')
  return calls
}

beforeEach(() => {
  mockKeychain.clear()
  forgetCode()
  getLinkingURL.mockReturnValue(null)
})

it('resumes the action after a code and a nickname', async () => {
  await likeAsGuest()
  await type('E-mail address', 'mina@example.com')
  await press('Send code')
  await type('Code', '123456')
  await press('Sign in')
  await type('Nickname', 'Mina')
  await tick('I am 14 or older')
  await tick(/I agree/)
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
  await press('Login with Kakao')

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
    await press('Login with Kakao')

    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled())
    await screen.findByRole('button', { name: 'Login with Kakao', disabled: false })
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

it('asks an existing member for age and agreement before a write, and only once', async () => {
  const calls = await launch({ ...MINA, agreedAt: null })
  await press('Like')
  await tick(/I agree/)
  await press('Save')
  expect(await screen.findByRole('alert')).toHaveTextContent(/Tick both/)
  await tick('I am 14 or older')
  await press('Save')
  await waitFor(() => expect(like).toHaveBeenCalledTimes(1))

  await press('Like')
  expect(like).toHaveBeenCalledTimes(2)
  expect(calls.flatMap(({ body }) => body ?? [])).toEqual([{ nickname: 'Mina', agreed: true }])
})

it('finishes a sign-in during which the system ended the app, once', async () => {
  await likeAsGuest()
  let closeBrowser
  openAuthSessionAsync.mockReturnValue(new Promise(resolve => (closeBrowser = resolve)))
  await press('Login with Kakao')
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled())
  await screen.unmount()

  getLinkingURL.mockReturnValue('adoption://sign-in?code=late')
  const finishes = calls => calls.filter(({ name }) => name.endsWith('/finish'))
  const calls = await launch()
  await waitFor(() => expect([useSession.getState().member, screens()]).toEqual([MINA, ['Post']]))
  expect(finishes(calls)).toMatchObject([{ body: { code: 'late', verifier: 'proof' } }])
  await screen.unmount()

  const later = await likeAsGuest()
  await screen.findByRole('button', { name: 'Login with Kakao' })
  expect(finishes(later)).toEqual([])
  // Here the first app lives on, and its pending mutation would keep Jest running.
  await act(async () => closeBrowser({ type: 'dismiss' }))
})

it('offers the address again once its code has expired', async () => {
  useAwaitedCode.setState({ email: 'mina@example.com', expiresAt: Date.now() - 1 })
  await likeAsGuest()
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('mina@example.com')
})
