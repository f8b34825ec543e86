import { jpeg } from '@adoption/backend/__tests__/support/photo-host'
import { expect } from '../support/fixtures'
import { carousel, counter, openViewer, photoBox, test, viewer } from '../support/gallery'
import { button } from '../support/locators'

const LEFTWARDS = [
  [330, 420],
  [60, 420],
]
const RIGHTWARDS = LEFTWARDS.toReversed()
const MIDDLE = [195, 422]
const ON_THE_BAR = [195, 150]
/** A square photo at rest on the 390 by 844 screen. */
const FITTED = { left: 0, top: 227, width: 390, height: 390 }

const squares = count => Array.from({ length: count }, () => jpeg(900, 900))

/** The same part of the photo is at the point in both boxes, to within a hundredth of its side. */
function expectAnchored([x, y], before, after) {
  const partAt = box => [(x - box.left) / box.width, (y - box.top) / box.height]
  const drift = partAt(after).map((part, axis) => Math.abs(part - partAt(before)[axis]))
  expect(Math.max(...drift)).toBeLessThan(0.01)
}

test('swiping in the viewer reads 1/3, 2/3, 3/3', async ({ page, fingers, animalWith }) => {
  await openViewer(page, await animalWith(squares(3)))
  await expect(counter(viewer(page))).toHaveText('1/3')
  for (const number of [2, 3, 3]) {
    await fingers.swipe(...LEFTWARDS)
    await expect(counter(viewer(page))).toHaveText(`${number}/3`)
    expect(await photoBox(page, number)).toMatchObject(FITTED)
  }

  await fingers.drag([100, 420], [160, 420])
  expect(await photoBox(page, 3)).toMatchObject(FITTED)
  await fingers.swipe(...RIGHTWARDS)
  await fingers.swipe(...RIGHTWARDS)
  await expect(counter(viewer(page))).toHaveText('1/3')
})

test('a pinch zooms about the fingers, within limits', async ({ page, fingers, animalWith }) => {
  await openViewer(page, await animalWith(squares(1)))
  const focus = [110, 400]
  await fingers.pinch(focus, 60, 340)
  const zoomed = await photoBox(page)
  expect(zoomed.width).toBeGreaterThan(2 * 390)
  expectAnchored(focus, FITTED, zoomed)

  await fingers.pinch(focus, 60, 600)
  expect((await photoBox(page)).width).toBe(5 * 390)
  await fingers.pinch(MIDDLE, 600, 30)
  expect(await photoBox(page)).toMatchObject(FITTED)
})

test('a double tap zooms at the point, and back from any zoom', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith(squares(1)))
  const point = [300, 440]
  await fingers.doubleTap(point)
  const zoomed = await photoBox(page)
  expect(zoomed.width).toBe(2.5 * 390)
  expectAnchored(point, FITTED, zoomed)
  await fingers.doubleTap(point)
  expect(await photoBox(page)).toMatchObject(FITTED)

  await fingers.pinch(MIDDLE, 200, 300)
  expect((await photoBox(page)).width).toBeGreaterThan(390)
  await fingers.doubleTap(point)
  expect(await photoBox(page)).toMatchObject(FITTED)
  await expect(page.getByTestId('viewer-controls')).toHaveCSS('opacity', '1')
})

test('zoomed, a swipe pans up to the edges and neither pages nor dismisses', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith(squares(2)))
  await fingers.doubleTap(MIDDLE)
  await photoBox(page)
  for (let swipes = 0; swipes < 3; swipes++) await fingers.swipe([350, 650], [30, 200])
  expect(await photoBox(page)).toMatchObject({ right: 390, bottom: 844 })
  for (let swipes = 0; swipes < 3; swipes++) await fingers.swipe([30, 200], [350, 650])
  expect(await photoBox(page)).toMatchObject({ left: 0, top: 0 })
  await expect(counter(viewer(page))).toHaveText('1/2')

  await button(viewer(page), 'Photo 2 of 2').tap()
  expect(await photoBox(page, 2)).toMatchObject(FITTED)
  await fingers.swipe(...RIGHTWARDS)
  expect(await photoBox(page, 1)).toMatchObject(FITTED)
})

test('a zoomed photo is swiped on from its edge', async ({ page, fingers, animalWith }) => {
  await openViewer(page, await animalWith(squares(2)))
  await fingers.doubleTap([300, 422])
  await photoBox(page)
  await fingers.drag(...LEFTWARDS)
  const atEdge = { right: 390, width: 2.5 * 390 }
  expect(await photoBox(page)).toMatchObject(atEdge)
  await fingers.drag([330, 420], [270, 420])
  expect(await photoBox(page)).toMatchObject(atEdge)

  await fingers.swipe(...LEFTWARDS)
  await expect(counter(viewer(page))).toHaveText('2/2')
  expect(await photoBox(page, 2)).toMatchObject(FITTED)
})

test('the top of a tall photo pans out from under a cut-out', async ({
  page,
  fingers,
  animalWith,
}) => {
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } })
  await openViewer(page, await animalWith([jpeg(600, 1300)]))
  await fingers.doubleTap([195, 200])
  await photoBox(page)
  await fingers.drag([195, 150], [195, 740])
  expect(await photoBox(page)).toMatchObject({ top: 59 })
})

test('a vertical swipe fades the backdrop and dismisses', async ({ page, fingers, animalWith }) => {
  await openViewer(page, await animalWith(squares(2)))
  const backdrop = page.getByTestId('viewer-backdrop')
  await fingers.drag(MIDDLE, [195, 490])
  expect(await photoBox(page)).toMatchObject(FITTED)
  await expect(backdrop).toHaveCSS('opacity', '1')

  await fingers.hold([MIDDLE, [215, 680]])
  await expect(backdrop).toHaveCSS('opacity', /^0\.[3-5]/)
  await fingers.lift()
  await expect(viewer(page)).toBeHidden()

  await button(carousel(page), 'Photo 1 of 2').tap()
  await photoBox(page)
  await fingers.swipe(MIDDLE, [195, 100])
  await expect(viewer(page)).toBeHidden()
  await expect(page).toHaveURL(/animals/)
})

test('one tap hides the controls, and another brings them back', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith(squares(2)))
  const controls = page.getByTestId('viewer-controls')
  const close = await button(viewer(page), 'Close').boundingBox()
  await fingers.tap(MIDDLE)
  await expect(controls).toHaveCSS('opacity', '0')
  await fingers.tap([close.x + 20, close.y + 20])
  await expect(controls).toHaveCSS('opacity', '1')
})

test('gestures that start on the black bars work', async ({ page, fingers, animalWith }) => {
  await openViewer(page, await animalWith(squares(2)))
  await fingers.swipe([330, 150], [60, 150])
  expect(await photoBox(page, 2)).toMatchObject(FITTED)
  await fingers.pinch(ON_THE_BAR, 40, 140)
  expect((await photoBox(page, 2)).width).toBeGreaterThan(390)
  await fingers.doubleTap(ON_THE_BAR)
  expect(await photoBox(page, 2)).toMatchObject(FITTED)
  await fingers.swipe(ON_THE_BAR, [195, 500])
  await expect(viewer(page)).toBeHidden()
})

test('a very small photo fits the screen, and a double tap zooms it in', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith([jpeg(40, 40)]))
  expect(await photoBox(page)).toMatchObject(FITTED)
  await fingers.doubleTap(MIDDLE)
  expect((await photoBox(page)).width).toBe(2.5 * 390)
})

test('a very tall photo zooms to the width, and pans only to its ends', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith([jpeg(300, 2400)]))
  expect(await photoBox(page)).toMatchObject({ top: 0, bottom: 844 })
  await fingers.doubleTap(MIDDLE)
  await photoBox(page)
  for (let swipes = 0; swipes < 3; swipes++) await fingers.swipe([100, 100], [300, 740])
  expect(await photoBox(page)).toMatchObject({ left: 0, right: 390, top: 0 })
  for (let swipes = 0; swipes < 5; swipes++) await fingers.swipe([300, 740], [100, 100])
  expect(await photoBox(page)).toMatchObject({ left: 0, right: 390, bottom: 844 })
})

test('turning the phone keeps the photo and fits it again', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith(squares(3)))
  await fingers.swipe(...LEFTWARDS)
  await photoBox(page, 2)
  await fingers.doubleTap([60, 400])
  await photoBox(page, 2)
  await page.setViewportSize({ width: 844, height: 390 })
  expect(await photoBox(page, 2)).toMatchObject({ left: 227, top: 0, width: 390 })
  await fingers.swipe([700, 180], [200, 180])
  await expect(counter(viewer(page))).toHaveText('3/3')

  await page.setViewportSize({ width: 390, height: 844 })
  await button(viewer(page), 'Close').tap()
  await expect(button(carousel(page), 'Photo 3 of 3')).toBeInViewport({
    ratio: 0.99,
  })
})

test('the finger that is left after a pinch pans', async ({ page, fingers, animalWith }) => {
  await openViewer(page, await animalWith(squares(1)))
  await fingers.hold(
    [
      [195, 400],
      [195, 250],
    ],
    [
      [195, 444],
      [195, 594],
    ]
  )
  await fingers.send('touchEnd', [[195, 250]])
  const before = await photoBox(page)
  for (let x = 205; x <= 315; x += 10) await fingers.send('touchMove', [[x, 594]], 1)
  expect((await photoBox(page)).left - before.left).toBeGreaterThan(60)
})

test('a swipe just after a double tap out turns the page', async ({
  page,
  fingers,
  animalWith,
}) => {
  await openViewer(page, await animalWith(squares(2)))
  await fingers.doubleTap(MIDDLE)
  expect((await photoBox(page)).width).toBeGreaterThan(390)
  await fingers.doubleTap(MIDDLE)
  await fingers.swipe(...LEFTWARDS)
  await expect(counter(viewer(page))).toHaveText('2/2')
})
