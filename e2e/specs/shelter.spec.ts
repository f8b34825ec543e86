import { addAnimal, cards, expect, openAnimal, test } from '../support/fixtures'
import { button, heading, shown } from '../support/locators'

const FRIDAY = new Date('2027-03-12T15:58:00+09:00')
const HOURS = {
  weekOprStime: '09:00',
  weekOprEtime: '18:00',
  weekCellStime: '14:00',
  weekCellEtime: '16:00',
  closeDay: '토요일+일요일',
}
const contact = {
  careRegNo: '999999900000001',
  careNm: '<i>솔밭</i> 보호소',
  careTel: '042-000-0101',
  careAddr: '대전광역시 유성구 솔밭로 1',
}

test.use({ serverOptions: { now: () => FRIDAY, standIn: { animals: 0 } } })
test.beforeEach(async ({ page, server }) => {
  server.standIn.shelters().push({ ...contact, ...HOURS, lat: 36.4, lng: 127.33 })
  await page.clock.install({ time: FRIDAY })
})

test('beside Call are the adoption hours by the minute, and what to say', async ({
  page,
  server,
}) => {
  const animal = await addAnimal(server, { fields: contact })
  await openAnimal(page, animal)
  const footer = page.getByTestId('screen-footer')
  await expect(footer).toContainText('Open now, adoption hours until 16:00')
  await page.clock.fastForward('02:00')
  await expect(footer).toContainText('Adoption desk closed until Monday 14:00')

  await button(footer, 'What to say').click()
  const sheet = page.getByRole('dialog')
  await expect(sheet).toContainText(`공고 번호는 ${animal.displayNoticeNo}입니다.`)
  await expect(sheet).toContainText(`The notice number is ${animal.displayNoticeNo}.`)
  await expect(sheet).toContainText('아직 보호소에 있나요?Is the animal still at the shelter?')
  await expect(button(sheet, 'Call shelter')).toBeInViewport()
})

test("a shelter's page has its hours, its map and the animals of all its numbers", async ({
  page,
  server,
}) => {
  const otherNumber = { ...contact, careRegNo: '999999800000001' }
  const housemate = server.standIn.insertAnimal({ region: '대전광역시 서구', fields: otherNumber })
  server.standIn.insertAnimal()
  await openAnimal(page, await addAnimal(server, { region: '대전광역시 동구', fields: contact }))
  await button(page, 'See the shelter and its animals').click()
  await expect(page).toHaveURL(/\/app\/shelters\//)
  await page.reload()
  await expect(heading(page, contact.careNm)).toBeVisible()
  await expect(shown(page, contact.careTel)).toBeVisible()
  await expect(shown(page, '09:00–18:00 Adoption 14:00–16:00')).toBeVisible()
  await expect(cards(page)).toHaveCount(2)

  server.standIn.setStatus(housemate.noticeNo, 'adopted')
  await server.sync()
  await page.clock.fastForward('01:00')
  await expect(heading(page, '1 animal in care')).toBeVisible()

  await button(page, 'Map').click()
  const map = page.getByRole('group', { name: `Map showing ${contact.careNm}` })
  for (const name of [contact.careNm, 'Daejeon', 'Gongju-si', 'Okcheon-gun']) {
    await expect(shown(map, name)).toBeInViewport()
  }
})

test('a link to an unknown shelter says so', async ({ page }) => {
  await page.goto('/app/shelters/unknown')
  await expect(heading(page, 'No such shelter')).toBeVisible()
})
