import { alertsOf, regionCode } from '@adoption/backend/__tests__/support/alerts'
import { addAnimal, cards, expect, expectAccessible, openTab, test } from '../support/fixtures'
import { button, radio } from '../support/locators'
import { completeSignIn, signInThroughApp, signOutThroughApp } from '../support/sign-in'

const banner = page => page.getByTestId('push-banner')
const inbox = page => page.getByTestId('notification')
const alertsTab = page => page.getByRole('tab', { name: 'Alerts' })
const interested = page => page.getByRole('switch', { name: 'Interested-animal alerts' })

async function addGangnamDogs(page) {
  await button(page, 'Add region').click()
  await expect(button(page, 'Add alert')).toBeDisabled()
  for (const name of ['Seoul', 'Gangnam-gu', 'Dog']) {
    await radio(page, name).click()
  }
  await button(page, 'Add alert').click()
}

async function signInSubscribed(page, server) {
  const member = alertsOf(server, await signInThroughApp(page, server, 'mina@example.com'))
  await member.subscribe(await regionCode(server, '서울특별시'), 'all')
  return member
}

const expectOpen = (page, { displayNoticeNo }) =>
  expect(page.getByText(displayNoticeNo).filter({ visible: true })).toBeVisible()

test('a new dog in a subscribed district arrives as a push that opens it', async ({
  page,
  server,
}) => {
  await page.goto('/app/alerts')
  await button(page, 'Sign in').click()
  await completeSignIn(page, server, 'mina@example.com')
  await addGangnamDogs(page)
  await expect(page.getByRole('listitem')).toHaveText(/Gangnam-gu, Seoul.*Dogs/)
  await openTab(page, 'Animals')

  server.standIn.insertAnimal({ kind: 'cat' })
  const dog = await addAnimal(server, { kind: 'dog', region: '서울특별시 강남구' })
  await expect(banner(page)).toContainText('New dog in Gangnam-gu, Seoul')
  await expect(alertsTab(page)).toContainText('1')
  await banner(page).click()
  await expectOpen(page, dog)

  await button(page, 'Back').click()
  await openTab(page, 'Alerts')
  await expect(inbox(page)).toHaveCount(1)
  await expect(inbox(page)).not.toContainText('Unread')
  await expect(alertsTab(page)).toHaveText('Alerts')
})

test('an adoption arrives as an alert, and the wishlist card shows it', async ({
  page,
  server,
}) => {
  const animal = await addAnimal(server, { breed: '푸들' })
  await alertsOf(server, await signInThroughApp(page, server, 'mina@example.com')).heart(animal)
  await openTab(page, 'Wishlist')
  await expect(cards(page)).toContainText('In care')

  server.standIn.setStatus(animal.noticeNo, 'adopted')
  await server.sync()
  await expect(banner(page)).toContainText('Adopted: Poodle')
  await expect(cards(page)).toContainText('Adopted')
  await expect(cards(page)).not.toContainText('D-')
})

test('several alerts are one banner, which opens the inbox and does not come back', async ({
  page,
  server,
}) => {
  await signInSubscribed(page, server)
  server.standIn.insertAnimal()
  server.standIn.insertAnimal()
  const cat = await addAnimal(server, { kind: 'cat' })
  await expect(banner(page)).toContainText('3 new alerts')
  await expectAccessible(page)
  await banner(page).click()
  await expect(inbox(page).filter({ hasText: 'Unread' })).toHaveCount(3)
  await expectAccessible(page)

  const checked = page.waitForResponse('**/notifications/news?after=*')
  await page.reload()
  expect(await (await checked).json()).toMatchObject({ count: 0 })
  await inbox(page).filter({ hasText: 'New cat' }).click()
  await expectOpen(page, cat)
  await button(page, 'Back').click()
  await expect(alertsTab(page)).toContainText('2')
  await button(page, 'Mark all as read').click()
  await expect(alertsTab(page)).toHaveText('Alerts')
})

test('offline, nothing can be edited, and what was missed arrives on reconnecting', async ({
  page,
  context,
  server,
}) => {
  await signInSubscribed(page, server)
  await openTab(page, 'Alerts')
  const remove = button(page, 'Remove alert: Seoul, All animals')
  await expect(remove).toBeEnabled()

  await context.setOffline(true)
  for (const control of [remove, button(page, 'Add region'), interested(page)]) {
    await expect(control).toBeDisabled()
  }
  await addAnimal(server)
  await context.setOffline(false)
  await expect(banner(page)).toContainText('New dog')
  await expect(inbox(page)).toHaveCount(1)
})

test('a duplicate is explained, and a removal and the switch are saved', async ({
  page,
  server,
}) => {
  const member = alertsOf(server, await signInThroughApp(page, server, 'mina@example.com'))
  await openTab(page, 'Alerts')
  await addGangnamDogs(page)
  await expect(page.getByRole('dialog')).toBeHidden()
  await addGangnamDogs(page)
  await expect(page.getByText('You already have this alert.')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Close').click()

  await button(page, 'Remove alert: Gangnam-gu, Seoul, Dogs').click()
  await expect(page.getByRole('listitem')).toHaveCount(0)
  await interested(page).click()
  await expect
    .poll(async () => (await member.call('GET', '/alert-prefs')).body)
    .toEqual({ interestedAlerts: false })
  await expect(interested(page)).not.toBeChecked()
})

test("the next member sees none of the last one's alerts", async ({ page, server }) => {
  await signInSubscribed(page, server)
  await addAnimal(server)
  await expect(banner(page)).toBeVisible()
  await openTab(page, 'Alerts')
  await expect(inbox(page)).toHaveCount(1)

  await signOutThroughApp(page)
  await expect(banner(page)).toBeHidden()
  await expect(alertsTab(page)).toHaveText('Alerts')
  await signInThroughApp(page, server, 'jun@example.com')
  await openTab(page, 'Alerts')
  await expect(page.getByText('No alerts yet')).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveCount(0)
})
