import { answering, changePhotos, held, jpeg } from '@adoption/backend/__tests__/support/photo-host'
import { cards, expect, openAnimal } from '../support/fixtures'
import { carousel, counter, expectShown, openViewer, test, viewer } from '../support/gallery'
import { setVisibility } from '../support/lifecycle'
import { button } from '../support/locators'

const photo = await jpeg(600, 400)
const pull = fingers => fingers.drag([100, 300], [100, 620])

test('a pull asks again for a missing photo, in the list and on Detail', async ({
  page,
  host,
  fingers,
  animalWith,
}) => {
  const screens = [
    [() => page.goto('/app/'), cards(page)],
    [animal => openAnimal(page, animal), carousel(page)],
  ]
  for (const [open, frame] of screens) {
    const animal = await animalWith([answering(404)])
    await open(animal)
    await expect(frame).toContainText('Could not load this photo')
    host.replace(animal.sources[0], photo)
    await pull(fingers)
    await expectShown(frame, animal.imageUrls[0])
  }
})

test('a card keeps its photo until the replacement has loaded, and drops a removed one', async ({
  page,
  server,
  host,
  fingers,
  animalWith,
}) => {
  const animal = await animalWith([photo])
  const [old] = animal.imageUrls
  await page.goto('/app/')
  await expectShown(cards(page), old)

  const source = host.put(answering(404))
  const [replacement] = (await changePhotos(server, animal, [source])).imageUrls
  for (const refresh of [() => pull(fingers), () => page.reload()]) {
    await Promise.all([page.waitForResponse(answer => answer.status() === 502), refresh()])
    await expectShown(cards(page), old)
  }

  const slow = held(photo)
  host.replace(source, slow)
  await Promise.all([page.waitForRequest(sent => sent.url().includes(replacement)), pull(fingers)])
  await expectShown(cards(page), old)
  slow.release()
  await expectShown(cards(page), replacement)
  await expect(cards(page).locator('img')).toHaveCount(1)

  await changePhotos(server, animal, [])
  await pull(fingers)
  await expect(cards(page)).toContainText('No photo yet')
  await expect(cards(page).locator('img')).toHaveCount(0)
})

test('the viewer takes a replaced first photo, and closing it keeps the page', async ({
  page,
  server,
  host,
  fingers,
  animalWith,
}) => {
  const animal = await animalWith([photo, photo, photo, photo])
  await openViewer(page, animal)
  const { imageUrls } = await changePhotos(server, animal, animal.sources.with(0, host.put(photo)))
  for (const state of ['hidden', 'visible']) await setVisibility(page, state)
  await expectShown(viewer(page), `${imageUrls[0]}?w=720`)

  for (const text of ['2/4', '3/4']) {
    await fingers.swipe([340, 420], [40, 420])
    await expect(counter(viewer(page))).toHaveText(text)
  }
  await button(viewer(page), 'Close').tap()
  await expect(viewer(page)).toBeHidden()
  await expect(counter(carousel(page))).toHaveText('3/4')
  await expect(button(carousel(page), 'Photo 3 of 4')).toBeInViewport({ ratio: 0.99 })
})
