import { addLocal, checkbox, openFilters, unfold } from '../support/filters'
import { blockApi, cards, expect, test } from '../support/fixtures'
import { button, field, heading, radio, shown } from '../support/locators'

const region = '서울특별시 종로구'

test.use({ serverOptions: { standIn: { animals: 0 } }, reducedMotion: 'reduce' })

test.beforeEach(async ({ page, server }) => {
  addLocal(server, { region, breed: '말티즈', fields: { colorCd: '흰색' } })
  addLocal(server, { region, breed: '말티즈' })
  addLocal(server, { region, breed: '비글' })
  addLocal(server, { region, kind: 'cat', breed: '샴' })
  await server.sync()
  await page.clock.install()
  await page.goto('/')
  await expect(cards(page)).toHaveCount(4)
})

test('a suggestion becomes a chip, and comes back as a recent search', async ({ page }) => {
  const box = page.getByRole('searchbox')
  await box.fill('white malt')
  await button(page, 'Maltese, Breed, 1').tap()
  await expect(box).toHaveValue('white')
  await expect(cards(page)).toHaveText([/White Maltese/])
  await button(page, 'Remove Maltese').click()
  await box.fill('beagle')
  await box.press('Enter')
  await button(page, 'Clear search').click()
  await expect(cards(page)).toHaveCount(4)

  await page.reload()
  await box.click()
  await expect(button(page, 'beagle')).toBeVisible()
  await button(page, 'Maltese, Breed').click()
  await expect(cards(page)).toHaveCount(2)
  await box.click()
  await button(page, 'Clear recent').click()
  await expect(button(page, 'beagle')).toBeHidden()
})

test('a slip is corrected, and the list says so', async ({ page }) => {
  await page.getByRole('searchbox').fill('maltise')
  await expect(page.getByText('Showing “Maltese” for “maltise”')).toBeVisible()
  await expect(cards(page)).toHaveCount(2)
})

test('text that finds nothing empties the list only after a long pause', async ({ page }) => {
  await page.clock.pauseAt(Date.now() + 5000)
  const counted = page.waitForResponse(/counts\?.*q=zzq/)
  await page.getByRole('searchbox').fill('zzq')
  await counted
  await page.clock.runFor(800)
  expect(await page.evaluate(() => localStorage.getItem('saved-search') ?? '')).not.toContain('zzq')
  await expect(cards(page)).toHaveCount(4)
  await page.clock.resume()
  await expect(heading(page, 'No animals match')).toBeVisible()
})

test('Reset clears the choices in the open sheet, and keeps the text', async ({ page }) => {
  await page.getByRole('searchbox').fill('maltese')
  await openFilters(page)
  await checkbox(page, 'White').click()
  await expect(button(page, 'Apply · 1 animal')).toBeVisible()
  await button(page, 'Reset').click()
  await expect(checkbox(page, 'White')).not.toBeChecked()
  await button(page, 'Apply · 2 animals').click()
  await expect(page.getByRole('searchbox')).toHaveValue('maltese')
})

test("Apply's count is the list's, just after a sync and offline", async ({
  page,
  server,
  context,
}) => {
  addLocal(server, { region })
  await server.sync()
  await openFilters(page)
  await button(page, 'Apply · 5 animals').click()
  await expect(cards(page)).toHaveCount(5)

  await context.setOffline(true)
  await openFilters(page)
  await radio(page, 'Dog').click()
  await button(page, 'Apply · 4 animals').click()
  await expect(cards(page)).toHaveCount(4)
})

test('breeds are found by any spelling, and keep their names offline', async ({ page }) => {
  await openFilters(page)
  await unfold(page, 'Breed')
  await expect(checkbox(page, 'Maltese')).toHaveAccessibleDescription('2')
  await checkbox(page, 'Beagle').click()
  await field(page, 'Search breeds').fill('몰티')
  await expect(checkbox(page, 'Beagle')).toBeHidden()
  await checkbox(page, 'Maltese').click()
  await button(page, 'Done').click()
  await button(page, 'Apply · 3 animals').click()
  await expect(cards(page)).toHaveCount(3)

  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('Maltese'))
  await blockApi(page)
  await page.reload()
  await button(page, 'Remove Maltese').click()
  await expect(cards(page)).toHaveText([/Beagle/])
})

test('a named search counts what is new since it was last open', async ({ page, server }) => {
  const box = page.getByRole('searchbox')
  await button(page, 'Cats').click()
  await button(page, 'Save this search').click()
  await field(page, 'Name').fill(' For <b>Mum</b> ')
  await button(page, 'Save').click()
  await button(page, 'Dogs').click()

  for (const kind of ['cat', 'cat', 'dog']) addLocal(server, { region, kind, breed: undefined })
  await server.sync()
  await page.reload()
  await box.click()
  await button(page, 'For <b>Mum</b>, 2 new').click()
  await expect(shown(page, '3 animals')).toBeVisible()
  await expect(button(page, 'Saved as “For <b>Mum</b>”')).toBeVisible()

  await button(page, 'Dogs').click()
  addLocal(server, { region, kind: 'cat', breed: '샴' })
  await server.sync()
  await box.click()
  await expect(button(page, 'For <b>Mum</b>, 1 new')).toBeVisible()
  await button(page, 'Delete “For <b>Mum</b>”').click()
  await expect(shown(page, 'My searches')).toBeHidden()
  await button(page, 'Undo').click()
  await box.click()
  await expect(shown(page, 'My searches')).toBeVisible()
})
