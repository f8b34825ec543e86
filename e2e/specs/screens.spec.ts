import { expect, expectAccessible, test } from '../support/fixtures'
import { tour } from '../support/tour'

const setups = [
  { width: 390, colorScheme: 'light', language: 'en', textScale: 100 },
  { width: 320, colorScheme: 'dark', language: 'en', textScale: 200 },
  { width: 320, colorScheme: 'light', language: 'ko', textScale: 200 },
  { width: 1024, colorScheme: 'dark', language: 'ko', textScale: 100 },
]

/** The names of controls that stick out of the window sideways. A pager's next photo is meant to. */
const clippedControls = page =>
  page
    .getByRole('button')
    .filter({ visible: true })
    .evaluateAll(buttons =>
      buttons
        .filter(button => !button.querySelector('img'))
        .filter(button => {
          const { left, right } = button.getBoundingClientRect()
          return (left < -1 && right > 1) || (left < innerWidth - 1 && right > innerWidth + 1)
        })
        .map(button => button.ariaLabel ?? button.textContent)
    )

for (const { width, colorScheme, language, textScale } of setups) {
  test.describe(`${width} wide, ${colorScheme}, ${language}, text at ${textScale}%`, () => {
    test.use({
      viewport: { width, height: 760 },
      colorScheme,
      locale: language,
      reducedMotion: 'reduce',
    })

    test('every screen passes axe and clips no control', async ({ page, server }) => {
      test.slow()
      const session = await page.context().newCDPSession(page)
      await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * textScale) / 100 } })
      await tour(page, server, language, name =>
        test.step(name, async () => {
          await expectAccessible(page)
          expect(await clippedControls(page)).toEqual([])
        })
      )
    })
  })
}
