import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, configure, render, waitFor } from '@testing-library/react-native'
import { EventEmitter } from 'node:events'
import { AppState } from 'react-native'
import { server } from '../server'
import { bundleApp } from './bundle'
import { systemModules } from './modules'
import { createNetwork } from './network'
import { newPhone } from './state'
import { createTimers } from './timers'

export let phone
/** The app's process, while it runs. */
export let app

const events = new EventEmitter().setMaxListeners(0)
const tell = (name, event) => act(async () => void events.emit(name, event))
let evaluate

function listen(name, listener) {
  events.on(name, listener)
  return { remove: () => void events.off(name, listener) }
}

function startProcess() {
  const started = { network: createNetwork(phone), timers: createTimers(), tasks: new Map() }
  const modules = {
    ...systemModules(phone, listen),
    axios: started.network.axios,
    expo: { registerRootComponent: Root => (started.Root = Root) },
    'expo-task-manager': { defineTask: (name, task) => started.tasks.set(name, task) },
  }
  const load = name => modules[name] ?? module.require(name)
  return Object.assign(started, evaluate(load, started.timers.globals))
}

export function appTurns(state) {
  AppState.currentState = state
  return tell('change', state)
}

/** Brings the app to the front, starting whatever of it does not run yet. */
export async function openApp() {
  await appTurns('active')
  app ??= startProcess()
  app.screens ??= await render(<app.Root />)
  await waitFor(() => expect(app.navigationRef.isReady()).toBe(true))
}

export async function endApp() {
  if (!app) return
  app.timers.stop()
  app.network.ended = true
  await app.screens?.unmount()
  events.removeAllListeners()
  app = undefined
}

/** Leaves the phone as a new member's earlier visit has. */
export async function signedIn(options = {}) {
  const member = await server.addMember(options)
  app = startProcess()
  await app.startSession(member)
  await endApp()
  return member
}

/** The system runs the registered task, in a process with no screens if the app was ended. */
export async function runBackgroundCheck() {
  AppState.currentState = 'background'
  app ??= startProcess()
  const [name] = phone.tasks.keys()
  return app.tasks.get(name)()
}

export async function tapNotification(request = phone.notifications.pop()) {
  await tell('tap', (phone.lastTap = { notification: { request } }))
  await openApp()
}

export async function followLink(url) {
  await tell('url', { url: (phone.link = url) })
  await openApp()
}

// Other suites share the cores in CI, and a real server may then answer late. A retry is reported.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true })

beforeAll(async () => {
  configure({ asyncUtilTimeout: 10_000 })
  AppState.addEventListener.mockImplementation(listen)
  evaluate = bundleApp(await server.url(), Object.keys(createTimers().globals))
  // With an empty cache, Jest takes longer over the libraries than a test may.
  phone = newPhone()
  app = startProcess()
  await endApp()
}, 300_000)

beforeEach(async () => {
  // A real server answers when it will, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  phone = newPhone()
  await AsyncStorage.clear()
})

afterEach(endApp)
