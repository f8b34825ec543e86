import { catalogue } from '../../apps/mobile/src/i18n/catalogue'
import { checkbox, unfold } from './filters'
import { cards, expect } from './fixtures'
import { button, field, heading, radio, shown } from './locators'

/** Walks through the sheets, pickers and panels of finding an animal, and stops at each. */
export async function tourFinding(page, language, stopAt) {
  const { browse, common, facets, lost } = catalogue(language)
  const [province, district] =
    language === 'ko' ? ['경기도', '화성시'] : ['Gyeonggi-do', 'Hwaseong-si']
  const press = name => button(page, name).last().click()
  async function stop(name, sign) {
    await expect(sign).toBeVisible()
    await stopAt(name)
  }

  await page.goto('/')
  await stop('grid', cards(page).first())
  await press(browse.filters)
  await stop('sheet', heading(page, browse.filters))
  await unfold(page, browse.field.province)
  await radio(page, province).click()
  await stop('districts', checkbox(page, district))
  await checkbox(page, district).click()
  await press(browse.regions.search)
  await stop('regions', field(page, facets.region.search))
  await press(browse.picker.done)
  await unfold(page, browse.distance.title)
  await press(browse.district.locate)
  await stop('home', shown(page, browse.district.refused))
  for (const name of [province, district]) await radio(page, name).click()
  await stop('distance', radio(page, browse.distance.any))
  await press(browse.reset)
  for (const name of [facets.colour.values.white, facets.tag.values.gentle]) {
    await checkbox(page, name).click()
  }
  await stop('looks', checkbox(page, facets.colour.values.white))
  await unfold(page, facets.breed.title)
  await stop('breeds', field(page, facets.breed.search))
  await press(browse.picker.done)
  await press(new RegExp(`^${browse.apply}`))

  await press(browse.named.keep)
  await stop('name', field(page, browse.named.name))
  await press(common.save)
  await page.getByRole('searchbox').fill(province.slice(0, -2))
  await stop('suggestions', page.getByRole('group', { name: browse.suggestions }))
  await page.keyboard.press('Enter')
  await press(browse.clearSearch)
  await page.getByRole('searchbox').click()
  await stop('my-searches', shown(page, browse.recent.title))
  await page.keyboard.press('Enter')
  await press(new RegExp(browse.sort.newest))
  await stop('sort', heading(page, browse.view.title))
  await radio(page, browse.sort.nearest).click()
  await stop('nearest', cards(page).first())

  await press(lost.entry)
  await radio(page, /^(Dog|개)$/).click()
  await radio(page, lost.form.ago.month).click()
  await stop('lost-pet', heading(page, lost.form.title))
  await press(lost.form.submit)
  await stop('found-animals', button(page, lost.watch))
}
