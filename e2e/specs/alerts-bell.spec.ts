import { banner, signInForAlerts } from '../support/alerts'
import { apply, checkbox, openFilters } from '../support/filters'
import { addAnimal, expect, expectAccessible, test } from '../support/fixtures'
import { button, radio } from '../support/locators'
import { completeSignIn } from '../support/sign-in'

const bellOff = page => button(page, 'Alert me to new animals')
const bellOn = page => button(page, 'Alert is on for this search')

test("the bell turns a guest's search into an alert, by way of Sign-in", async ({
  page,
  server,
}) => {
  const whiteCat = { kind: 'cat', fields: { colorCd: '흰색' } }
  for (let count = 0; count < 12; count++) server.standIn.insertAnimal(whiteCat)
  await server.sync()
  await page.goto('/')
  await openFilters(page)
  await radio(page, 'Cat').click()
  await checkbox(page, 'White').click()
  await apply(page)

  await bellOff(page).click()
  const { perWeek } = (await server.call('GET', '/counts?kind=cat&colour=white')).body
  await expect(page.getByRole('dialog')).toContainText('Cat · White')
  await expect(page.getByRole('dialog')).toContainText(`about ${Math.round(perWeek)} a week`)
  await expectAccessible(page)
  await button(page, 'Add alert').click()
  await completeSignIn(page, server, 'mina@example.com')
  await expect(bellOn(page)).toBeVisible()

  server.standIn.insertAnimal({ kind: 'cat', fields: { colorCd: '검정색' } })
  await addAnimal(server, whiteCat)
  await expect(banner(page)).toContainText(/^White.*New cat/)
  await button(page, 'Close').click()

  await bellOn(page).click()
  await button(page, 'Remove alert').click()
  await expect(bellOff(page)).toBeVisible()
})

test('an eleventh alert is refused with the limit, also if another device added the ten', async ({
  page,
  server,
}) => {
  const loaded = page.waitForResponse('**/subscriptions')
  const member = await signInForAlerts(page, server, { path: '' })
  await loaded
  for (const q of 'abcdefghij') await member.call('POST', '/subscriptions', { filter: { q } })
  await bellOff(page).click()
  await button(page, 'Add alert').click()
  await expect(page.getByText('You have 10 alerts')).toBeVisible()
  await bellOff(page).click()
  await expect(button(page, 'Add alert')).toBeDisabled()
})
