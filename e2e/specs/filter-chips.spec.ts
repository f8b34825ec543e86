import { cards, expect, test } from '../support/fixtures'
import { button, radio } from '../support/locators'

test.use({ serverOptions: { standIn: { animals: 0 } } })

test('one tap narrows to a kind, and Clear all keeps the search and the order', async ({
  page,
  server,
}) => {
  const region = '서울특별시 종로구'
  server.standIn.insertAnimal({ kind: 'cat', breed: '샴', region })
  server.standIn.insertAnimal({ kind: 'dog', breed: '비글', region })
  server.standIn.insertAnimal({ kind: 'dog', breed: '비글', region: '부산광역시 중구' })
  await server.sync()
  await page.goto('/')
  await button(page, 'Cats').click()
  await expect(cards(page)).toHaveText([/Siamese/])
  await expect(button(page, 'Clear all')).toBeHidden()

  await button(page, 'Dogs').click()
  await button(page, 'Sort: Newest').click()
  await radio(page, 'Notice ending soonest').click()
  await page.getByRole('searchbox').fill('beagle')
  await page.keyboard.press('Enter')
  await button(page, 'All of Korea').click()
  await page.getByRole('button', { name: /^Province/ }).click()
  await page.getByRole('radio', { name: 'Seoul' }).click()
  await button(page, 'Apply · 1 animal').click()
  await expect(cards(page)).toHaveCount(1)

  await button(page, 'Clear all').click()
  await expect(cards(page)).toHaveText([/Beagle/, /Beagle/])
  await expect(button(page, 'Sort: Notice ending soonest')).toBeVisible()
})
