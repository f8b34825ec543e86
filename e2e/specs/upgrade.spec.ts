import { readdirSync, readFileSync } from 'node:fs'
import { blockApi, cards, expect, openTab, test } from '../support/fixtures'
import { button } from '../support/locators'

const folder = new URL('../fixtures/', import.meta.url)

// Each release adds a copy of its storage after the same few steps. None is ever edited.
for (const file of readdirSync(folder)) {
  test(`${file} opens whole, with no server`, async ({ page }) => {
    const stored = JSON.parse(readFileSync(new URL(file, folder), 'utf8'))
    await page.addInitScript(entries => Object.assign(localStorage, entries), stored)
    await blockApi(page)
    await page.goto('/app/')

    await expect(button(page, '서울특별시')).toBeVisible()
    await expect(cards(page)).toHaveText([/샴/])
    await openTab(page, '관심 동물')
    await expect(cards(page)).toHaveText([/비글/])
    await openTab(page, '프로필')
    await expect(page.getByText('보리엄마')).toBeVisible()
  })
}
