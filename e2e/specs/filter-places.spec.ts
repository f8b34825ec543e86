import { catalogue } from '../../apps/mobile/src/i18n/catalogue'
import {
  addLocal,
  apply,
  checkbox,
  inOrder,
  openFilters,
  pickDistrict,
  unfold,
} from '../support/filters'
import { cards, expect, test } from '../support/fixtures'
import { button, field, radio } from '../support/locators'

const JONGNO = { latitude: 37.5812, longitude: 126.9834 }
const wanted = { colorCd: '흰색', weight: '3(Kg)', specialMark: '온순함' }

test.use({ serverOptions: { standIn: { animals: 0 } }, reducedMotion: 'reduce' })

test.beforeEach(async ({ server }) => {
  for (const region of ['서울특별시 중구', '경기도 양주시', '부산광역시 중구']) {
    addLocal(server, { region, fields: wanted })
  }
  for (const unlike of [{ colorCd: '검은색' }, { weight: '8(Kg)' }, { specialMark: '겁 많음' }]) {
    addLocal(server, { region: '서울특별시 종로구', fields: { ...wanted, ...unlike } })
  }
  await server.sync()
})

for (const language of ['en', 'ko']) {
  test.describe(language, () => {
    test.use({ locale: language, geolocation: JONGNO, permissions: ['geolocation'] })

    test('a fresh install finds a gentle, white dog under 5 kg near home', async ({ page }) => {
      const { browse, facets } = catalogue(language)
      const sent = []
      page.on('request', request => sent.push(request.url(), request.postData()))
      await page.goto('/')
      await button(page, browse.filters).click()
      await unfold(page, browse.distance.title)
      await button(page, browse.district.locate).click()
      const within = browse.distance.within.replace('{{km}}', 40)
      for (const name of [within, /^(Dog|개)$/, browse.sort.nearest])
        await radio(page, name).click()
      const { size, colour, tag } = facets
      for (const name of [size.values.tiny, colour.values.white, tag.values.gentle]) {
        await checkbox(page, name).click()
      }
      await button(page, new RegExp(`^${browse.apply} · 2`)).click()

      const nearestFirst = [/중구 쉼터\D+ \d ?km/, /양주시 쉼터\D+ 2\d ?km/].map(it =>
        expect.stringMatching(it)
      )
      await expect.poll(() => inOrder(cards(page))).toEqual(nearestFirst)
      await page.reload()
      await expect.poll(() => inOrder(cards(page))).toEqual(nearestFirst)
      expect(sent.join()).not.toMatch(/37\.58|126\.98/)
    })
  })
}

test('a refused location leads to the picker, and an empty result to a wider distance', async ({
  page,
}) => {
  await page.goto('/')
  await openFilters(page)
  await unfold(page, 'Distance')
  await button(page, 'Use my location').click()
  await expect(page.getByText('Location is off for this app')).toBeVisible()
  await pickDistrict(page, 'Yeoncheon-gun, Gyeonggi-do')
  await radio(page, 'Within 10 km').click()
  await expect(radio(page, 'Within 80 km')).toHaveAccessibleDescription('5')
  await button(page, 'Apply · 0 animals').click()

  await button(page, 'Search within 40 km (1)').click()
  await expect(cards(page)).toHaveText([/Yangju-si/])
  await expect(button(page, 'Within 40 km of Yeoncheon-gun')).toBeVisible()
})

test('Nearest asks for a home, which outlives Reset until it is forgotten', async ({ page }) => {
  await page.goto('/')
  await button(page, 'Sort: Newest').click()
  await radio(page, 'Nearest').click()
  await button(page, 'Choose a district').click()
  for (const name of ['Busan', 'Seo-gu']) await radio(page, name).click()
  await expect.poll(async () => (await inOrder(cards(page)))[0]).toMatch(/Busan.*About \d km/)

  await openFilters(page)
  await button(page, 'Reset').click()
  await radio(page, 'Nearest').click()
  await expect(radio(page, 'Nearest')).toBeChecked()
  await unfold(page, 'Distance')
  await button(page, 'Forget my home').click()
  await button(page, 'Apply · 6 animals').click()
  await expect(button(page, 'Sort: Newest')).toBeVisible()
  await expect(cards(page).first()).not.toContainText('km')
})

test('a district takes its neighbours, and a region of another province', async ({ page }) => {
  await page.goto('/')
  await openFilters(page)
  await unfold(page, 'Province')
  await expect(radio(page, 'Seoul')).toHaveAccessibleDescription('4')
  await radio(page, 'Seoul').click()
  await checkbox(page, 'Jongno-gu').click()
  await expect(button(page, 'Apply · 3 animals')).toBeVisible()
  await button(page, 'Add neighbours').click()
  await expect(button(page, 'Apply · 4 animals')).toBeVisible()

  await button(page, 'Find or add regions').click()
  await field(page, 'Search regions').fill(' 양ㅈ')
  await expect(checkbox(page, 'Yangju-si, Gyeonggi-do, Neighbour')).toHaveAccessibleDescription('1')
  await checkbox(page, 'Yangju-si, Gyeonggi-do, Neighbour').click()
  await page.goBack()
  await button(page, 'Apply · 5 animals').click()
  await expect(cards(page)).toHaveCount(5)
  await button(page, 'Remove Jongno-gu, Seoul').click()
  await expect(cards(page)).toHaveCount(2)
})

test("a saved Gwangju leads to its successor's districts", async ({ page, server }) => {
  addLocal(server, { region: '전남광주통합특별시 광산구' })
  await server.sync()
  const { former } = (await server.call('GET', '/regions')).body
  const filter = { region: former.find(({ nameEn }) => nameEn === 'Gwangju').code }
  await page.goto('/about')
  await page.evaluate(
    state => localStorage.setItem('saved-search', JSON.stringify({ state, version: 1 })),
    { filter, savedAt: null }
  )
  await page.goto('/')
  await button(page, 'Gwangju').click()
  await expect(page.getByText('Gwangju now belongs to Jeonnam-Gwangju.')).toBeVisible()
  await unfold(page, 'City, county or district')
  await checkbox(page, 'Gwangsan-gu').click()
  await apply(page)
  await expect(button(page, 'Gwangsan-gu, Jeonnam-Gwangju')).toBeVisible()
  await expect(cards(page)).toHaveCount(1)
})
