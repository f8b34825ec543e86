import { signIn } from '@adoption/backend/__tests__/support/members'
import { listAnimals, wishlistOf } from '@adoption/backend/__tests__/support/wishlist'
import { phone } from '../support/browser'
import {
  addAnimal,
  blockApi,
  cards,
  expect,
  expectAccessible,
  openAnimal,
  openTab,
  test,
} from '../support/fixtures'
import { settled } from '../support/gallery'
import { button, radio, shown } from '../support/locators'
import { launchAsMember, signInThroughApp, signOutThroughApp } from '../support/sign-in'
import { fingersOn } from '../support/touch'
import { ADD, EMAIL, listed, REMOVE } from '../support/wishlist'

async function heartFirst(page, count) {
  await page.goto('/app/')
  for (let index = 0; index < count; index++) await button(cards(page).nth(index), ADD).click()
}

async function swipe(page, card, distance) {
  const { x, y, width } = await card.boundingBox()
  const [left, top] = [x + width * 0.8, y + 150]
  await (await fingersOn(page)).swipe([left, top], [left + distance, top])
}

test('a heart shows on the list, the detail and the Wishlist tab', async ({ page }) => {
  await heartFirst(page, 1)
  await cards(page).first().click()
  await expect(page).toHaveURL(/\/animals\/./)
  await expect(button(page, REMOVE)).toHaveCount(1)
  await button(page, 'Back').click()

  await openTab(page, 'Wishlist')
  await expect(cards(page)).toHaveCount(1)
  await expect(button(cards(page), REMOVE)).toBeVisible()
  await expectAccessible(page)
  await swipe(page, cards(page), -140)
  await expect(cards(page)).toHaveCount(0)
  await expectAccessible(page)

  await button(page, 'Browse animals').click()
  await expect(button(cards(page).first(), ADD)).toBeVisible()
})

test("a guest's 2 animals join the account's 1", async ({ page, server }) => {
  const animals = await listed(server, 3)
  const account = wishlistOf(server, await signIn(server, EMAIL))
  await account.add(animals[2])
  await heartFirst(page, 2)

  await signInThroughApp(page, server, EMAIL)
  await openTab(page, 'Wishlist')
  await expect(shown(page, '3 animals')).toBeVisible()
  await expect(cards(page)).toHaveCount(3)
  expect(await account.keys()).toEqual([1, 0, 2].map(index => animals[index].noticeNo))

  await signOutThroughApp(page)
  await openTab(page, 'Wishlist')
  await expect(button(page, 'Browse animals')).toBeVisible()
})

test('two browsers on one account follow each other, also after an offline spell', async ({
  page,
  browser,
  server,
}) => {
  const otherContext = await browser.newContext(phone)
  const other = await otherContext.newPage()
  const account = wishlistOf(server, await signInThroughApp(page, server, EMAIL))
  await signInThroughApp(other, server, EMAIL)
  await openTab(other, 'Wishlist')

  await heartFirst(page, 1)
  await expect(cards(other)).toHaveCount(1)

  await otherContext.setOffline(true)
  await button(cards(other), REMOVE).click()
  await expect(other.getByRole('status')).toHaveText('1 change to send')
  await button(cards(page).nth(1), ADD).click()
  await expect.poll(account.keys).toHaveLength(2)

  await otherContext.setOffline(false)
  await expect(button(cards(page).first(), ADD)).toBeVisible()
  await expect(cards(other)).toHaveCount(1)
  await expect(other.getByRole('status')).toBeHidden()
  expect(await account.keys()).toEqual([(await listed(server, 2))[1].noticeNo])
  await otherContext.close()
})

test('a heart made offline outlives a relaunch, opens, and is sent later', async ({
  page,
  server,
}) => {
  const [animal] = await listed(server, 1)
  const account = wishlistOf(server, await launchAsMember(page, server, EMAIL))
  await openTab(page, 'Animals')
  await expect(cards(page).first()).toBeVisible()
  await blockApi(page)
  await button(cards(page).first(), ADD).click()

  await page.addInitScript(() => localStorage.removeItem('query-cache'))
  await page.goto('/app/wishlist')
  await expect(page.getByRole('status')).toHaveText('1 change to send')
  await cards(page).click()
  await expect(shown(page, animal.displayNoticeNo)).toBeVisible()

  await page.unrouteAll()
  await expect.poll(account.keys, { timeout: 20_000 }).toEqual([animal.noticeNo])
})

test('a closed animal is marked live, cleared in one step, and restored when back in care', async ({
  page,
  server,
}) => {
  const animals = await listed(server, 2)
  const account = wishlistOf(server, await launchAsMember(page, server, EMAIL))
  await openTab(page, 'Wishlist')
  await account.merge(animals)
  await expect(cards(page)).toHaveCount(2)

  server.standIn.setStatus(animals[0].noticeNo, 'adopted')
  await server.sync()
  const adopted = cards(page).filter({ hasText: 'Adopted' })
  await expect(adopted).toContainText('Changed since your last visit')
  await expectAccessible(page)
  await openTab(page, 'Animals')
  await openTab(page, 'Wishlist')
  await expect(adopted).not.toContainText('Changed')

  await button(page, 'Clear 1 closed').click()
  await expect(cards(page)).toHaveCount(1)
  await button(page, 'Undo').click()
  await expect(adopted).toBeVisible()

  server.standIn.setStatus(animals[0].noticeNo, 'protecting')
  await server.sync()
  await expect(cards(page).filter({ hasText: 'Back in care' })).toBeVisible()
  await expect(adopted).toBeHidden()
})

test('a notice that is extended or shortened is marked', async ({ page, server }) => {
  const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10)
  const animal = await addAnimal(server, { noticeEnd: inDays(10) })
  await openAnimal(page, animal)
  await button(page, ADD).click()
  await button(page, 'Back').click()
  for (const [days, word] of [
    [20, 'extended'],
    [12, 'shortened'],
  ]) {
    server.standIn.setNoticeEnd(animal.noticeNo, inDays(days))
    await server.sync()
    await openTab(page, 'Wishlist')
    await expect(page.getByText(`Changed: notice ${word} to`)).toBeVisible()
    await expect(shown(page, '1 animal · 1 changed')).toBeVisible()
    await openTab(page, 'Profile')
  }
})

test("a guest's cards come up to date with one request, and sort", async ({ page, server }) => {
  const [, latest] = await listed(server, 2)
  await heartFirst(page, 2)
  server.standIn.setStatus(latest.noticeNo, 'deceased')
  await server.sync()
  const requests = []
  page.on('request', request => /\/animals\/./.test(request.url()) && requests.push(request.url()))

  await openTab(page, 'Wishlist')
  const left = async text => (await cards(page).filter({ hasText: text }).boundingBox()).x
  expect(await left('Passed away')).toBeLessThan(await left('In care'))
  expect(requests).toEqual([`${server.url}/animals/lookup`])

  await radio(page, 'Ends first').click()
  await expect.poll(async () => (await left('Passed away')) > (await left('In care'))).toBe(true)
})

test('a short swipe springs back, and a full one leaves the next card in place', async ({
  page,
}) => {
  await heartFirst(page, 2)
  await openTab(page, 'Wishlist')
  const left = async () => (await cards(page).first().boundingBox()).x
  const atRest = await left()

  await swipe(page, cards(page).first(), -20)
  await expect.poll(left).toBe(atRest)
  await expect(cards(page)).toHaveCount(2)

  await swipe(page, cards(page).first(), -140)
  await expect(cards(page)).toHaveCount(1)
  await expect.poll(left).toBe(atRest)
  await button(page, 'Undo').click()
  await expect(cards(page)).toHaveCount(2)
})

test('one Undo puts back every animal removed in a row', async ({ page }) => {
  await heartFirst(page, 2)
  await openTab(page, 'Wishlist')
  for (const left of [2, 1]) {
    await expect(cards(page)).toHaveCount(left)
    await button(cards(page).first(), REMOVE).click()
  }
  await expect(shown(page, 'Removed 2 animals from your wishlist')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(cards(page)).toHaveCount(2)
})

test("an account's list that cannot load offers Retry, and is not called empty", async ({
  page,
  server,
}) => {
  await page.route(`${server.url}/wishlist`, route =>
    route.fulfill({ status: 500, json: { error: { code: 'internal' } } })
  )
  await signInThroughApp(page, server, EMAIL)
  await openTab(page, 'Wishlist')
  await expect(button(page, 'Retry')).toBeVisible()
  await expect(button(page, 'Browse animals')).toBeHidden()
  await page.unrouteAll()
  await expect(button(page, 'Browse animals')).toBeVisible({ timeout: 20_000 })
})

test('an animal that failed to load comes with the next change of the list', async ({
  page,
  server,
}) => {
  const account = wishlistOf(server, await signIn(server, EMAIL))
  // The oldest, of which the device has no copy from its list.
  const [first, second] = (await listAnimals(server, 60)).reverse()
  await account.add(first)
  let refusals = 0
  await page.route('**/animals/lookup', route => {
    refusals++
    return route.fulfill({ status: 500, json: { error: { code: 'internal' } } })
  })
  await signInThroughApp(page, server, EMAIL)
  await Promise.all([page.waitForResponse('**/freshness'), openTab(page, 'Wishlist')])
  expect(await settled(page, () => refusals)).toBeGreaterThan(0)
  await page.unrouteAll()

  await account.add(second)
  await expect(cards(page)).toHaveCount(2)
})

test("two windows of one browser keep each other's hearts", async ({ page, context }) => {
  const other = await context.newPage()
  await other.goto('/app/')
  await expect(cards(other).first()).toBeVisible()
  await heartFirst(page, 1)
  await expect(button(cards(other).first(), REMOVE)).toBeVisible()
  await button(cards(other).nth(1), ADD).click()
  await openTab(page, 'Wishlist')
  await expect(cards(page)).toHaveCount(2)
})
