import {
  alertSwitch,
  banner,
  inbox,
  openMyAlerts,
  searches,
  signInForAlerts,
  signInSubscribed,
} from '../support/alerts'
import { checkbox, unfold } from '../support/filters'
import { addAnimal, cards, expect, expectAccessible, openTab, test } from '../support/fixtures'
import { button, radio, shown } from '../support/locators'
import { completeSignIn, signInThroughApp, signOutThroughApp } from '../support/sign-in'

const alertsTab = page => page.getByRole('tab', { name: 'Alerts' })

async function chooseGangnamDogs(page) {
  await button(page, 'New alert').click()
  await unfold(page, 'Province')
  await radio(page, 'Seoul').click()
  await checkbox(page, 'Gangnam-gu').click()
  await radio(page, 'Dog').click()
}

async function addGangnamDogs(page) {
  await chooseGangnamDogs(page)
  await button(page, 'Add alert').click()
}

const expectOpen = (page, { displayNoticeNo }) =>
  expect(shown(page, `Notice ${displayNoticeNo}`)).toBeVisible()

test('a new dog in a subscribed district arrives as a push that opens it', async ({
  page,
  server,
}) => {
  await page.goto('/app/alerts')
  await button(page, 'Sign in').click()
  await completeSignIn(page, server, 'mina@example.com')
  await addGangnamDogs(page)
  await expect(searches(page)).toHaveText(/Gangnam-gu, Seoul.*Dog/)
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
  const animal = await addAnimal(server, {
    breed: '푸들',
    fields: { colorCd: '흰색', weight: '3(Kg)', age: '2020(년생)' },
  })
  await (await signInForAlerts(page, server)).heart(animal)
  await openTab(page, 'Wishlist')
  await expect(cards(page)).toContainText('In care')

  server.standIn.setStatus(animal.noticeNo, 'adopted')
  await server.sync()
  await expect(banner(page)).toContainText('Adopted: White Poodle, 3 kg')
  await expect(cards(page)).toContainText('Adopted')
  await expect(cards(page)).not.toContainText('D-')

  await openTab(page, 'Alerts')
  await expect(inbox(page)).toContainText('Adopted: White Poodle, 3 kg')
  await expect(inbox(page)).toContainText(animal.displayNoticeNo)
  await expect(inbox(page).locator('img').last()).toHaveJSProperty('naturalWidth', 180)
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
  await openMyAlerts(page)
  const remove = button(page, 'Remove alert: Seoul')
  await expect(remove).toBeEnabled()

  await context.setOffline(true)
  for (const control of [
    remove,
    button(page, 'New alert'),
    alertSwitch(page, 'Interested-animal alerts'),
  ]) {
    await expect(control).toBeDisabled()
  }
  await addAnimal(server)
  await context.setOffline(false)
  await expect(banner(page)).toContainText('New dog')
  await button(page, 'Close').click()
  await radio(page, 'Inbox').click()
  await expect(inbox(page)).toHaveCount(1)
})

test('a double tap adds once, a duplicate is explained, and edits are saved', async ({
  page,
  server,
}) => {
  const member = await signInForAlerts(page, server)
  await openTab(page, 'Alerts')
  await chooseGangnamDogs(page)
  await button(page, 'Add alert').evaluate(add => [add.click(), add.click()])
  await expect(page.getByRole('dialog')).toBeHidden()
  await addGangnamDogs(page)
  await expect(page.getByText('You already have this alert.')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Close').click()

  await button(page, /^Edit alert/).click()
  await radio(page, 'Cat').click()
  await button(page, 'Save').click()
  await expect(searches(page)).toHaveText(/Gangnam-gu, Seoul.*Cat/)
  await expectAccessible(page)

  await button(page, /^Remove alert/).click()
  await expect(searches(page)).toHaveCount(0)
  await button(page, 'Undo').click()
  await expect(searches(page)).toHaveText(/Gangnam-gu, Seoul.*Cat/)
  await alertSwitch(page, 'Interested-animal alerts').click()
  await expect
    .poll(async () => (await member.call('GET', '/alert-prefs')).body)
    .toMatchObject({ interestedAlerts: false })
  await expect(alertSwitch(page, 'Interested-animal alerts')).not.toBeChecked()
})

test('a double tap removes one alert, and not the one that takes its place', async ({
  page,
  server,
}) => {
  const member = await signInForAlerts(page, server)
  for (const q of ['poodle', 'beagle'])
    await member.call('POST', '/subscriptions', { filter: { q } })
  await openMyAlerts(page)
  const remove = button(page, /^Remove alert.*poodle/)
  await remove.hover()
  // However slow the machine, the second tap comes before any long timer.
  await page.evaluate(() => {
    const wait = window.setTimeout
    Object.assign(window, { setTimeout: (run, ms) => wait(run, ms > 300 ? 60_000 : ms) })
  })
  const { x, y } = await remove.boundingBox()
  const removals = []
  page.on('request', request => request.method() === 'DELETE' && removals.push(request.url()))
  await page.mouse.click(x + 20, y + 20)
  await expect(remove).toBeHidden()
  await page.mouse.click(x + 20, y + 20)

  await button(page, 'Undo').click()
  await expect(searches(page)).toHaveCount(2)
  expect(removals).toHaveLength(1)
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
  await radio(page, 'My alerts').click()
  await expect(alertSwitch(page, 'Interested-animal alerts')).toBeVisible()
  await expect(searches(page)).toHaveCount(0)
})

test('a full inbox shows its badge whole, and a banner leads to its top', async ({
  page,
  server,
}) => {
  await signInSubscribed(page, server)
  for (let count = 0; count < 99; count++) server.standIn.insertAnimal({ photos: 0 })
  await addAnimal(server)
  await banner(page).click()
  const badge = alertsTab(page).getByText('99+')
  expect(await badge.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0)

  const top = page.getByText(/^\d+ unread$/)
  await top.hover()
  await page.mouse.wheel(0, 1500)
  await expect(top).not.toBeInViewport()
  await openTab(page, 'Animals')
  server.standIn.insertAnimal({ kind: 'cat' })
  const cat = await addAnimal(server, { kind: 'cat' })
  await banner(page).filter({ hasText: '2 new alerts' }).click()
  await expect(inbox(page).filter({ hasText: cat.displayNoticeNo })).toBeInViewport()
})

test('mail is turned on in the app, and off from its link', async ({ page, server }) => {
  const member = await signInSubscribed(page, server)
  await openMyAlerts(page)
  const mail = alertSwitch(page, 'Alerts by e-mail')
  await expect(mail).not.toBeChecked()
  await mail.click()
  await expect
    .poll(async () => (await member.call('GET', '/alert-prefs')).body.mailAlerts)
    .toBe(true)

  const { rows } = await server.services.context.database.executeSql(
    'select unsubscribe_token from alert_prefs'
  )
  await page.goto(`/unsubscribe/${rows[0].unsubscribe_token}`)
  await expectAccessible(page)
  await button(page, 'Unsubscribe').click()
  await page.getByRole('link', { name: 'Open the app' }).click()
  await radio(page, 'My alerts').click()
  await expect(mail).not.toBeChecked()
})
