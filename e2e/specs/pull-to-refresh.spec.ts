import { cards, expect, test } from '../support/fixtures'
import { fingersOn } from '../support/touch'

test('only a long pull from the top reloads the list', async ({ page }) => {
  await page.goto('/')
  await expect(cards(page).first()).toBeVisible()
  const reloads = []
  await page.route(
    url => url.pathname === '/animals' && !url.searchParams.has('cursor'),
    route => reloads.push(route)
  )
  const fingers = await fingersOn(page)
  const header = page.getByRole('button', { name: 'All of Korea' })

  await fingers.drag([200, 400], [200, 450])
  await fingers.drag([370, 400], [20, 520])
  await fingers.drag([200, 700], [200, 200])
  await fingers.drag([200, 300], [200, 500])
  await expect(header).not.toBeInViewport()
  await fingers.drag([200, 200], [200, 750])
  await expect(header).toBeInViewport()
  expect(reloads).toEqual([])

  await fingers.drag([200, 400], [200, 600])
  const spinner = page.getByRole('progressbar').last()
  await expect.poll(() => reloads.length).toBe(1)
  await expect(spinner).toBeInViewport()
  await reloads[0].continue()
  await expect(spinner).not.toBeInViewport()
})
