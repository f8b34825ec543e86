import { addAnimal, cards, expect, test } from '../support/fixtures'
import { apply, checkbox, openFilters, unfold } from '../support/filters'
import { button, heading, radio } from '../support/locators'

async function filterToJongnoCats(page, server) {
  const region = '서울특별시 종로구'
  server.standIn.insertAnimal({ kind: 'dog', region })
  server.standIn.insertAnimal({ kind: 'cat', region: '서울특별시 중구' })
  server.standIn.insertAnimal({ kind: 'cat', region })
  await addAnimal(server, { kind: 'cat', region })
  await page.goto('/')
  await openFilters(page)
  await unfold(page, 'Province')
  await radio(page, 'Seoul').click()
  await checkbox(page, 'Jongno-gu').click()
  await radio(page, 'Cat').click()
  await button(page, 'Apply · 2 animals').click()
}

const twoJongnoCats = Array(2).fill(/(Cat · |Mixed-breed cat).*Jongno-gu, Seoul/)

test('a province, a district and a type list only their animals', async ({ page, server }) => {
  await filterToJongnoCats(page, server)
  await expect(cards(page)).toHaveText(twoJongnoCats)
})

test('the saved search is back after a relaunch', async ({ page, server }) => {
  await filterToJongnoCats(page, server)
  await expect(cards(page)).toHaveCount(2)
  await page.goto('/about')
  await page.evaluate(() => localStorage.removeItem('query-cache'))

  const asked = []
  page.on('request', request => /\/animals\?/.test(request.url()) && asked.push(request.url()))
  await page.goto('/')
  await expect(cards(page)).toHaveText(twoJongnoCats)
  await expect(button(page, 'Jongno-gu, Seoul')).toBeVisible()
  await expect(button(page, 'Cat')).toBeVisible()
  expect(asked).toEqual([expect.stringMatching(/kind=cat.*region=3000000/)])
})

test('a chip can be removed, a new province clears the district, and Reset clears all', async ({
  page,
  server,
}) => {
  await filterToJongnoCats(page, server)
  await button(page, 'Remove Cat').click()
  await expect(page.getByText('3 animals')).toBeVisible()

  await button(page, 'Jongno-gu, Seoul').click()
  await unfold(page, 'Province')
  await radio(page, 'Busan').click()
  await apply(page)
  await expect(button(page, 'Busan')).toBeVisible()

  await openFilters(page)
  await button(page, 'Reset').click()
  await apply(page)
  await expect(button(page, 'All of Korea')).toBeVisible()
})

test('search takes either language, as people type it', async ({ page, server }) => {
  await addAnimal(server, { breed: '페키니즈', fields: { specialMark: '파란 목줄 <b>착용</b>' } })
  await page.goto('/')
  for (const text of ['  PEKINGESE 파란 ', '파란 페키니즈'.normalize('NFD')]) {
    await page.getByRole('searchbox').fill(text)
    await expect(cards(page)).toHaveText([/Pekingese/])
  }
  await cards(page).click()
  await expect(page.getByText('파란 목줄 <b>착용</b>')).toBeVisible()
})

test('an empty result offers the nearest wider search', async ({ page, server }) => {
  await filterToJongnoCats(page, server)
  await openFilters(page)
  await checkbox(page, '25 kg or more').click()
  await button(page, 'Apply · 0 animals').click()
  await button(page, 'Search without “25 kg or more” (2)').click()
  await expect(cards(page)).toHaveText(twoJongnoCats)
})

test("a closed animal's notice number leads to its outcome", async ({ page, server }) => {
  const { noticeNo } = await addAnimal(server, { fields: { processState: '종료(입양)' } })
  await page.goto('/')
  await page.getByRole('searchbox').fill(noticeNo)
  await button(page, 'Include those no longer in care (1)').click()
  await expect(cards(page)).toHaveText([/Adopted/])
})

test('scrolling loads further pages, and a new filter starts at the top', async ({
  page,
  server,
}) => {
  const { items } = (await server.call('GET', '/animals?limit=100')).body
  const last = items.at(-1)
  expect(items.length).toBeGreaterThan(20)
  await page.goto('/')
  await cards(page).first().hover()
  const pages = []
  page.on(
    'response',
    async response => response.url().includes('cursor=') && pages.push(await response.text())
  )
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    expect(pages.join()).toContain(last.noticeNo)
  }).toPass({ intervals: [200] })

  await openFilters(page)
  await radio(page, 'Notice ending soonest').click()
  await apply(page)
  await expect(button(page, 'All of Korea')).toBeInViewport()
})

test('the Filter Sheet opens in full under Reduce Motion, and Escape closes it', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.goto('/')
  await openFilters(page)
  await expect(heading(page, 'Filters')).toBeInViewport()
  await expect(button(page, 'Reset')).toBeInViewport({ ratio: 1 })
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()
})
