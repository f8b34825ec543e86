import { answerCalls, MINA } from '@/__tests__/support/account-server'

const mockKeychain = { items: new Map(), locked: false, options: [] }

// Only the native module is replaced, so the library's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  async getValueWithKeyAsync(key) {
    if (mockKeychain.locked) throw new Error('User interaction is not allowed')
    return mockKeychain.items.get(key) ?? null
  },
  async setValueWithKeyAsync(value, key, options) {
    if (mockKeychain.locked) throw new Error('User interaction is not allowed')
    mockKeychain.items.set(key, value)
    mockKeychain.options.push(options)
  },
}))

/** The app started afresh, with nothing but the keychain kept. */
async function launch(answers = {}) {
  jest.resetModules()
  const calls = answerCalls(answers, jest.requireActual('axios'))
  const session = jest.requireActual('../session')
  expect(session.useSession.getState().restored).toBe(false)
  await session.restoreSession()
  const actions = { ...jest.requireActual('../profile'), ...jest.requireActual('../deletion') }
  const deleted = jest.fn()
  session.onAccountDeleted(deleted)
  return { ...session, ...actions, calls, deleted, state: session.useSession.getState }
}

async function relaunchAsMina(answers) {
  await (await launch()).startSession({ token: 'secret', user: MINA })
  return launch(answers)
}

beforeEach(() => Object.assign(mockKeychain, { items: new Map(), locked: false, options: [] }))

it('knows the member at relaunch from the keychain alone', async () => {
  const app = await relaunchAsMina()
  expect(app.state()).toMatchObject({ restored: true, member: MINA, token: 'secret' })
  expect(app.calls).toEqual([])
  expect(mockKeychain.options).toEqual([{ keychainAccessible: 'after first unlock' }])
})

it('sends the token with a call, and forgets it once it is refused', async () => {
  const app = await relaunchAsMina({ 'get /me': 'unauthorized' })
  await expect(app.refreshProfile()).rejects.toThrow('unauthorized')
  expect(app.calls).toMatchObject([{ authorization: 'Bearer secret' }])
  expect(app.state()).toMatchObject({ member: null, token: null, refused: true })
})

it("ignores the refusal of an earlier member's token", async () => {
  const app = await relaunchAsMina()
  app.refuseToken('earlier')
  expect(app.state().member).toEqual(MINA)
})

it('signs out offline, and tells the server at a later launch', async () => {
  await (await relaunchAsMina()).signOut()

  const app = await launch({ 'post /auth/sign-out': { success: true } })
  expect(app.state()).toMatchObject({ member: null, token: null })
  await app.sendSignOuts()
  expect(app.calls).toMatchObject([{ name: 'post /auth/sign-out', authorization: 'Bearer secret' }])
  expect(mockKeychain.items.get('session')).not.toContain('secret')
})

it('leaves a locked keychain as it is, and reads it later', async () => {
  await relaunchAsMina()
  mockKeychain.locked = true
  const app = await launch()
  expect(app.state()).toMatchObject({ restored: true, member: null })

  mockKeychain.locked = false
  await app.restoreSession()
  expect(app.state().member).toEqual(MINA)
})

it('says so when the keychain does not take a sign-in', async () => {
  const app = await launch()
  mockKeychain.locked = true
  await app.startSession({ token: 'secret', user: MINA })
  expect(app.state().member).toEqual(MINA)
  expect(jest.requireActual('../../ui/toast').useToast.getState().toast.message).toMatch(
    'could not save'
  )
})

it.each(['{"version":1,"cur', '{"version":1,"current":7}'])('is a guest with %s', async stored => {
  mockKeychain.items.set('session', stored)
  expect((await launch()).state()).toMatchObject({ restored: true, member: null })
})

it('asks for no sign-in when its own deletion ends the socket first', async () => {
  const app = await relaunchAsMina({
    'delete /me': () => {
      app.refuseToken('secret')
      return {}
    },
  })
  await app.deleteAccount()
  expect(app.state()).toMatchObject({ member: null, refused: false })
  expect(app.deleted.mock.calls).toEqual([[MINA.id]])
})

it('keeps the member when the deletion does not reach the server', async () => {
  const app = await relaunchAsMina()
  await expect(app.deleteAccount()).rejects.toThrow('unreachable')
  expect(app.state().member).toEqual(MINA)
})

it("finds the account gone when only the deletion's answer was lost", async () => {
  const answers = [undefined, 'unauthorized']
  const app = await relaunchAsMina({ 'delete /me': () => answers.shift() })
  await app.deleteAccount()
  expect(app.state()).toMatchObject({ member: null, refused: false })
  expect(app.deleted.mock.calls).toEqual([[MINA.id]])
})

describe('at a relaunch after a deletion that got no answer at all', () => {
  beforeEach(async () => {
    await expect((await relaunchAsMina()).deleteAccount()).rejects.toThrow('unreachable')
  })

  it('takes a refused token for its success', async () => {
    const app = await launch({ 'get /me': 'unauthorized' })
    await expect(app.refreshProfile()).rejects.toThrow('unauthorized')
    await new Promise(setImmediate)
    expect(app.state()).toMatchObject({ member: null, refused: false })
    expect(app.deleted.mock.calls).toEqual([[MINA.id]])
  })

  it('forgets it once the account has answered', async () => {
    const app = await launch({ 'get /me': MINA })
    await app.refreshProfile()
    app.refuseToken('secret')
    expect(app.state().refused).toBe(true)
  })
})

it('does not take a session that had already ended for a deletion', async () => {
  const app = await relaunchAsMina({ 'delete /me': 'unauthorized' })
  await expect(app.deleteAccount()).rejects.toThrow('unauthorized')
  expect(app.state().refused).toBe(true)
  expect(app.deleted).not.toHaveBeenCalled()
})

it('reads the profile again when the member changed while it was on its way', async () => {
  const app = await relaunchAsMina({
    'patch /me': body => ({ ...MINA, ...body }),
    async 'get /me'() {
      if (app.calls.length > 1) return { ...MINA, nickname: 'Bori', language: 'ko' }
      await app.updateProfile({ language: 'ko' })
      return { ...MINA, nickname: 'Bori' }
    },
  })
  await app.refreshProfile()
  expect(app.state().member).toMatchObject({ nickname: 'Bori', language: 'ko' })
})

it('opens a session of 0.1.0, whose member has yet to agree', async () => {
  const member = { id: 'mina', nickname: 'Mina', language: 'en' }
  const stored = { version: 1, current: { token: 'secret', member }, abandoned: [] }
  mockKeychain.items.set('session', JSON.stringify(stored))
  expect((await launch()).state()).toMatchObject({ member: { ...member, agreedAt: null } })
})
