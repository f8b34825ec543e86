import { comments, posts } from '../feed'
import { checkbox } from '../filters'
import { cards, expect, openTab } from '../fixtures'
import { button, field, radio } from '../locators'
import { signInThroughApp } from '../sign-in'

/** Each step leaves something else on the device. `upgrade.spec.ts` looks for all of it. */
export async function visitAsGuest(page, server) {
  for (const breed of ['샴', '샴', '페르시안']) {
    server.standIn.insertAnimal({ kind: 'cat', breed, region: '서울특별시 종로구' })
  }
  await server.sync()
  await page.goto('/app/')
  await expect(cards(page).first()).toBeVisible()
  await page.getByRole('button', { name: /^Filters/ }).click()
  await page.getByRole('button', { name: /^Province/ }).click()
  for (const name of ['Seoul', 'Jongno-gu', 'Cat', 'Notice ending soonest']) {
    await radio(page, name).or(checkbox(page, name)).click()
  }
  await page.getByRole('button', { name: /^Apply/ }).click()
  await page.getByRole('searchbox').fill('Siamese')
  await expect(cards(page)).toHaveText([/Siamese/, /Siamese/])
  await button(page, 'Save this search').click()
  await field(page, 'Name').fill('For Mum')
  await button(page, 'Save').click()
  await button(cards(page).first(), 'Add to wishlist').click()
  await cards(page).first().click()
  await button(page, 'Add a note').click()
  await field(page, 'Note').fill('Ask about the cough')
  await button(page, 'Save').click()
  await expect(button(page, 'Edit note')).toBeVisible()
  await page.waitForLoadState('networkidle')
  await button(page, 'Back').click()
}

/** Goes on from the guest's visit, and ends offline with two taps unsent. */
export async function visitAsMember(page, server, { email, closing }) {
  await signInThroughApp(page, server, email)
  await openTab(page, /Alerts/)
  await expect(page.getByTestId('notification').first()).toBeVisible()
  await openTab(page, 'Feed')
  await posts(page).getByText('집에 왔어요').click()
  await expect(comments(page)).toBeVisible()
  await button(page, 'Back').click()

  await openTab(page, 'Wishlist')
  await expect(page.getByText('4 animals')).toBeVisible()
  await page.route('**/wishlist/*', route => route.abort())
  await button(cards(page).first(), 'Remove from wishlist').click()
  await openTab(page, 'Animals')
  await expect(page.getByRole('searchbox')).toBeVisible()
  await button(cards(page).last(), 'Add to wishlist').click()

  // Not seen on the Wishlist tab, so that it stays marked as changed.
  server.standIn.setStatus(closing.displayNoticeNo, 'returned')
  await server.sync()
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"returned"'))
  await openTab(page, 'Profile')
  await radio(page, '한국어').click()
}
