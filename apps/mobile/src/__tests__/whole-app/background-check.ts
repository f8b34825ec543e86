import { screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { app, appTurns, endApp, openApp, phone, runBackgroundCheck } from './phone'
import { server } from './server'
import { callsTo, openAsMember, openTab, press } from './steps'

describe('the background check', () => {
  test('a launch registers it and the device, and asks for nothing', async () => {
    phone.notificationPermission = 'unasked'
    await openAsMember()
    await waitFor(() =>
      expect(app.network.calls.filter(({ body }) => body)).toMatchObject([
        { name: 'post /device-tokens', body: { token: phone.deviceToken, platform: Platform.OS } },
      ])
    )
    expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 15 }])
    await openTab('Alerts')
    expect(await screen.findByText('Allow notifications')).toBeOnTheScreen()
    expect(phone.prompts).toEqual([])
    expect(app.network.calls.filter(({ status }) => status >= 400)).toEqual([])
  })

  test('runs with no screens after the app was ended, also without a device token', async () => {
    phone.deviceToken = null
    const member = await openAsMember()
    expect(callsTo('post /device-tokens')).toEqual([])
    await endApp()
    const { title, body } = await server.addAlert(member)

    expect(await runBackgroundCheck()).toBe('success')
    await endApp()
    expect(await runBackgroundCheck()).toBe('success')
    expect(phone.notifications).toMatchObject([{ content: { title, body } }])
  })

  test('says when it fails, and loses nothing', async () => {
    const member = await openAsMember()
    phone.offline = true
    const { id } = await server.addAlert(member)
    expect(await runBackgroundCheck()).toBe('failed')
    phone.offline = false
    expect(await runBackgroundCheck()).toBe('success')
    expect(phone.notifications).toMatchObject([{ identifier: id }])
  })

  test('shows an alert once, whichever channels also bring it', async () => {
    const member = await openAsMember()
    await appTurns('background')
    await server.addAlert(member)
    await Promise.all([runBackgroundCheck(), runBackgroundCheck()])
    const looks = callsTo('get /notifications/news').length
    await openApp()
    await waitFor(() => expect(callsTo('get /notifications/news').length).toBeGreaterThan(looks))
    expect(phone.notifications).toHaveLength(1)
    expect(screen.queryByTestId('push-banner')).toBeNull()
  })

  test('does not redraw every text', async () => {
    await openAsMember()
    const redraw = jest.fn()
    app.i18n.on('languageChanged', redraw)
    await runBackgroundCheck()
    expect(redraw).not.toHaveBeenCalled()
  })

  test('stops with a sign-out, which takes back what is shown', async () => {
    const member = await openAsMember()
    await appTurns('background')
    await server.addAlert(member)
    await runBackgroundCheck()
    expect(phone.notifications).toHaveLength(1)

    await openApp()
    await openTab('Profile')
    await press('Sign out')
    await waitFor(() => expect([phone.tasks.size, phone.notifications]).toEqual([0, []]))
    await openTab('Alerts')
    expect(await screen.findByText('Sign in for alerts')).toBeOnTheScreen()
  })
})
