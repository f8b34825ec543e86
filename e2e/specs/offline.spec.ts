import { addAnimal, blockApi, cacheSaved, cards, expect, openTab, test } from '../support/fixtures'
import { button, offlineBanner, shown } from '../support/locators'
import { launchAsMember } from '../support/sign-in'

test('the cached list shows under the Offline banner', async ({ page, context }) => {
  await page.goto('/')
  await expect(cards(page).first()).toBeVisible()
  await context.setOffline(true)
  await expect(offlineBanner(page)).toBeVisible()
  await cards(page).first().click()
  await expect(shown(page, 'Notice number')).toBeVisible()
  await context.setOffline(false)
  await expect(offlineBanner(page)).toBeHidden()
})

test('the list and its details survive one offline launch after another', async ({
  page,
  server,
}) => {
  const [first] = (await server.call('GET', '/animals')).body.items
  await page.goto('/')
  await cacheSaved(page, first.noticeNo)
  await blockApi(page)

  for (const days of [2, 40]) {
    const launch = Date.now() + days * 86_400_000
    await page.clock.setSystemTime(launch)
    await page.goto('/app/')
    await expect(offlineBanner(page)).toBeVisible()
    await expect(page.getByText(/Last updated .* ago/)).toBeVisible()
    await cards(page).first().click()
    await expect(page.getByText(first.displayNoticeNo, { exact: true })).toBeVisible()
    // The cache must be written again after the failed calls, which must not empty it.
    await page.waitForFunction(
      since => JSON.parse(localStorage.getItem('query-cache')).timestamp > since,
      launch
    )
  }
})

test('a relaunch shows the saved list, and then what is new, however soon it comes', async ({
  page,
  server,
}) => {
  const { total, items } = (await server.call('GET', '/animals')).body
  await page.goto('/')
  await cacheSaved(page, items[0].noticeNo)
  await addAnimal(server)

  const held = []
  await page.route('**/animals?*', route => held.push(route))
  await page.reload()
  await expect(page.getByText(`${total} animals`)).toBeVisible()
  await expect.poll(() => held.length).toBe(1)
  await held[0].continue()
  await expect(page.getByText(`${total + 1} animals`)).toBeVisible()
})

test('saved animals that lack a field still show, and undrawable ones give Retry', async ({
  page,
  server,
}) => {
  const [first] = (await server.call('GET', '/animals')).body.items
  await page.goto('/')
  await cacheSaved(page, first.noticeNo)
  async function relaunchWith(text, replacement) {
    await page.goto('/app/metadata.json')
    await page.evaluate(
      edit => (localStorage['animals.front'] = localStorage['animals.front'].replaceAll(...edit)),
      [text, replacement]
    )
    await page.goto('/app/')
  }

  await blockApi(page)
  await relaunchWith('"imageUrls"', '"lost"')
  await expect(cards(page).first()).toBeVisible()

  await page.unrouteAll()
  await relaunchWith('"foundDate":"', '"foundDate":"never')
  await button(page, 'Retry').click()
  await expect(cards(page).first()).toBeVisible()
})

test('with no cache, an unreachable server gives Retry', async ({ page }) => {
  await blockApi(page)
  await page.goto('/app/')
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible()
  await page.unrouteAll()
  await page.route('**/about', route => route.abort())
  await button(page, 'Retry').click()
  await expect(cards(page).first()).toBeVisible()
})

test("a Wi-Fi sign-in page is not taken for the server's answer", async ({ page }) => {
  await page.route('**/animals?*', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' })
  )
  await page.goto('/app/')
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible()
})

test('offline, any search is answered from the saved animals, and Detail says how old it is', async ({
  page,
  server,
  context,
}) => {
  await addAnimal(server, { kind: 'dog', breed: '페키니즈' })
  const readerLoaded = page.waitForResponse(async response => {
    const isScript = response.request().resourceType() === 'script'
    return isScript && /["'.]readSearch["'=]/.test(await response.text())
  })
  await page.goto('/')
  await expect(cards(page).first()).toBeVisible()
  await readerLoaded
  await context.setOffline(true)

  await page.getByRole('searchbox').fill('pekingeze')
  await expect(page.getByText(/^Offline: 1 of \d+ saved animals$/)).toBeVisible()
  await cards(page).click()
  await expect(page.getByText('Last updated 1 minute ago.')).toBeInViewport()
  await button(page, 'Back').click()

  await page.getByRole('searchbox').fill('zzzz')
  await expect(page.getByText('No saved animal matches')).toBeVisible()
  await context.setOffline(false)
  await expect(page.getByText('No animals match')).toBeVisible()
  await expect(page.getByRole('searchbox')).toHaveValue('zzzz')
})

test('scrolling a cached list does not cancel its refresh, which asks for one page', async ({
  page,
  server,
}) => {
  const { total, items } = (await server.call('GET', '/animals')).body
  await page.goto('/')
  await cacheSaved(page, items[0].noticeNo)
  server.standIn.setStatus(items[0].displayNoticeNo, 'adopted')
  await server.sync()

  const held = []
  await page.route('**/animals?*', route => held.push(route))
  await page.reload()
  await cards(page).first().hover()
  await page.mouse.wheel(0, 20_000)
  await expect(page.getByRole('progressbar')).toBeInViewport()
  expect(held.map(route => route.request().url())).toEqual([expect.not.stringContaining('cursor')])

  await held[0].continue()
  await expect(page.getByText(`${total - 1} animals`)).toBeAttached()
  await expect.poll(() => held[1]?.request().url()).toContain('cursor')
})

test('a heart from another device brings its animal, which is there offline though never shown', async ({
  page,
  server,
}) => {
  const { noticeNo } = await addAnimal(server, { breed: '페키니즈', status: 'adopted' })
  const { token } = await launchAsMember(page, server, 'mina@example.com')
  await server.call('PUT', `/wishlist/${encodeURIComponent(noticeNo)}`, { token })
  await page.waitForFunction(key => localStorage['animals.shelf.0']?.includes(key), noticeNo)

  await blockApi(page)
  await page.reload()
  await openTab(page, 'Wishlist')
  await expect(cards(page)).toHaveText([/Pekingese/])
})
