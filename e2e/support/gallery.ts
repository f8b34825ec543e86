import { addAnimalWith, startPhotoHost } from '@adoption/backend/__tests__/support/photo-host'
import { test as base, expect, openAnimal } from './fixtures'
import { fingersOn } from './touch'

export const test = base.extend({
  host: async ({}, provide) => {
    const host = await startPhotoHost()
    await provide(host)
    host.close()
  },
  serverOptions: ({ host }, provide) =>
    provide({ standIn: { animals: 0 }, env: { PROVIDER_PHOTO_ORIGINS: host.url } }),
  fingers: async ({ page }, provide) => provide(await fingersOn(page)),
  /** Adds an animal with these files as its photos. */
  animalWith: ({ server, host }, provide) =>
    provide(async (files, more) => {
      const sources = (await Promise.all(files)).map(file => host.put(file))
      return { ...(await addAnimalWith(server, sources, more)), sources }
    }),
})

export const carousel = page => page.getByTestId('photo-carousel')
export const viewer = page => page.getByRole('dialog', { name: 'Photos' })
export const counter = within => within.getByRole('status')
export const viewerPage = (page, number = 1) => page.getByTestId(`viewer-page-${number}`)

/** Waits until the photo at this address has been decoded there. */
export const expectShown = (within, address) =>
  expect(within.locator(`img[src*="${address}"]`).first()).not.toHaveJSProperty('naturalWidth', 0)

/** Reads until the value has stopped changing. */
export async function settled(page, read) {
  for (let last, same = 0; ; await page.waitForTimeout(100)) {
    const value = await read()
    same = JSON.stringify(value) === last ? same + 1 : 0
    if (same === 3) return value
    last = JSON.stringify(value)
  }
}

export async function openViewer(page, animal) {
  await openAnimal(page, animal)
  await carousel(page)
    .getByRole('button', { name: /^Photo 1 of/ })
    .tap()
  await expectShown(viewer(page), `${animal.imageUrls[0]}?w=720`)
}

/** Where the photo itself comes to rest on the screen, without the bars beside it. */
export const photoBox = (page, number) =>
  settled(page, () =>
    viewerPage(page, number)
      .locator('img[src*="w=720"]')
      .evaluate(image => {
        const box = image.getBoundingClientRect()
        const scale = Math.min(box.width / image.naturalWidth, box.height / image.naturalHeight)
        const [width, height] = [image.naturalWidth * scale, image.naturalHeight * scale]
        const [left, top] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2]
        const edges = { left, top, width, height, right: left + width, bottom: top + height }
        return Object.fromEntries(
          Object.entries(edges).map(([name, value]) => [name, Math.round(value) + 0])
        )
      })
  )
