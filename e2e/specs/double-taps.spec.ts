import { addAnimal, cards, expect, openAnimal, test } from '../support/fixtures'
import { openFilters } from '../support/filters'
import { carousel, settled } from '../support/gallery'
import { button } from '../support/locators'
import { fingersOn } from '../support/touch'

test.use({ serverOptions: { standIn: { animals: 0 } }, reducedMotion: 'reduce' })

/** Taps twice, at shares of the control's width and height, and gives where the app comes to rest. */
async function tapTwice(control, [across, down] = [0.5, 0.5]) {
  const page = control.page()
  const { x, y, width, height } = await settled(page, () => control.boundingBox())
  await (await fingersOn(page)).doubleTap([x + width * across, y + height * down])
  return settled(page, async () => ({
    path: decodeURI(new URL(page.url()).pathname),
    dialogs: await page.getByRole('dialog').count(),
  }))
}

test('a double tap on Apply reaches no tab, and one on a card opens Detail alone', async ({
  page,
  server,
}) => {
  const { noticeNo } = await addAnimal(server)
  await page.goto('/app')
  await openFilters(page)
  const list = { path: new URL(page.url()).pathname, dialogs: 0 }
  expect.soft(await tapTwice(button(page, /^Apply/))).toEqual(list)

  await page.goto('/app')
  const detail = { path: `/app/animals/${noticeNo}`, dialogs: 0 }
  expect(await tapTwice(cards(page), [0.5, 0.1])).toEqual(detail)
})

test("on Detail, a double tap opens or closes a sheet, and the map's Back goes one screen", async ({
  page,
  server,
}) => {
  const animal = await addAnimal(server)
  const detail = { path: `/app/animals/${animal.noticeNo}`, dialogs: 0 }
  await openAnimal(page, animal)
  expect.soft(await tapTwice(button(page, 'What to say'))).toEqual({ ...detail, dialogs: 1 })

  await openAnimal(page, animal)
  await button(page, 'What to say').click()
  expect.soft(await tapTwice(button(page, 'Close'))).toEqual(detail)

  await openAnimal(page, animal)
  await button(page, 'Map').click()
  expect(await tapTwice(button(page, 'Back'))).toEqual(detail)
  await button(page, 'Back').click()
  await expect(carousel(page)).toBeHidden()
})

test('the viewer closes at once, and Detail answers a tap elsewhere', async ({ page, server }) => {
  await page.clock.install()
  await openAnimal(page, await addAnimal(server))
  await button(carousel(page), /^Photo 1 of/).click()
  await expect(button(page, 'Close')).toBeVisible()
  await page.clock.pauseAt(Date.now() + 30_000)
  await button(page, 'Close').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await button(page, 'Map').click()
  await expect(button(page, 'Navigate')).toBeVisible()
})
