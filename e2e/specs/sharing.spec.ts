import { addLocal, inOrder } from '../support/filters'
import { blockApi, cacheSaved, cards, expect, expectAccessible, test } from '../support/fixtures'
import { button, heading, shown } from '../support/locators'
import { openWishlistOf } from '../support/wishlist'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

const codeOf = animal => animal.sharePath.slice('/a/'.length)
const listed = async (server, query = '') => (await server.call('GET', `/animals?${query}`)).body
const clipboard = page => page.evaluate(() => navigator.clipboard.readText())
const savedSearch = page => page.evaluate(() => localStorage['saved-search'])

test("a shared search opens beside the reader's own, and leaves it alone", async ({
  page,
  server,
}) => {
  for (const region of ['서울특별시 강남구', '서울특별시 마포구']) {
    addLocal(server, { region, fields: { specialMark: '노란 리본', sexCd: 'F' } })
  }
  addLocal(server, { region: '서울특별시 강남구', fields: { specialMark: '리본', sexCd: 'M' } })
  await server.sync()
  await page.goto('/')
  await button(page, 'Cats').click()
  await expect.poll(() => savedSearch(page)).toContain('"kind":"cat"')
  const own = await savedSearch(page)

  const query = `kind=dog&q=${encodeURIComponent('리본')}&sex=F&size=large&size=medium`
  await page.goto(`/app/search?${query}&near=3220000&fbclid=added`)
  await expect(heading(page, 'Shared search')).toBeVisible()
  await expect(cards(page)).toHaveCount(2)
  await expect(shown(page, '리본')).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Save this search').click()
  await button(page, 'Share this search').click()
  // Without the home district, which this search does not need.
  expect(await clipboard(page)).toBe(`${server.url}/app/search?${query}`)
  await button(page, 'Cancel').click()

  await button(page, /^Remove.*Female/).click()
  await expect(cards(page)).toHaveCount(3)
  await button(page, 'Back').click()
  await expect(shown(page, `${(await listed(server, 'kind=cat')).total} animals`)).toBeVisible()
  expect(await savedSearch(page)).toBe(own)
})

test('a link from the wishlist holds the chosen animals, and no note', async ({ page, server }) => {
  const animals = (await listed(server, 'limit=3')).items
  const chosen = animals.slice(1)
  const account = await openWishlistOf(page, server, animals)
  await account.note(chosen[0], { texts: ['Ask about the cough'] })
  await button(page, 'Select').click()
  for (const animal of chosen) {
    await page.getByRole('checkbox', { name: animal.displayNoticeNo }).click()
  }
  await button(page, 'Share').click()
  const [path, query] = (await clipboard(page)).split('?')
  expect(path).toBe(`${server.url}/app/picks`)
  expect(query.split('&').sort()).toEqual(chosen.map(animal => `a=${codeOf(animal)}`).sort())
})

test('shared animals show in their order, as they are today', async ({ page, server }) => {
  const [first, second] = (await listed(server)).items
  server.standIn.setStatus(second.noticeNo, 'adopted')
  await server.sync()
  await page.goto(`/app/picks?a=${codeOf(second)}&a=${codeOf(first)}&a=4113`)
  await expect(page.getByText('Found 2 of 3 animals.')).toBeVisible()
  await expect(cards(page)).toHaveCount(2)
  expect((await inOrder(cards(page))).map(text => text.includes('Adopted'))).toEqual([true, false])
  await expectAccessible(page)

  await cards(page).filter({ hasText: 'Adopted' }).getByRole('button').first().click()
  await expect(shown(page, second.displayNoticeNo).first()).toBeVisible()
})

test('links to animals that the device has open offline', async ({ page, server }) => {
  const [first, second] = (await listed(server)).items
  await page.goto('/')
  await cacheSaved(page, second.noticeNo)
  await blockApi(page)
  await page.goto(`/app/picks?a=${codeOf(first)}&a=${codeOf(second)}&a=411322202700999`)
  await expect(page.getByText('Showing 2 of 3 animals.')).toBeVisible()
  // The same screen as the short link, whose own page is blocked with the server.
  await page.goto(`/app${first.sharePath}`)
  await expect(shown(page, first.displayNoticeNo).first()).toBeVisible()
})

test("a link that is cut short gets the app's own screen", async ({ page }) => {
  for (const link of [
    '/a',
    '/a/4113222',
    '/app/picks?a=',
    '/app/picks?a=4113',
    '/app/search?kind=do',
    '/app/search?kind=dog&region=322',
    '/app/search?q=%EB%A6',
  ]) {
    await page.goto(link)
    await expect(heading(page, 'This link leads nowhere'), link).toBeVisible()
  }
  await button(page, 'Back').click()
  await expect(cards(page).first()).toBeVisible()
})
