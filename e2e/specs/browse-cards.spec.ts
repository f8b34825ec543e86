import { addLocal } from '../support/filters'
import { cards, expect, test } from '../support/fixtures'
import { button, heading, radio } from '../support/locators'

const widthOf = async page => (await cards(page).first().boundingBox()).width

test('the first screen shows four photos, and the title gives way on scrolling', async ({
  page,
}) => {
  await page.goto('/')
  const tabBar = await page.getByRole('navigation').boundingBox()
  await expect(cards(page).nth(3)).toBeInViewport()
  const { y, width: squarePhoto } = await cards(page).nth(3).boundingBox()
  expect(y + squarePhoto).toBeLessThan(tabBar.y)

  await cards(page).first().hover()
  await page.mouse.wheel(0, 600)
  await expect(heading(page, 'Animals')).not.toBeInViewport({ ratio: 0.1 })
  await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 })

  await page.getByRole('searchbox').fill('dog')
  await expect(heading(page, 'Animals')).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('searchbox')).toBeFocused()
})

test('large cards are one to a row, and are remembered', async ({ page }) => {
  await page.goto('/')
  await button(page, 'Sort: Newest').click()
  await radio(page, 'Large cards').click()
  await expect.poll(() => widthOf(page)).toBe(358)
  await page.reload()
  await expect.poll(() => widthOf(page)).toBe(358)
})

test('large text gets one column', async ({ page }) => {
  const session = await page.context().newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: 24 } })
  await page.goto('/')
  await expect.poll(() => widthOf(page)).toBe(358)
})

test("a shortcut's sort leaves with its chip, also after a relaunch", async ({ page }) => {
  await page.goto('/')
  await button(page, /notices? ends? within 3 days/).click()
  await expect(button(page, 'Sort: Notice ending soonest')).toBeVisible()
  await page.reload()
  await button(page, 'Remove Ends within 3 days').click()
  await expect(button(page, 'Sort: Newest')).toBeVisible()
})

test.describe('on a set day', () => {
  const NOW = new Date('2027-03-13T12:00:00+09:00')
  test.use({ serverOptions: { now: () => NOW, standIn: { animals: 0 } } })

  test('"open for adoption" leaves out an animal that its owner may still claim', async ({
    page,
    server,
  }) => {
    const notices = { 비글: ['03-01', '03-11'], 푸들: ['03-04', '03-11'], 퍼그: ['03-11', '03-11'] }
    for (const [breed, days] of Object.entries(notices)) {
      const [foundDate, noticeEnd] = days.map(day => `2027-${day}`)
      addLocal(server, {
        region: '서울특별시 중구',
        breed,
        foundDate,
        noticeStart: foundDate,
        noticeEnd,
      })
    }
    await server.sync()
    await page.clock.install({ time: NOW })
    await page.goto('/')
    await button(page, '2 open for adoption').click()
    await expect(cards(page)).toHaveText(Array(2).fill(/Beagle|Pug.*Often no wait/))
  })
})
