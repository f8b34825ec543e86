import { wishlistOf } from '@adoption/backend/__tests__/support/wishlist'
import { cards, expect, openTab, test } from '../support/fixtures'
import { button, radio, shown } from '../support/locators'
import { signInThroughApp, signOutThroughApp } from '../support/sign-in'
import { fingersOn } from '../support/touch'
import { EMAIL, listed, openWishlistOf, REMOVE } from '../support/wishlist'

test('a double tap on a heart removes one animal', async ({ page, server }) => {
  const account = await openWishlistOf(page, server, await listed(server, 3))
  const { x, y } = await button(cards(page).first(), REMOVE).boundingBox()
  await (await fingersOn(page)).doubleTap([x + 20, y + 20])
  await radio(page, 'Ends first').click()
  await expect(shown(page, 'Removed from your wishlist')).toBeVisible()
  await expect(cards(page)).toHaveCount(2)
  await expect.poll(account.keys).toHaveLength(2)
})

test("fast removals and undos at the list's end break nothing", async ({ page, server }) => {
  const animals = await listed(server, 9)
  const account = await openWishlistOf(page, server, animals)
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 5000)
  const last = (await account.keys()).slice(-3).map(noticeNo => ({ noticeNo }))
  for (let round = 0; round < 5; round++) {
    for (const animal of last) await account.remove(animal)
    for (const animal of last) await account.add(animal, { addedAt: '2020-01-01T00:00:00Z' })
  }
  for (let round = 0; round < 2; round++) {
    await button(cards(page).last(), REMOVE).click()
    await button(page, 'Undo').click()
  }
  await expect(shown(page, '9 animals')).toBeAttached()
  await expect.poll(account.keys).toHaveLength(9)
})

test('signing out tells of unsent changes, and lets the member stay', async ({ page, server }) => {
  await openWishlistOf(page, server, await listed(server, 2))
  await page.route(`${server.url}/wishlist/*`, route => route.abort())
  for (const left of [1, 0]) {
    await button(cards(page).first(), REMOVE).click()
    await expect(cards(page)).toHaveCount(left)
  }
  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await expect(page.getByRole('dialog')).toContainText('2 changes have not been sent')
  await button(page, 'Stay signed in').click()
  await button(page, 'Sign out').click()
  await button(page, 'Sign out anyway').click()

  await page.unrouteAll()
  const account = wishlistOf(server, await signInThroughApp(page, server, EMAIL))
  await expect.poll(account.keys).toEqual([])
})

test('neither Undo nor the scroll position outlives a sign-out', async ({ page, server }) => {
  await openWishlistOf(page, server, await listed(server, 12))
  await button(cards(page).first(), REMOVE).click()
  await expect(async () => {
    await page.mouse.wheel(0, 900)
    await expect(radio(page, 'Ends first')).not.toBeInViewport({ timeout: 200 })
  }).toPass()
  await expect(button(page, 'Undo')).toBeVisible()
  await signOutThroughApp(page)
  expect(await button(page, 'Undo').count()).toBe(0)

  await signInThroughApp(page, server, EMAIL)
  await openTab(page, 'Wishlist')
  await expect(shown(page, '11 animals')).toBeInViewport()
})
