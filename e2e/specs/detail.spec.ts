import { addAnimal, cards, expect, openAnimal, test } from '../support/fixtures'
import { button, shown } from '../support/locators'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

const clipboard = page => page.evaluate(() => navigator.clipboard.readText())

test("Call opens the dialler with the shelter's number", async ({ page, server }) => {
  const animal = await addAnimal(server)
  await openAnimal(page, animal)
  const session = await page.context().newCDPSession(page)
  await session.send('Page.enable')
  const dialled = new Promise(resolve => session.once('Page.frameRequestedNavigation', resolve))
  await button(page, 'Call shelter').click()
  expect((await dialled).url).toBe(`tel:${animal.shelter.phone.replaceAll('-', '')}`)
})

test("Map shows the shelter's pin, name and address", async ({ page, server }) => {
  const animal = await addAnimal(server)
  const { name, address } = animal.shelter
  const elsewhere = []
  page.on(
    'request',
    request => request.url().startsWith(server.url) || elsewhere.push(request.url())
  )
  await openAnimal(page, animal)
  await button(page, 'Map').click()
  const map = page.getByRole('group', { name: `Map showing ${name}` })
  await expect(map.getByTitle(name)).toBeInViewport()
  await expect(map.getByText(name)).toBeVisible()
  await expect(shown(page, address)).toBeVisible()
  expect(elsewhere.filter(url => url.startsWith('http'))).toEqual([])
})

test('a shelter without a number or coordinates offers its address', async ({ page, server }) => {
  const fields = {
    careRegNo: '999999900000001',
    careTel: '***********',
    careAddr: '서울특별시 중구 없는로 1',
  }
  await openAnimal(page, await addAnimal(server, { fields }))
  await button(page, 'Map').click()
  await button(page, 'Copy address').click()
  expect(await clipboard(page)).toBe(fields.careAddr)
  await expect(button(page, 'Call shelter')).toBeHidden()
})

test("detail opens from the card's data, without waiting for the server", async ({
  page,
  server,
}) => {
  const fields = {
    age: '2024(년생)',
    weight: '4,5(Kg)',
    vaccinationChk: '광견병',
    sfeSoci: '온순함',
    specialMark: '빨간 리본',
  }
  const animal = await addAnimal(server, { fields })
  await page.route('**/animals/*', route =>
    route.request().isNavigationRequest() ? route.continue() : undefined
  )
  await page.goto('/')
  await page.getByRole('searchbox').fill(animal.noticeNo)
  await expect(cards(page)).toHaveCount(1)
  await cards(page).click()
  for (const text of [
    /years\sBorn 2024/,
    '4.5 kg',
    'Rabies',
    '온순함',
    '빨간 리본',
    animal.shelter.phone,
  ]) {
    await expect(shown(page, text)).toBeVisible()
  }
  await expect(page.getByText(/Last checked .* 국가동물보호정보시스템/)).toBeVisible()
  await button(page, 'Copy notice number').click()
  expect(await clipboard(page)).toBe(animal.displayNoticeNo)
})

test('a shared link opens that animal, with the list behind it', async ({ page, server }) => {
  const animal = await addAnimal(server, { noticeNo: '서울/강남 50%?#-1' })
  await page.addInitScript(
    () => (navigator.share = ({ url }) => navigator.clipboard.writeText(url))
  )
  await openAnimal(page, animal)
  await button(page, 'Share').click()
  await page.goto(await clipboard(page))
  await expect(shown(page, '서울/강남 50%?#-1')).toBeVisible()
  await button(page, 'Back').click()
  await expect(cards(page).first()).toBeVisible()
})

test('a link to an unknown animal says so', async ({ page }) => {
  await openAnimal(page, { noticeNo: '없는-번호' })
  await expect(page.getByText('No such animal')).toBeVisible()
})
