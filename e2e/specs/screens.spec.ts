import { addAnimal, expect, expectAccessible, openAnimal, test } from '../support/fixtures'
import { layoutFaults } from '../support/layout'
import { tourScreens, tourStates } from '../support/tour'

const screens = { 'every screen': tourScreens }
const states = { 'every loading, empty, failed and offline state': tourStates }

const setups = [
  {
    width: 390,
    colorScheme: 'light',
    language: 'en',
    textScale: 100,
    tours: { ...screens, ...states },
  },
  {
    width: 320,
    colorScheme: 'dark',
    language: 'en',
    textScale: 200,
    tours: { ...screens, ...states },
  },
  { width: 320, colorScheme: 'light', language: 'ko', textScale: 200, tours: screens },
  { width: 1024, colorScheme: 'dark', language: 'ko', textScale: 100, tours: screens },
]

for (const { width, colorScheme, language, textScale, tours } of setups) {
  test.describe(`${width} wide, ${colorScheme}, ${language}, text at ${textScale}%`, () => {
    test.use({
      viewport: { width, height: 760 },
      colorScheme,
      locale: language,
      reducedMotion: 'reduce',
    })

    for (const [subject, tour] of Object.entries(tours)) {
      test(`${subject} passes axe, clips nothing and fits a thumb`, async ({ page, server }) => {
        test.slow()
        const session = await page.context().newCDPSession(page)
        await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * textScale) / 100 } })
        await tour(page, server, language, name =>
          test.step(name, async () => {
            await expectAccessible(page)
            expect(await layoutFaults(page)).toEqual([])
          })
        )
      })
    }
  })
}

test('a wide window shows the photo and the notice side by side', async ({ page, server }) => {
  await page.setViewportSize({ width: 1024, height: 768 })
  await openAnimal(page, await addAnimal(server))
  await expect(page.getByTestId('photo-carousel')).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('heading', { name: 'Notice period' })).toBeInViewport()
})
