import AsyncStorage from '@react-native-async-storage/async-storage'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import * as BackgroundTask from 'expo-background-task'
import { openSettings } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { AppState, Platform } from 'react-native'
import { renderInApp } from '@/__tests__/support/render'
import { i18n } from '@/i18n'
import { queryClient } from '@/lib/cache/query-client'
import { onMemberEvent } from '@/lib/network/socket'
import { navigationRef } from '@/lib/navigation/ref'
import { AlertsScreen } from '@/screens/alerts/AlertsScreen'
import '@/store/alerts/background'
import { announceNews } from '@/store/alerts/news'
import { useSession } from '@/store/account/session'
import { AlertEffects } from '../AlertEffects'

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}))

jest.mock('@/lib/network/socket', () => ({
  onMemberEvent: jest.fn(() => () => {}),
  onSocketConnect: () => () => {},
}))

const [[taskName, runBackgroundTask]] = defineTask.mock.calls
const Stack = createNativeStackNavigator()
const Blank = () => null

// As each system's module answers.
const permissions = {
  granted: { status: 'granted', canAskAgain: true },
  unasked: { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', canAskAgain: true },
  refused: { status: 'denied', canAskAgain: Platform.OS === 'android' },
}
const setPermission = name => Notifications.getPermissionsAsync.mockResolvedValue(permissions[name])

const alert = id => ({
  id,
  noticeNo: `notice-${id}`,
  title: `Title ${id}`,
  body: `Body ${id}`,
  sentAt: new Date().toISOString(),
})
let inbox, writes

function answer({ method, url, params, data }) {
  const { pathname } = new URL(url)
  if (method !== 'get') {
    const body = data && JSON.parse(data)
    writes.push([pathname, body])
    return body
  }
  if (pathname === '/notifications/news') {
    const news = inbox.slice(inbox.findIndex(({ id }) => id === params.after) + 1)
    return { count: news.length, latest: news.at(-1) ?? null }
  }
  if (pathname === '/alert-prefs') return { interestedAlerts: false }
  return { items: [], former: [], nextCursor: null, unread: 0 }
}

const launch = () =>
  renderInApp(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={AlertsScreen} />
        <Stack.Screen name="AnimalDetail" component={Blank} />
        <Stack.Screen name="PhotoViewer" component={Blank} />
      </Stack.Navigator>
      <AlertEffects />
    </>
  )

const returnToApp = () =>
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')))

async function raiseWhileClosed() {
  AppState.currentState = 'background'
  expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success)
  AppState.currentState = 'active'
  return { notification: { request: Notifications.scheduleNotificationAsync.mock.lastCall[0] } }
}

const tap = response =>
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response))

const animalRoute = id => ({ name: 'AnimalDetail', params: { noticeNo: `notice-${id}` } })

beforeEach(async () => {
  jest.clearAllMocks()
  queryClient.clear()
  await AsyncStorage.clear()
  inbox = []
  writes = []
  axios.defaults.adapter = async config => ({ status: 200, data: answer(config), config })
  AppState.currentState = 'active'
  setPermission('granted')
  Notifications.getLastNotificationResponse.mockReturnValue(null)
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' })
  useSession.setState({ restored: true, token: 't', member: { id: 'm', nickname: 'Mina' } })
})

test('a launch registers the device and the background check, and asks for nothing', async () => {
  setPermission('unasked')
  await launch()
  await waitFor(() =>
    expect(writes).toEqual([['/device-tokens', { token: 'abc', platform: Platform.OS }]])
  )
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 })
  expect(await screen.findByText('Allow notifications')).toBeOnTheScreen()
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
})

test('a build that has no device token still checks in the background', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase settings'))
  await launch()
  await screen.findByText('No alerts yet')
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled()
  expect(writes).toEqual([])
})

test('turning an alert on asks once; a refusal shows the way to the settings', async () => {
  setPermission('unasked')
  Notifications.requestPermissionsAsync.mockImplementation(async () => setPermission('refused'))
  await launch()
  await fireEvent.press(await screen.findByRole('radio', { name: 'My alerts' }))
  const turnOn = async () =>
    fireEvent(await screen.findByLabelText('Interested-animal alerts'), 'valueChange', true)

  await turnOn()
  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }))
  expect(openSettings).toHaveBeenCalled()

  await turnOn()
  await waitFor(() => expect(queryClient.isMutating()).toBe(0))
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)

  setPermission('granted')
  await returnToApp()
  await waitFor(() => expect(screen.queryByText('Open settings')).toBeNull())
})

test('a tap that launches the app opens the animal and marks the alert read', async () => {
  inbox = [alert('a')]
  const response = await raiseWhileClosed()
  expect(response.notification.request.content).toMatchObject({ title: 'Title a', body: 'Body a' })

  Notifications.getLastNotificationResponse.mockReturnValue(response)
  await launch()
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(animalRoute('a')))
  await waitFor(() => expect(writes).toContainEqual(['/notifications/a/read', undefined]))
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

test('one alert opens its animal, and several raise one notification that opens the inbox', async () => {
  await launch()
  inbox = [alert('a')]
  await tap(await raiseWhileClosed())
  expect(navigationRef.getCurrentRoute()).toMatchObject(animalRoute('a'))

  inbox.push(alert('b'), alert('c'), alert('d'))
  const response = await raiseWhileClosed()
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2)
  expect(response.notification.request.content.title).toBe('3 new alerts')
  await tap(response)
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs', params: { screen: 'Alerts' } },
  ])
})

test('an alert opens above the other animals without reordering them, and closes the viewer', async () => {
  await launch()
  const tapOn = id => tap({ notification: { request: { content: { data: alert(id) } } } })
  for (const id of ['a', 'a', 'b']) await tapOn(id)
  await act(() => navigationRef.navigate('PhotoViewer'))
  await tapOn('a')
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    ...['a', 'b', 'a'].map(animalRoute),
  ])
})

test('an alert shows once, whichever channels bring it', async () => {
  await launch()
  inbox = [alert('a')]
  AppState.currentState = 'background'
  await Promise.all([runBackgroundTask(), announceNews(), runBackgroundTask()])
  AppState.currentState = 'active'
  await act(announceNews)
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
  expect(screen.queryByTestId('push-banner')).toBeNull()
})

test('a socket event in the background raises a notification while timers stand still', async () => {
  await launch()
  await screen.findByText('No alerts yet')
  const raised = new Promise(resolve =>
    Notifications.scheduleNotificationAsync.mockImplementationOnce(resolve)
  )
  inbox = [alert('a')]
  AppState.currentState = 'background'
  jest.useFakeTimers()
  onMemberEvent.mock.lastCall[1]()
  const { content } = await raised
  jest.useRealTimers()
  expect(content.title).toBe('Title a')
})

test('an open app shows a banner in place of a system notification', async () => {
  await launch()
  inbox = [alert('a')]
  await returnToApp()
  await fireEvent.press(await screen.findByRole('button', { name: /Title a/ }))
  expect(navigationRef.getCurrentRoute()).toMatchObject(animalRoute('a'))
  AppState.currentState = 'background'
  await runBackgroundTask()
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('a background check does not redraw every text', async () => {
  const redraw = jest.fn()
  i18n.on('languageChanged', redraw)
  await runBackgroundTask()
  expect(redraw).not.toHaveBeenCalled()
})

test('a check that fails says so, and loses nothing', async () => {
  inbox = [alert('a')]
  const { adapter } = axios.defaults
  axios.defaults.adapter = () => Promise.reject(new Error('No network'))
  expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed)
  axios.defaults.adapter = adapter
  expect((await raiseWhileClosed()).notification.request.content.title).toBe('Title a')
})

test('a sign-out stops the background check and takes back what is shown', async () => {
  await launch()
  await act(() => useSession.setState({ member: null, token: null }))
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName)
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
  expect(screen.getByText('Sign in for alerts')).toBeOnTheScreen()
})
