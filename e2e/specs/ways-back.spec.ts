import { addAnimal, cards, expect, openAnimal, openTab, test } from '../support/fixtures'
import { button, heading } from '../support/locators'

test("the browser's Back closes a sheet, and a closed sheet leaves no step behind", async ({
  page,
}) => {
  const openFilters = () => page.getByRole('button', { name: /^Filters/ }).click()
  await page.goto('/about')
  await page.goto('/')
  await openFilters()
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.goBack()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(cards(page).first()).toBeVisible()

  await openFilters()
  await button(page, 'Close').click()
  await page.waitForFunction(() => !history.state.sheets)
  await page.goBack()
  await expect(page).toHaveURL('/about')
})

test("a toast stays clear of Detail's footer", async ({ page, server, context }) => {
  await context.grantPermissions(['clipboard-write'])
  await openAnimal(page, await addAnimal(server))
  await button(page, 'Share').click()
  const toast = await page.getByRole('alert').boundingBox()
  const footer = await page.getByTestId('screen-footer').boundingBox()
  expect(toast.y + toast.height).toBeLessThan(footer.y)
})

test('a tap on the current tab leads to its top', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 330 })
  await page.goto('/')
  const scrolled = () =>
    page.evaluate(() => [...document.querySelectorAll('div')].some(div => div.scrollTop > 0))
  await expect(cards(page).first()).toBeAttached()
  for (const tab of ['Animals', 'Wishlist', 'Alerts', 'Feed', 'Profile']) {
    await openTab(page, tab)
    await page.mouse.move(200, 240)
    await expect(async () => {
      await page.mouse.wheel(0, 200)
      expect(await scrolled(), tab).toBe(true)
    }).toPass()
    await openTab(page, tab)
    await expect.poll(scrolled, tab).toBe(false)
  }
})

test("a link that is cut short gets the app's own screen, and a way to the list", async ({
  page,
}) => {
  const link = `/app/animals/${encodeURIComponent('서울-강남-2027-00001')}`
  for (const [damaged, title] of [
    [link.slice(0, 17), 'This link leads nowhere'],
    [link.slice(0, 22), 'No such animal'],
    [link.slice(0, 9), 'This link leads nowhere'],
    [link + '-and-the-rest-of-the-message'.repeat(4), 'No such animal'],
  ]) {
    await page.goto(damaged)
    await expect(heading(page, title)).toBeVisible()
    await button(page, 'Browse animals').click()
    await expect(cards(page).first()).toBeVisible()
  }
})
