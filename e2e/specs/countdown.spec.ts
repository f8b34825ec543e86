import {
  addAnimal,
  blockApi,
  cacheSaved,
  cards,
  expect,
  openAnimal,
  test,
} from '../support/fixtures'
import { button, image } from '../support/locators'

const EVE = new Date('2027-03-13T23:58:00+09:00')
const dates = { foundDate: '2027-03-04', noticeStart: '2027-03-04', noticeEnd: '2027-03-14' }

test.use({ serverOptions: { now: () => EVE, standIn: { animals: 0 } } })
test.beforeEach(({ page }) => page.clock.install({ time: EVE }))

for (const offline of [false, true]) {
  test(`D-1 turns to D-day, then Notice ended, ${offline ? 'offline' : 'online'}`, async ({
    page,
    server,
    context,
  }) => {
    await addAnimal(server, dates)
    await page.goto('/')
    await expect(image(cards(page), 'Notice ends in 1 day')).toHaveText('D-1')
    await context.setOffline(offline)
    await page.clock.fastForward('02:00')
    await expect(image(cards(page), 'Notice ends today')).toHaveText('D-day')
    await page.clock.fastForward('24:00:00')
    await expect(cards(page).getByText('Notice ended')).toHaveCSS('color', 'rgb(198, 40, 40)')
  })
}

test('a list cached days ago is right offline', async ({ page, server }) => {
  const animal = await addAnimal(server, dates)
  await page.goto('/')
  await cacheSaved(page, animal.noticeNo)
  await blockApi(page)
  await page.clock.setSystemTime(new Date('2027-03-19T09:00:00+09:00'))
  await page.reload()
  await expect(cards(page).getByText('Notice ended')).toBeVisible()
  await expect(page.getByText(/notices? ends? within/)).toBeHidden()
  await cards(page).click()
  await expect(page.getByText('Waiting 5 days, ask the shelter about adopting.')).toBeVisible()
})

test('returning to the app turns the countdown over at once', async ({ page, server }) => {
  await addAnimal(server, dates)
  await page.goto('/')
  await expect(cards(page)).toContainText('D-1')
  await page.clock.pauseAt(new Date(EVE.getTime() + 90_000))
  await page.clock.setSystemTime(new Date('2027-03-14T08:00:00+09:00'))
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(cards(page)).toContainText('D-day')
})

test.describe('on a phone that travels', () => {
  test.use({ timezoneId: '' })

  test("the badge and the server's stages follow its time zone", async ({ page, server }) => {
    await addAnimal(server, {
      foundDate: '2027-03-03',
      noticeStart: '2027-03-03',
      noticeEnd: '2027-03-13',
    })
    const session = await page.context().newCDPSession(page)
    const travelTo = timezoneId => session.send('Emulation.setTimezoneOverride', { timezoneId })
    await travelTo('America/Los_Angeles')
    await page.goto('/')
    await expect(cards(page)).toContainText('D-day')
    await expect(button(page, '1 notice ends within 3 days')).toBeVisible()

    await travelTo('Pacific/Kiritimati')
    await page.clock.fastForward('01:00')
    await expect(cards(page)).toContainText('Notice ended')
    await expect(button(page, '1 open for adoption')).toBeVisible()
  })
})

test('each part of the urgent line leads to its animals', async ({ page, server }) => {
  for (const noticeEnd of ['2027-03-16', '2027-03-13', '2027-03-17', '2027-03-12']) {
    server.standIn.insertAnimal({ foundDate: '2027-03-02', noticeStart: '2027-03-02', noticeEnd })
  }
  await server.sync()
  await page.goto('/')
  await button(page, '2 notices end within 3 days').click()
  await expect(cards(page)).toHaveCount(2)
  const left = async text => (await cards(page).filter({ hasText: text }).boundingBox()).x
  expect(await left('D-day')).toBeLessThan(await left('D-3'))

  await button(page, 'Remove Ends within 3 days').click()
  await button(page, '1 open for adoption').click()
  await expect(cards(page)).toHaveText([/Notice ended/])
})

test('detail marks an estimate wherever it appears, and explains adoption', async ({
  page,
  server,
}) => {
  await openAnimal(page, await addAnimal(server, { ...dates, noticeEnd: null }))
  await expect(image(page, 'Notice ends in 1 day (estimated)')).toHaveText('D-1 (estimated)')
  await expect(page.getByRole('listitem')).toHaveText([
    'Found4 Mar 2027',
    'Notice start4 Mar 2027',
    'Today13 Mar 2027',
    'Notice end14 Mar 2027 (estimated)',
  ])
  await expect(
    page.getByText('Adoption usually opens after 14 Mar (estimated), so call to ask ahead.')
  ).toBeVisible()
  await button(page, 'How adoption works').click()
  await expect(page.getByRole('dialog')).toContainText('the shelter decides')
})

test('a closed animal shows its outcome in the timeline, and no countdown', async ({
  page,
  server,
}) => {
  const animal = await addAnimal(server, dates)
  server.standIn.setStatus(animal.noticeNo, 'returned')
  await server.sync()
  await openAnimal(page, animal)
  await expect(page.getByRole('listitem').nth(2)).toHaveText('Returned to owner13 Mar 2027')
  await expect(page.getByText(/^D-/).filter({ visible: true })).toBeHidden()
})
