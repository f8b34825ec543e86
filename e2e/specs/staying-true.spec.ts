import { addAnimal, cards, expect, openTab, test } from '../support/fixtures'
import { setVisibility } from '../support/lifecycle'
import { button, shown } from '../support/locators'
import { fingersOn } from '../support/touch'

const NOON = Date.parse('2027-03-13T12:00:00+09:00')
const dates = { foundDate: '2027-03-06', noticeStart: '2027-03-06', noticeEnd: '2027-03-16' }
const now = () => new Date(NOON + performance.now())

test.beforeEach(({ page }) => page.clock.install({ time: now() }))

test.use({ serverOptions: { now, standIn: { animals: 0 } } })

test("a guest's Detail and wishlist follow, at one small request a minute", async ({
  page,
  server,
}) => {
  const { noticeNo } = await addAnimal(server, { ...dates, photos: 0 })
  await page.goto('/')
  await button(cards(page), 'Add to wishlist').click()
  await openTab(page, 'Wishlist')
  await expect(page.getByRole('searchbox')).toBeHidden()
  const opened = page.waitForResponse(`**/animals/${encodeURIComponent(noticeNo)}`)
  await cards(page).click()
  await opened

  const calls = []
  page.on('response', response => {
    const { pathname } = new URL(response.url())
    if (/^\/(animals|freshness)/.test(pathname)) calls.push(pathname)
  })
  await page.clock.fastForward('01:00')
  await expect.poll(() => calls).toContain('/freshness')
  calls.length = 0
  await setVisibility(page, 'hidden')
  await page.clock.fastForward('05:00')
  await server.sync()
  expect(calls).toEqual([])
  await setVisibility(page, 'visible')
  await expect.poll(() => calls).toEqual(['/freshness'])

  server.standIn.setNoticeEnd(noticeNo, '2027-03-25')
  server.standIn.replacePhotos(noticeNo, { count: 3 })
  await server.sync()
  expect(calls).toEqual(['/freshness'])
  await page.clock.fastForward('01:00')
  await expect(shown(page, 'D-12').first()).toBeVisible()
  await expect(shown(page, '1/3')).toBeVisible()

  server.standIn.setStatus(noticeNo, 'adopted')
  await server.sync()
  await (await fingersOn(page)).drag([200, 480], [200, 680])
  await expect(shown(page, 'Adopted').first()).toBeVisible()
  await button(page, 'Back').click()
  await expect(cards(page)).toHaveText([/Adopted/])
})

test('a list, its count and its badges agree with what Detail showed', async ({ page, server }) => {
  for (let count = 0; count < 4; count++) server.standIn.insertAnimal(dates)
  await server.sync()
  await page.goto('/')
  await button(page, '4 notices end within 3 days').click()
  await expect(button(page, 'Remove Ends within 3 days')).toBeVisible()
  await expect(cards(page)).toHaveCount(4)

  const [extended, closed] = (await server.call('GET', '/animals?sort=endingSoon')).body.items
  server.standIn.setNoticeEnd(extended.noticeNo, '2027-03-25')
  server.standIn.setStatus(closed.noticeNo, 'adopted')
  await server.sync()
  await cards(page).first().click()
  await button(page, 'Back').click()
  await expect(cards(page)).toHaveText([/D-3/, /D-3/])
  await expect(shown(page, '2 animals')).toBeVisible()
})

test('a first import that fails before or after some animals says so', async ({ page, server }) => {
  for (let count = 0; count < 100; count++) server.standIn.insertAnimal({ photos: 0 })
  async function syncWith(fault) {
    server.standIn.setFault(fault)
    await server.sync().catch(() => {})
    await page.clock.fastForward('01:00')
  }
  await syncWith({ kind: 'quotaSpent' })
  await page.goto('/')
  await expect(page.getByText('The national list could not be read')).toBeVisible()

  await syncWith({ kind: 'shortPage' })
  await expect(cards(page).first()).toBeVisible()
  await expect(page.getByText('This is only part of the list.')).toBeVisible()

  await syncWith(null)
  await expect(shown(page, '100 animals')).toBeVisible()
  await expect(page.getByText('This is only part of the list.')).toBeHidden()
})
