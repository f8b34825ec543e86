import { addAnimal, expect, openAnimal, test } from '../support/fixtures'
import { image, shown } from '../support/locators'

const MORNING = new Date('2027-01-08T09:00:00+09:00')
const ending = { foundDate: '2026-12-30', noticeStart: '2026-12-30', noticeEnd: '2027-01-09' }

test.use({ serverOptions: { now: () => MORNING, standIn: { animals: 0 } } })
test.beforeEach(({ page }) => page.clock.install({ time: MORNING }))

const timeline = page => page.getByRole('listitem')

test('a notice that is extended, however far, or shortened keeps running and says so', async ({
  page,
  server,
}) => {
  const animal = await addAnimal(server, ending)
  for (const end of ['2027-01-20', '2027-09-01', '2027-08-01']) {
    server.standIn.setNoticeEnd(animal.noticeNo, end)
    await server.sync()
  }
  await openAnimal(page, animal)
  await expect(image(page, 'Notice ends in 205 days')).toHaveText('D-205')
  await expect(timeline(page)).toHaveText([
    'Found30 Dec 2026',
    'Notice start30 Dec 2026',
    'Notice extended8 Jan 2027Its end moved from 9 Jan to 20 Jan.',
    'Notice extended8 Jan 2027Its end moved from 20 Jan to 1 Sep.',
    'Notice shortened8 Jan 2027Its end moved from 1 Sep to 1 Aug.',
    'Today8 Jan 2027',
    'Notice end1 Aug 2027',
  ])
})

test('a same-day notice has ended, waits from the day found, and says to ask now', async ({
  page,
  server,
}) => {
  const dates = { foundDate: '2027-01-06', noticeStart: '2027-01-05', noticeEnd: '2027-01-05' }
  await openAnimal(page, await addAnimal(server, dates))
  await expect(image(page, 'Notice ended')).toBeVisible()
  await expect(page.getByTestId('advice')).toHaveText(
    /^Waiting 2 days\. .* no waiting period.* now/
  )
  await expect(page.getByText(/opens after/)).toHaveCount(0)
})

test('an animal that was closed when first seen ends with its outcome', async ({
  page,
  server,
}) => {
  await openAnimal(page, await addAnimal(server, { status: 'deceased' }))
  await expect(timeline(page).last()).toHaveText('Passed awayBy 8 Jan 2027')
  await expect(shown(page, 'The notice was set for 8 Jan to 18 Jan')).toBeVisible()
})

test('a record that the national list lacks says to call first', async ({ page, server }) => {
  server.standIn.insertAnimal()
  const animal = await addAnimal(server, ending)
  await openAnimal(page, animal)
  await expect(page.getByText(/Last checked/)).toBeVisible()
  server.standIn.removeAnimal(animal.noticeNo)
  await server.sync()
  await page.clock.fastForward('01:00')
  await expect(page.getByTestId('advice')).toHaveText(
    /^No longer in the national list\. Call first/
  )
  await expect(timeline(page).nth(2)).toHaveText('Left the national list8 Jan 2027')
  await expect(page.getByText(/Last checked/)).toBeHidden()
})

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('Detail says what day it is at the shelter, and keeps its order', async ({
    page,
    server,
  }) => {
    await openAnimal(page, await addAnimal(server))
    await expect(image(page, 'Notice ends in 11 days')).toHaveText('D-11')
    await expect(page.getByText('It is 8 Jan at the shelter, in Korea.')).toBeVisible()
    await expect(timeline(page)).toHaveText([
      'Found8 Jan 2027',
      'Notice start8 Jan 2027',
      'Today at the shelter8 Jan 2027',
      'Notice end18 Jan 2027',
    ])
    await expect(page.getByTestId('opening')).toContainText('(Korea time)')
  })
})
