import { addLocal } from '../support/filters'
import { tourFinding } from '../support/finding-tour'
import { expect, expectAccessible, test } from '../support/fixtures'
import { layoutFaults } from '../support/layout'

const setups = [
  { width: 390, colorScheme: 'light', language: 'ko', fontSize: 16 },
  { width: 320, colorScheme: 'dark', language: 'en', fontSize: 32 },
]

for (const { width, colorScheme, language, fontSize } of setups) {
  test.describe(`${width} wide, ${colorScheme}, ${language}, text of ${fontSize}`, () => {
    test.use({
      viewport: { width, height: 760 },
      colorScheme,
      locale: language,
      reducedMotion: 'reduce',
    })

    test('every way to find an animal passes axe, clips nothing and fits a thumb', async ({
      page,
      server,
    }) => {
      test.slow()
      addLocal(server, {
        region: '경기도 화성시',
        fields: { colorCd: '흰색', specialMark: '온순함' },
      })
      await server.sync()
      const session = await page.context().newCDPSession(page)
      await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } })
      await tourFinding(page, language, name =>
        test.step(name, async () => {
          await expectAccessible(page)
          expect.soft(await layoutFaults(page)).toEqual([])
        })
      )
    })
  })
}
