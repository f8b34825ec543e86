import { cacheSaved, cards, expect, test } from '../support/fixtures'
import { setVisibility } from '../support/lifecycle'
import { button, offlineBanner } from '../support/locators'

test.use({ serverOptions: { standIn: { animals: 0 } } })

/** Cards of one height, since a row is as tall as whichever card moves into it. */
const ALIKE = {
  breed: '비글',
  fields: { colorCd: '흰색', age: '2024(년생)', specialMark: '순함', happenPlace: '미상' },
}

/** Each is known by its weight, which its card shows. */
async function addWeighing(server, from, to, looks = ALIKE) {
  for (let nth = from; nth <= to; nth++) {
    server.standIn.insertAnimal({
      kind: 'dog',
      photos: 0,
      ...looks,
      fields: { ...looks.fields, weight: `${1 + nth / 2}(Kg)` },
    })
  }
  await server.sync()
  return (await server.call('GET', '/animals?limit=100')).body.items
}

/** The cards in the window, in reading order. */
const inView = page =>
  cards(page).evaluateAll(elements =>
    elements
      .map(card => {
        const { x, y, bottom } = card.getBoundingClientRect()
        const kg = Number(/([\d.]+)\s?kg/.exec(card.innerText)[1])
        return { kg, x: Math.round(x), y: Math.round(y), shows: bottom > 200 && y < 750 }
      })
      .filter(card => card.shows)
      .sort((a, b) => a.y - b.y || a.x - b.x)
  )

const overlaps = page =>
  cards(page).evaluateAll(elements => {
    const boxes = elements.map(card => card.getBoundingClientRect())
    return boxes.some(a => boxes.some(b => a !== b && a.x === b.x && a.y <= b.y && b.y < a.bottom))
  })

/** Gives the cards as they came into view. */
async function scrollTo(page, { weightKg }) {
  const passed = []
  let before = []
  await expect(cards(page).first()).toBeVisible()
  await page.mouse.move(200, 500)
  await expect(async () => {
    const weights = (await inView(page)).map(card => card.kg)
    passed.push(...weights.filter(kg => !before.includes(kg)))
    if (weights.length > 0) before = weights
    if (passed.includes(weightKg)) return
    await page.mouse.wheel(0, 400)
    await page.evaluate(() => new Promise(requestAnimationFrame))
    throw new Error(`Not yet at ${weightKg} kg`)
  }).toPass({ intervals: [30], timeout: 30_000 })
  return passed
}

test('a sync leaves the cards in view where they are, and new animals wait at the top', async ({
  page,
  server,
}) => {
  const listed = await addWeighing(server, 1, 64)
  await page.goto('/')
  await scrollTo(page, listed[30])
  await setVisibility(page, 'hidden')
  const closed = [2, 9, 15, 38, 50].map(index => listed[index])
  for (const { noticeNo } of closed) server.standIn.setStatus(noticeNo, 'adopted')
  const [newest] = await addWeighing(server, 65, 76)
  const before = await inView(page)

  await setVisibility(page, 'visible')
  await expect(button(page, '12 new')).toBeVisible()
  await expect.poll(() => inView(page)).toEqual(before)

  const remaining = listed.filter(animal => !closed.includes(animal)).map(it => it.weightKg)
  expect(await scrollTo(page, listed.at(-1))).toEqual(
    remaining.slice(remaining.indexOf(before[0].kg))
  )

  await button(page, '12 new').click()
  await expect(page.getByText('71 animals')).toBeInViewport()
  await expect.poll(async () => (await inView(page))[0]?.kg).toBe(newest.weightKg)
  await expect(button(page, '12 new')).toBeHidden()
})

/** It leaves while Detail is open. Gives the other cards, as they were in view before. */
async function loseFirstInView(page, server, listed) {
  await page.goto('/')
  await scrollTo(page, listed[14])
  const [first, ...others] = await inView(page)
  const leaving = [listed[0], listed.find(animal => animal.weightKg === first.kg)]
  for (const { noticeNo } of leaving) server.standIn.setStatus(noticeNo, 'adopted')
  await addWeighing(server, 31, 33)

  await page.mouse.click(others[0].x + 40, Math.max(others[0].y + 80, 205))
  await button(page, 'Back').click()
  await expect(button(page, '3 new')).toBeVisible()
  return others
}

test('the place is kept behind Detail, also when the first card in view leaves', async ({
  page,
  server,
}) => {
  const others = await loseFirstInView(page, server, await addWeighing(server, 1, 30))
  await expect.poll(() => inView(page)).toEqual(expect.arrayContaining(others))
})

test('cards of unequal heights do not overlap after they have moved', async ({ page, server }) => {
  await loseFirstInView(page, server, await addWeighing(server, 1, 30, {}))
  await expect.poll(() => overlaps(page)).toBe(false)
})

test('a relaunch keeps every saved card until all that replaces them has come', async ({
  page,
  server,
}) => {
  const listed = await addWeighing(server, 1, 45)
  await page.goto('/')
  await scrollTo(page, listed[40])
  await cacheSaved(page, listed.at(-1).noticeNo)

  await page.route('**/animals?*', () => {})
  await page.reload()
  expect(await scrollTo(page, listed.at(-1))).toEqual(listed.map(animal => animal.weightKg))
})

test('a reader who reached the end offline gets the next cards on reconnecting', async ({
  page,
  server,
  context,
}) => {
  const listed = await addWeighing(server, 1, 30)
  await page.goto('/')
  await expect(cards(page).first()).toBeVisible()
  await context.setOffline(true)
  await expect(page.getByText('Offline: 20 of 20 saved animals')).toBeVisible()
  await scrollTo(page, listed[19])

  await context.setOffline(false)
  await expect(offlineBanner(page)).toBeHidden()
  await scrollTo(page, listed.at(-1))
})
