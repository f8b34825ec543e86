import { screen, waitFor } from '@testing-library/react-native'
import { app, appTurns, endApp, phone, runBackgroundCheck, tapNotification } from './phone'
import { server } from './server'
import { animalRoute, expectAboveTabs, openAsMember, press } from './steps'

async function raiseWhileEnded(member, count = 1) {
  await endApp()
  const alerts = []
  while (alerts.length < count) alerts.push(await server.addAlert(member))
  await runBackgroundCheck()
  await endApp()
  return alerts.at(-1)
}

describe('a notification', () => {
  test('tapped with the app closed opens the animal and marks the alert read', async () => {
    const member = await openAsMember()
    const alert = await raiseWhileEnded(member)
    await tapNotification()

    await expectAboveTabs(animalRoute(alert))
    expect(await screen.findByText(alert.noticeNo)).toBeOnTheScreen()
    await waitFor(async () =>
      expect(await server.call('GET', '/notifications', member)).toMatchObject({
        items: [{ id: alert.id, read: true }],
      })
    )
    expect(phone.lastTap).toBeNull()
  })

  test('stands for several alerts, and then opens the inbox', async () => {
    const member = await openAsMember()
    const alert = await raiseWhileEnded(member)
    await raiseWhileEnded(member, 3)
    const titles = phone.notifications.map(({ content }) => content.title)
    expect(titles).toEqual([alert.title, '3 new alerts'])

    await tapNotification(phone.notifications[0])
    await expectAboveTabs(animalRoute(alert))
    await tapNotification()
    await expectAboveTabs()
    expect(app.navigationRef.getCurrentRoute().name).toBe('Alerts')
  })

  test('opens above the other animals without reordering them, and closes the viewer', async () => {
    const member = await openAsMember()
    const alerts = [await raiseWhileEnded(member), await raiseWhileEnded(member)]
    const tapOn = index => tapNotification(phone.notifications[index])
    const [first, second] = alerts.map(animalRoute)
    await tapOn(0)
    await expectAboveTabs(first)
    await tapOn(0)
    await tapOn(1)
    await press('Photo 1 of 2')
    await expectAboveTabs(first, second, { name: 'PhotoViewer' })
    await tapOn(0)
    await expectAboveTabs(first, second, first)
  })

  test('comes of a socket event in the background, while timers stand still', async () => {
    const member = await openAsMember()
    await appTurns('background')
    app.timers.stop()
    const { title } = await server.addAlert(member)
    await waitFor(() => expect(phone.notifications).toMatchObject([{ content: { title } }]))
  })

  test('gives way to a banner in the open app', async () => {
    const alert = await server.addAlert(await openAsMember())
    await press(new RegExp(alert.title))
    await expectAboveTabs(animalRoute(alert))
    await runBackgroundCheck()
    expect(phone.notifications).toEqual([])
  })
})
