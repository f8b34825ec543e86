import { addAnimal, cards, expect, test } from '../support/fixtures'
import { carousel, expectShown, settled } from '../support/gallery'
import { button, radio } from '../support/locators'

// Wide enough to show more photos than a browser has connections.
test.use({ viewport: { width: 1300, height: 900 }, serverOptions: { standIn: { animals: 0 } } })

const slowPhotos = server =>
  server.standIn.setFault({ kind: 'slow', target: 'photos', delayMs: 60_000 })

/** Found before the dogs, so its photo is the last in line. */
function addCat(server) {
  const foundDate = new Date(Date.now() - 5 * 86_400_000).toISOString().slice(0, 10)
  return addAnimal(server, { kind: 'cat', breed: '샴', photos: 1, foundDate })
}

async function addDogs(server) {
  for (let added = 0; added < 11; added++) server.standIn.insertAnimal({ kind: 'dog', photos: 1 })
  await server.sync()
}

/** Gives the photos that are being fetched, once that has stopped changing. */
function watchDownloads(page) {
  const open = new Set()
  page.on('request', request => request.url().includes('/photos/') && open.add(request))
  page.on('requestfinished', request => open.delete(request))
  page.on('requestfailed', request => open.delete(request))
  return () => settled(page, () => [...open].map(request => request.url()))
}

test('a new filter does not wait for slow photos, which give way when they leave', async ({
  page,
  server,
}) => {
  const cat = await addCat(server)
  await addDogs(server)
  slowPhotos(server)
  const downloads = watchDownloads(page)
  await page.goto('/app/')
  await page.getByRole('button', { name: /^Filters/ }).click()
  const slow = await downloads()
  expect(slow.length).toBeGreaterThan(1)

  await radio(page, 'Cat').click()
  await expect(button(page, 'Apply · 1 animal')).toBeVisible()
  expect(await downloads()).toEqual(slow)

  server.standIn.setFault(null)
  await button(page, 'Apply · 1 animal').click()
  await expectShown(cards(page), cat.imageUrls[0])
  expect(await downloads()).toEqual([])
})

test('a photo that the browser has stored does not wait for slow ones', async ({
  page,
  server,
}) => {
  const cat = await addCat(server)
  await page.goto('/app/')
  await expectShown(cards(page), cat.imageUrls[0])
  await page.goto('/about')
  await page.evaluate(() => localStorage.clear())
  await addDogs(server)
  slowPhotos(server)

  const downloads = watchDownloads(page)
  await page.goto('/app/')
  await expectShown(page, cat.imageUrls[0])
  const slow = await downloads()
  await cards(page).filter({ hasText: 'Siamese' }).click()
  await expectShown(carousel(page), cat.imageUrls[0])
  expect(slow).toHaveLength(4)
  expect(await downloads()).toEqual(slow)
})

test('the blurred preview holds still until its photo comes', async ({ page, server }) => {
  const [path] = (await addCat(server)).imageUrls
  await fetch(server.url + path)
  const waiting = []
  await page.route('**/photos/**', route => waiting.push(route))
  await page.addInitScript(() => {
    window.fades = 0
    addEventListener('transitionrun', ({ target }) => target.matches('img') && window.fades++)
  })
  await page.goto('/app/')
  const preview = cards(page).locator('img[src^="data:"]')
  await expect(preview).toBeVisible()
  expect(await settled(page, () => page.evaluate(() => window.fades))).toBe(0)

  await waiting[0].continue()
  await expect(cards(page).locator(`img[src*="${path}"]`)).toHaveCSS('opacity', '1')
  await expect(preview).toBeHidden()
})

test('over HTTP/2, which has no such limit, every photo is fetched at once', async ({
  page,
  server,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(PerformanceResourceTiming.prototype, 'nextHopProtocol', { value: 'h2' })
  )
  await addDogs(server)
  slowPhotos(server)
  const downloads = watchDownloads(page)
  await page.goto('/app/')
  await expect.poll(downloads).toHaveLength(11)
})
