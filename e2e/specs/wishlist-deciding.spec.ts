import { addAnimal, cards, expect, expectAccessible, test } from '../support/fixtures'
import { layoutFaults } from '../support/layout'
import { button, radio, shown } from '../support/locators'
import { listed, openWishlistOf } from '../support/wishlist'

test('two to four animals are compared, and follow a change', async ({ page, server }) => {
  const animals = await listed(server, 5)
  const account = await openWishlistOf(page, server, animals)
  await account.note(animals[0], { texts: ['Mum likes this one'] })
  const choose = animal => page.getByRole('checkbox', { name: animal.displayNoticeNo }).click()
  const row = name => page.getByRole('group', { name: new RegExp(`^${name}, `) })

  await button(page, 'Select').click()
  for (const [index, animal] of animals.entries()) {
    await choose(animal)
    await expect(button(page, 'Compare')).toBeEnabled({ enabled: index >= 1 && index <= 3 })
  }
  await expectAccessible(page)
  await choose(animals[4])
  await button(page, 'Compare').click()
  for (const name of ['Age', 'Weight', 'Traits', 'Distance', 'Adoption opens']) {
    await expect(row(name)).toHaveCount(4)
  }
  await expect(shown(page, 'Mum likes this one')).toHaveCount(1)
  expect(await layoutFaults(page)).toEqual([])
  await expectAccessible(page)

  await button(page, 'Set my home district').click()
  await radio(page, 'Seoul').click()
  await page.getByRole('radio', { name: /^Gangnam/ }).click()
  await expect(row('Distance').first()).toContainText(/\d km/)

  server.standIn.setStatus(animals[1].noticeNo, 'adopted')
  await server.sync()
  await page.reload()
  await expect(row('Adoption opens').filter({ hasText: 'Adopted' })).toHaveCount(1)
})

test("one call covers a shelter's animals, which are then marked as called", async ({
  page,
  server,
}) => {
  const shelter = (careNm, last) => ({
    region: '서울특별시 중구',
    fields: {
      careNm,
      careRegNo: `99999990000000${last}`,
      careTel: `02-555-010${last}`,
      careAddr: `서울특별시 중구 ${careNm}로 1`,
    },
  })
  const first = await addAnimal(server, shelter('햇살', 1))
  const second = await addAnimal(server, shelter('햇살', 1))
  const apart = await addAnimal(server, shelter('달빛', 2))
  const account = await openWishlistOf(page, server, [first, apart, second])
  await account.note(second, { texts: ['Saturday?'], step: 'visitPlanned' })

  await radio(page, 'By shelter').click()
  await expect(page.getByTestId('shelter-group')).toHaveCount(2)
  await expect(cards(page)).toHaveCount(3)
  await expectAccessible(page)
  const session = await page.context().newCDPSession(page)
  await session.send('Page.enable')
  const dialled = new Promise(resolve => session.once('Page.frameRequestedNavigation', resolve))
  await button(page, `Call about 2, ${first.shelter.name}`).click()
  expect((await dialled).url).toBe(`tel:${first.shelter.phone.replaceAll('-', '')}`)

  const sheet = page.getByRole('dialog')
  for (const text of [first.displayNoticeNo, second.displayNoticeNo, 'Saturday?']) {
    await expect(shown(sheet, text)).toBeVisible()
  }
  await expect(sheet).not.toContainText(apart.displayNoticeNo)
  await button(sheet, 'Mark as called').dispatchEvent('click')
  await expect
    .poll(async () => Object.fromEntries((await account.notes()).map(it => [it.noticeNo, it.step])))
    .toEqual({ [first.noticeNo]: 'called', [second.noticeNo]: 'visitPlanned' })
})
