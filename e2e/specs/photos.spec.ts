import { answering, held, jpeg } from '@adoption/backend/__tests__/support/photo-host'
import { cards, expect, expectAccessible, openAnimal } from '../support/fixtures'
import {
  carousel,
  counter,
  expectShown,
  openViewer,
  photoBox,
  settled,
  test,
  viewer,
  viewerPage,
} from '../support/gallery'
import { button, offlineBanner } from '../support/locators'

const photo = await jpeg()
const LEFTWARDS = [
  [340, 200],
  [40, 200],
]

const slide = (page, name) => button(carousel(page), name)

test('the carousel swipes, preloads one neighbour, and opens the viewer there', async ({
  page,
  host,
  fingers,
  animalWith,
}) => {
  const animal = await animalWith([photo, photo, photo, photo])
  await openAnimal(page, animal)
  await expectShown(carousel(page), animal.imageUrls[1])
  expect(animal.sources.map(host.fetchesOf)).toEqual([1, 1, 0, 0])
  await expect(counter(carousel(page))).toHaveText('1/4')

  await fingers.drag(...LEFTWARDS)
  await expect(counter(carousel(page))).toHaveText('2/4')
  await expectShown(carousel(page), animal.imageUrls[2])
  await expect(slide(page, 'Photo 2 of 4')).toBeInViewport({ ratio: 0.99 })
  await expectAccessible(page)

  await slide(page, 'Photo 2 of 4').tap()
  await expect(counter(viewer(page))).toHaveAccessibleName('Photo 2 of 4')
  expect(await photoBox(page, 2)).toMatchObject({ left: 0, width: 390 })
  await expectAccessible(page)
})

test('the viewer shows the loaded size at once, and then sharpens', async ({
  page,
  animalWith,
}) => {
  const waiting = []
  await page.route(/w=1600/, route => waiting.push(route))
  const animal = await animalWith([photo])
  await openViewer(page, animal)
  await expect.poll(() => waiting.length).toBe(1)
  await waiting[0].continue()
  await expect(viewer(page).locator('img').last()).toHaveJSProperty('naturalWidth', 1200)
})

test('closing leaves the carousel on the last photo and the list where it was', async ({
  page,
  server,
  animalWith,
}) => {
  for (let more = 0; more < 12; more++) await animalWith([photo, photo, photo])
  await page.goto(`${server.url}/app/`)
  await cards(page).first().hover()
  await page.mouse.wheel(0, 1500)
  const places = () =>
    cards(page).evaluateAll(all => all.map(card => card.getBoundingClientRect().top).sort())
  const before = await settled(page, places)
  expect(Math.min(...before)).toBeLessThan(0)

  await page.touchscreen.tap(195, 520)
  await slide(page, 'Photo 1 of 3').tap()
  await button(viewer(page), 'Photo 3 of 3').tap()
  await expect(counter(viewer(page))).toHaveText('3/3')
  await page.goBack()
  await expect(viewer(page)).toBeHidden()
  await expect(counter(carousel(page))).toHaveText('3/3')
  await expect(slide(page, 'Photo 3 of 3')).toBeInViewport({ ratio: 0.99 })

  await button(page, 'Back').tap()
  await expect.poll(places).toEqual(before)
})

test("the grid asks for 480 px and keeps the top, and Detail shows the card's photo at once", async ({
  page,
  animalWith,
}) => {
  const waiting = []
  await page.route(/w=720/, route => waiting.push(route))
  const [path] = (await animalWith([jpeg(900, 1200)])).imageUrls
  await page.goto('/app/')
  await expectShown(cards(page), `${path}?w=480`)
  await expect(cards(page).locator('img')).toHaveCSS('object-position', '50% 28%')
  expect(waiting).toEqual([])

  await cards(page).tap()
  await expectShown(carousel(page), `${path}?w=480`)
  await expect.poll(() => waiting.length).toBe(1)
  await page.unroute(/w=720/)
  await expectShown(carousel(page), `${path}?w=720`)
  await expect(carousel(page).locator('img')).toHaveCount(1)
})

test('a double tap on Close leaves Detail open', async ({ page, fingers, animalWith }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openViewer(page, await animalWith([photo]))
  const { x, y } = await button(viewer(page), 'Close').boundingBox()
  await fingers.doubleTap([x + 20, y + 20])
  await expect(viewer(page)).toBeHidden()
  expect(await settled(page, () => page.url())).toContain('/animals/')
  await expect(carousel(page)).toBeVisible()
})

test('a reload of the viewer leads to its animal', async ({ page, animalWith }) => {
  const animal = await animalWith([photo])
  await openViewer(page, animal)
  await page.reload()
  await expectShown(carousel(page), animal.imageUrls[0])
  await page.goto('/app/photos')
  await expect(cards(page)).toHaveCount(1)
})

test('a card shows the first photo that works, or a placeholder for its kind', async ({
  page,
  animalWith,
}) => {
  await animalWith([], { kind: 'cat' })
  const { imageUrls } = await animalWith([answering(404), photo, photo])
  await page.goto('/app/')
  await expectShown(cards(page).first(), imageUrls[1])
  await expect(cards(page).first().getByTestId('photo-count')).toHaveText('2')
  await expect(cards(page).last().getByTestId('placeholder-cat')).toHaveText('No photo yet')

  const asked = []
  page.on('request', request => asked.push(request.url()))
  await page.addInitScript(() => localStorage.clear())
  await page.reload()
  await expectShown(cards(page).first(), imageUrls[1])
  await expect(cards(page).first().getByTestId('photo-count')).toHaveText('2')
  expect(asked.join()).not.toContain(imageUrls[0])
})

test('a photo that arrives late shows that it is loading, and moves nothing', async ({
  page,
  animalWith,
}) => {
  const slow = held(await jpeg(400, 1600))
  const animal = await animalWith([slow])
  // The page's `load` event waits for the photo.
  await page.goto(`/app/animals/${animal.noticeNo}`, { waitUntil: 'domcontentloaded' })
  const below = () => page.getByText('Notice number', { exact: true }).boundingBox()
  const before = await settled(page, below)
  const spinner = carousel(page).getByTestId('photo-loading')
  await expect(spinner).toBeVisible()
  slow.release()
  await expectShown(carousel(page), animal.imageUrls[0])
  await expect(spinner).toBeHidden()
  expect(await below()).toEqual(before)
})

test("a recycled card never shows another animal's photo", async ({ page, server, host }) => {
  const breeds = Array.from({ length: 16 }, (_, n) => `Breed-${n}-`)
  for (const breed of breeds) {
    server.standIn.insertAnimal({ breed, photos: 0, fields: { popfile1: host.put(photo) } })
  }
  await server.sync()
  const { items } = (await server.call('GET', '/animals')).body
  await page.goto('/app/')
  await expectShown(cards(page).first(), items[0].imageUrls[0])
  await cards(page).evaluateAll(all => all.forEach(card => (card.dataset.used = 'before')))

  await page.route('**/photos/**', () => undefined)
  await cards(page).first().hover()
  await page.mouse.wheel(0, 4000)
  await expect(page.locator('[data-used]').filter({ hasText: items[11].breed })).toBeAttached()
  const shown = await cards(page).evaluateAll(all =>
    all.map(card => [
      card.textContent,
      [...card.querySelectorAll('img[src]')].map(image => image.src),
    ])
  )
  for (const [text, sources] of shown) {
    const [own] = items.find(({ breed }) => text.includes(breed)).imageUrls
    expect(sources.filter(source => !source.includes(own))).toEqual([])
  }
})

test('a failed photo offers Retry, and the others work', async ({
  page,
  host,
  fingers,
  animalWith,
}) => {
  const animal = await animalWith([photo, answering(503), photo])
  await openViewer(page, animal)
  await fingers.swipe(...LEFTWARDS)
  await expect(viewerPage(page, 2)).toContainText('Could not load this photo')
  await fingers.swipe(...LEFTWARDS)
  expect(await photoBox(page, 3)).toMatchObject({ left: 0, width: 390 })

  await fingers.swipe(...LEFTWARDS.toReversed())
  host.replace(animal.sources[1], photo)
  await button(viewer(page), 'Retry').tap()
  await expectShown(viewerPage(page, 2), `${animal.imageUrls[1]}?w=720`)
  await photoBox(page, 2)
  await expect(page.getByTestId('viewer-controls')).toHaveCSS('opacity', '1')

  await button(viewer(page), 'Close').tap()
  await expectShown(carousel(page), animal.imageUrls[1])
})

test('the carousel starts on the first photo that works', async ({ page, animalWith }) => {
  await openAnimal(page, await animalWith([answering(503), photo]))
  await expect(counter(carousel(page))).toHaveText('2/2')
  await expect(slide(page, 'Photo 2 of 2')).toBeInViewport({ ratio: 0.9 })
})

test("the carousel's Retry loads a photo that was missing a moment ago", async ({
  page,
  host,
  animalWith,
}) => {
  const animal = await animalWith([answering(404)])
  await openAnimal(page, animal)
  await expect(slide(page, 'Retry')).toBeVisible()
  host.replace(animal.sources[0], photo)
  await slide(page, 'Retry').tap()
  await expectShown(carousel(page), animal.imageUrls[0])
})

test('offline, photos already seen work, and the rest come on reconnecting', async ({
  page,
  context,
  fingers,
  animalWith,
}) => {
  const animal = await animalWith([photo, photo, photo])
  const viewerCode = page.waitForResponse(/\/later-/)
  await openAnimal(page, animal)
  await expectShown(carousel(page), animal.imageUrls[1])
  await (await viewerCode).finished()
  await context.setOffline(true)
  await expect(offlineBanner(page)).toBeVisible()

  await slide(page, 'Photo 1 of 3').tap()
  await expectShown(viewerPage(page, 1), `${animal.imageUrls[0]}?w=720`)
  await fingers.swipe(...LEFTWARDS)
  await expectShown(viewerPage(page, 2), `${animal.imageUrls[1]}?w=720`)
  await expect(viewerPage(page, 3)).toContainText('when you are back online')
  await context.setOffline(false)
  await expectShown(viewerPage(page, 3), `${animal.imageUrls[2]}?w=720`)
})

test.describe('with a mouse and a keyboard', () => {
  test.use({ viewport: { width: 1200, height: 800 }, hasTouch: false, isMobile: false })

  test('arrows page, the wheel zooms at the pointer, and Escape closes', async ({
    page,
    animalWith,
  }) => {
    await openAnimal(page, await animalWith([photo, photo, photo]))
    await slide(page, 'Next photo').click()
    await slide(page, 'Photo 2 of 3').press('Enter')
    await expect(counter(viewer(page))).toHaveText('2/3')
    for (const [key, text] of [
      ['ArrowRight', '3/3'],
      ['ArrowRight', '3/3'],
      ['ArrowLeft', '2/3'],
    ]) {
      await page.keyboard.press(key)
      await expect(counter(viewer(page))).toHaveText(text)
    }

    expect(await photoBox(page, 2)).toMatchObject({ top: 0, height: 800 })
    await page.mouse.move(600, 200)
    await page.mouse.wheel(0, -250)
    expect(await photoBox(page, 2)).toMatchObject({ top: -200, height: 1600 })

    await page.keyboard.press('ArrowRight')
    await expect(counter(viewer(page))).toHaveText('3/3')
    await page.keyboard.press('Escape')
    await expect(viewer(page)).toBeHidden()
    await expect(slide(page, 'Photo 3 of 3')).toBeFocused()
  })
})
