import { addAnimal, blockApi, cacheSaved, cards, expect, test } from '../support/fixtures'
import { button, offlineBanner, shown } from '../support/locators'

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
    await expect(page.getByText(first.displayNoticeNo)).toBeVisible()
    // The cache must be written again after the failed calls, as that is what used to empty it.
    await page.waitForFunction(since => {
      const { timestamp, clientState } = JSON.parse(localStorage.getItem('query-cache'))
      const list = clientState.queries.find(({ queryKey }) => queryKey[0] === 'animals')
      return timestamp > since && list.state.errorUpdatedAt > since
    }, launch)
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

test('a saved list that cannot be drawn gives Retry, which fetches it afresh', async ({
  page,
  server,
}) => {
  const [first] = (await server.call('GET', '/animals')).body.items
  await page.goto('/')
  await cacheSaved(page, first.noticeNo)
  await page.goto('/about')
  await page.evaluate(() => {
    const saved = localStorage.getItem('query-cache')
    localStorage.setItem('query-cache', saved.replaceAll('"imageUrls"', '"lost"'))
  })

  await page.goto('/')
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

test('a filter chosen offline leads back to the saved list', async ({ page, context }) => {
  await page.goto('/')
  await expect(cards(page).first()).toBeVisible()
  await context.setOffline(true)
  await button(page, 'Sort: Newest').click()
  await button(page, 'Show the saved list').click()
  await expect(cards(page).first()).toBeVisible()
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
