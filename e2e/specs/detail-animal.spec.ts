import {
  addAnimal,
  blockApi,
  cacheSaved,
  cards,
  expect,
  openAnimal,
  test,
} from '../support/fixtures'
import { button, heading, shown } from '../support/locators'

const EVE = new Date('2027-03-12T23:58:00+09:00')

test.use({ serverOptions: { now: () => EVE, standIn: { animals: 0 } } })
test.beforeEach(({ page }) => page.clock.install({ time: EVE }))

const tiles = page => page.getByTestId('animal-tile').filter({ visible: true })
const whiteDog = (kg, happenPlace) => ({
  breed: '믹스견',
  fields: {
    colorCd: '흰색',
    age: '2024(년생)',
    weight: `${kg}(Kg)`,
    specialMark: '순함',
    happenPlace,
  },
})

test('the first screen tells of the animal, how far it is, and what to do', async ({
  page,
  server,
}) => {
  const specialMark = '생후 3개월 추정, 온순하고 사람을 좋아함'
  const fields = { colorCd: '흰색', age: '2026(년생)', weight: '2~2.5(Kg)', specialMark }
  const animal = await addAnimal(server, { breed: '믹스견', fields })
  const saved = { state: { filter: { near: animal.regionCode }, savedAt: null }, version: 1 }
  await page.addInitScript(text => (localStorage['saved-search'] = text), JSON.stringify(saved))
  await openAnimal(page, animal)
  for (const text of [
    'White puppy, 2–2.5 kg',
    /^About \d+ km away$/,
    /^From the shelter's note/,
    'Gentle',
    'Friendly',
    specialMark,
    /call to ask ahead/,
    `Notice ${animal.displayNoticeNo}`,
  ]) {
    await expect(shown(page, text)).toBeInViewport({ ratio: 1 })
  }
  await expect(shown(page, /^3 months\sBorn 2026$/)).toBeVisible()
  await expect(shown(page, /^2–2.5 kg\sStill growing$/)).toBeVisible()
})

test('those found together link to each other, and Back returns after a double tap', async ({
  page,
  server,
}) => {
  server.standIn.insertAnimal(whiteDog(4, '들꽃 공원'))
  const first = await addAnimal(server, whiteDog(3, '들꽃 공원'))
  await openAnimal(page, first)
  await expect(tiles(page)).toHaveText([/White dog, 4\skg/])

  await addAnimal(server, { ...whiteDog(5, '들꽃 공원'), status: 'adopted' })
  await page.clock.fastForward('01:00')
  await expect(shown(page, /^2 others came in/)).toBeVisible()
  await expect(tiles(page)).toHaveText([/4\skg/, /5\skg.*\sAdopted/])

  await tiles(page)
    .first()
    .evaluate(tile => [tile.click(), tile.click()])
  await expect(heading(page, 'White dog, 4 kg')).toBeInViewport()
  await button(page, 'Back').click()
  await expect(heading(page, 'White dog, 3 kg')).toBeVisible()
})

test('a closed animal leads to similar ones while they are in care, then to the list', async ({
  page,
  server,
}) => {
  const similar = server.standIn.insertAnimal(whiteDog(4, '버들 시장'))
  await openAnimal(
    page,
    await addAnimal(server, { ...whiteDog(3, '들꽃 공원'), status: 'adopted' })
  )
  await expect(heading(page, 'Similar animals nearby')).toBeInViewport()
  await expect(tiles(page)).toHaveText([/White dog, 4\skg/])

  server.standIn.setStatus(similar.noticeNo, 'returned')
  await server.sync()
  await page.clock.fastForward('01:00')
  await button(page, 'Browse animals').click()
  await expect(page.getByRole('searchbox')).toBeVisible()
})

test("a shelter's own steps show while their dates run", async ({ page, server }) => {
  const fields = {
    adptnTxt: '1. 전화 예약\r\n2. <b>방문</b> 상담',
    adptnConditionLimitTxt: '만 19세 이상',
    adptnSDate: '20270101',
    adptnEDate: '20270312',
  }
  await openAnimal(page, await addAnimal(server, { fields }))
  await expect(shown(page, '1. 전화 예약 2. <b>방문</b> 상담')).toBeVisible()
  await expect(shown(page, '만 19세 이상')).toBeVisible()
  await page.clock.fastForward('02:00')
  await expect(shown(page, '만 19세 이상')).toBeHidden()
})

test('Detail is no part of the first screen, and is fetched right after it', async ({
  page,
  server,
  context,
}) => {
  await addAnimal(server, whiteDog(3, '들꽃 공원'))
  const fetched = page.waitForResponse(
    async response => response.url().endsWith('.js') && /animal-tile/.test(await response.text())
  )
  const html = await (await page.goto('/')).text()
  expect(html).not.toContain(new URL((await fetched).url()).pathname)
  await expect(cards(page)).toBeVisible()
  await context.setOffline(true)
  await cards(page).click()
  await button(page, 'See the shelter and its animals').click()
  await expect(heading(page, '1 animal in care')).toBeVisible()
})

test('offline, the related animals are those on the device', async ({ page, server }) => {
  server.standIn.insertAnimal(whiteDog(4, '들꽃 공원'))
  server.standIn.insertAnimal({ ...whiteDog(5, '들꽃 공원'), status: 'adopted' })
  server.standIn.insertAnimal(whiteDog(6, '버들 시장'))
  server.standIn.insertAnimal({ ...whiteDog(7, '솔밭 학교'), breed: '비글' })
  const first = await addAnimal(server, whiteDog(3, '들꽃 공원'))
  await page.goto('/')
  await cacheSaved(page, first.noticeNo)

  await blockApi(page)
  await openAnimal(page, first)
  await expect(tiles(page)).toHaveText([/4\skg/, /6\skg/])
  await expect(shown(page, /^2 others came in/)).toBeVisible()
  await expect(button(page, 'Load them again')).toBeVisible()

  await page.unrouteAll()
  await page.clock.fastForward('00:05')
  await expect(tiles(page)).toHaveText([/4\skg/, /5\skg/, /6\skg/, /7\skg/])
  await expect(button(page, 'Load them again')).toBeHidden()
})
