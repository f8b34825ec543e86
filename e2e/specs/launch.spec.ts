import { openFilters } from '../support/filters'
import { cards, expect, openTab, test } from '../support/fixtures'
import { button, heading } from '../support/locators'

/** Words that survive minifying, of the large libraries that the first screen does without. */
const LIBRARIES = ['[Reanimated]', 'PinchGestureHandler', 'BottomSheetScrollView', 'leaflet-pane']

test('the large libraries come after the first screen, unasked, and then work offline', async ({
  page,
  context,
}) => {
  const scriptOf = new Map()
  page.on('response', async response => {
    const { pathname } = new URL(response.url())
    const code = pathname.endsWith('.js') ? await response.text().catch(() => '') : ''
    for (const word of LIBRARIES) {
      if (code.includes(word) && !scriptOf.has(word)) scriptOf.set(word, pathname)
    }
  })
  const html = await (await page.goto('/')).text()
  await expect(cards(page).first()).toBeVisible()
  await expect.poll(() => new Set(scriptOf.keys())).toEqual(new Set(LIBRARIES))
  for (const [word, script] of scriptOf) expect(html, word).not.toContain(script)

  await context.setOffline(true)
  await openFilters(page)
  await expect(heading(page, 'Filters')).toBeInViewport()
  await page.keyboard.press('Escape')
  await openTab(page, 'Profile')
  await expect(heading(page, 'My Profile')).toBeVisible()
})

test('a control gives way under the finger, with no animation under Reduce Motion', async ({
  page,
}) => {
  await page.goto('/')
  const heart = button(page, 'Add to wishlist').first()
  await expect(heart).toHaveCSS('transition-duration', '0.18s')
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await heart.hover()
  await page.mouse.down()
  await expect(heart).toHaveCSS('opacity', '0.8')
  await expect(heart).toHaveCSS('transition-duration', '0s')
})
