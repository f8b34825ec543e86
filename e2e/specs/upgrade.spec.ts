import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { comments, posts } from '../support/feed'
import { blockApi, cards, expect, openTab, test } from '../support/fixtures'
import { button, shown } from '../support/locators'

// Each release adds what it stored, with `node scripts/run.js record-devices`. None is ever edited.
const folder = join(import.meta.dirname, '../fixtures')
const read = file => JSON.parse(readFileSync(join(folder, file), 'utf8'))

async function launchOffline(page, stored) {
  await page.goto('/about')
  await page.evaluate(entries => void Object.assign(localStorage, entries), stored)
  await blockApi(page)
  await page.goto('/app/')
}

test("a short visit's storage from 0.1.0 opens whole, with no server", async ({ page }) => {
  await launchOffline(page, read('device-storage-0.1.0.json'))
  await expect(button(page, '서울특별시')).toBeVisible()
  await expect(cards(page)).toHaveText([/샴/])
  await openTab(page, '관심 동물')
  await expect(cards(page)).toHaveText([/비글/])
  await openTab(page, '프로필')
  await expect(page.getByText('보리엄마')).toBeVisible()
})

for (const file of globSync('devices-*.json', { cwd: folder })) {
  const { recordedAt, guest, member } = read(file)

  test.describe(file, () => {
    test.beforeEach(({ page }) => page.clock.setSystemTime(recordedAt))

    test("a guest's search, list, detail and heart open with no server", async ({ page }) => {
      await launchOffline(page, guest)
      await expect(page.getByRole('searchbox')).toHaveValue('Siamese')
      await expect(page.getByRole('button', { name: /^Remove Jongno-gu/ })).toBeVisible()
      await expect(page.getByRole('button', { name: 'Sort: Notice ending soonest' })).toBeVisible()
      await expect(cards(page)).toHaveText([/Siamese/, /Siamese/])
      await openTab(page, 'Wishlist')
      await expect(cards(page)).toHaveText([/Siamese/])
      await cards(page).click()
      await expect(page.getByText(/^서울-종로-/).first()).toBeVisible()

      if (file === 'devices-0.1.0.json') return
      await expect(shown(page, 'Ask about the cough').first()).toBeVisible()
      await page.goto('/app/')
      await expect(button(page, 'Saved as “For Mum”')).toBeVisible()
    })

    test("a member's tabs open with no server, and the queue is sent later", async ({ page }) => {
      await launchOffline(page, member)
      await expect(cards(page)).toHaveText([/샴/, /샴/])
      // The first launch converts the storage, and the second reads the result.
      await page.reload()
      await expect(cards(page)).toHaveText([/샴/, /샴/])

      await openTab(page, '관심 동물')
      await expect(page.getByText(/^4마리.*변동 1마리/)).toBeVisible()
      await expect(page.getByText('2건 전송 대기 중')).toBeVisible()
      await expect(cards(page).first()).toContainText('샴')
      await openTab(page, /알림/)
      await expect(page.getByTestId('notification').first()).toBeVisible()
      await expect(page.getByRole('button', { name: /서울특별시/ }).first()).toBeVisible()
      await openTab(page, '프로필')
      await expect(shown(page, '보리엄마').first()).toBeVisible()
      await openTab(page, '피드')
      await expect(posts(page)).toContainText(/집에 왔어요.*보호 중/s)
      await posts(page).getByText('집에 왔어요').click()
      await expect(comments(page)).toContainText('Lovely')

      const sent = await page.waitForRequest(request => request.method() === 'DELETE')
      expect(sent.url()).toContain('/wishlist/')
      expect(member.session).toContain(sent.headers().authorization.replace('Bearer ', ''))
    })
  })
}
