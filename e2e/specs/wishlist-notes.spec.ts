import { signIn } from '@adoption/backend/__tests__/support/members'
import { wishlistOf } from '@adoption/backend/__tests__/support/wishlist'
import {
  blockApi,
  cards,
  expect,
  expectAccessible,
  openAnimal,
  openTab,
  test,
} from '../support/fixtures'
import { button, field, radio, shown } from '../support/locators'
import { signInThroughApp } from '../support/sign-in'
import { ADD, EMAIL, listed, openWishlistOf, REMOVE } from '../support/wishlist'

test("a guest's note is written offline, outlives the heart, and joins the account", async ({
  page,
  server,
}) => {
  const [animal] = await listed(server, 1)
  await openAnimal(page, animal)
  await button(page, ADD).click()
  await blockApi(page)
  await button(page, 'Add a note').click()
  await radio(page, 'Called').click()
  await field(page, 'Note').fill('<b>Ask</b> about the cough')
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(button(page, 'Edit note')).toBeVisible()

  await page.goto('/app/wishlist')
  await expect(cards(page)).toContainText('Called<b>Ask</b> about the cough')
  await button(page, REMOVE).click()
  await button(page, '1 note on an animal not in this list').click()
  await expect(page.getByRole('dialog')).toContainText('about the cough')
  await button(page, 'Close').click()

  await page.unrouteAll()
  const account = wishlistOf(server, await signIn(server, EMAIL))
  await account.note(animal, { texts: ['From the tablet'] })
  await signInThroughApp(page, server, EMAIL)
  await expect
    .poll(account.notes)
    .toMatchObject([{ texts: ['From the tablet', '<b>Ask</b> about the cough'], step: 'called' }])

  await button(page, 'Delete account').click()
  await button(page.getByRole('dialog'), 'Delete account').click()
  await page.waitForFunction(() => !Object.values(localStorage).join().includes('cough'))
  await openTab(page, 'Wishlist')
  await expect(page.getByText('not in this list')).toBeHidden()
})

test('a note that another device changes while it is typed keeps both texts', async ({
  page,
  server,
}) => {
  const [animal] = await listed(server, 1)
  const [here, there] = ['가', '나'].map(letter => letter.repeat(300))
  const account = await openWishlistOf(page, server, [animal])
  await button(page, 'Add a note').click()
  await account.note(animal, { texts: ['First'] })
  await expect(field(page, 'Note')).toHaveValue('First')
  await field(page, 'Note').fill(here)
  await account.note(animal, { texts: [there], replaces: ['First'], step: 'visitPlanned' })
  await expect(radio(page, 'Visit planned')).toBeChecked()
  await button(page, 'Save').click()
  await expect(page.getByText('Both texts are kept')).toBeVisible()
  await expect.poll(account.notes).toMatchObject([{ texts: [there, here], step: 'visitPlanned' }])

  await page.getByRole('button', { name: /^Edit note/ }).click()
  await expect(field(page, 'Note')).toHaveValue(`${there}\n\n${here}`)
  await field(page, 'Note').fill(there + here)
  await expect(page.getByText('up to 500 characters')).toBeVisible()
  await expect(button(page, 'Save')).toBeDisabled()
  await button(page, 'Back').click()
  await button(page, 'Cancel').click()
  await expect(field(page, 'Note')).toHaveValue(there + here)
  await field(page, 'Note').fill('Both in short')
  await button(page, 'Save').click()
  await expect.poll(account.notes).toMatchObject([{ texts: ['Both in short'] }])
})

test('at the limit of notes, what was typed waits while another is deleted', async ({
  page,
  server,
}) => {
  const [animal, other] = await listed(server, 2)
  const guest = Array.from({ length: 1000 }, (_, sequence) => ({
    noticeNo: sequence ? `gone-${sequence}` : other.noticeNo,
    texts: [`Old note ${sequence}.`],
    replaces: [],
    sequence,
    tappedAt: 0,
  }))
  const value = { device: 'phone', sequence: 1000, guest, queues: {} }
  await page.addInitScript(
    text => (localStorage['notes.local'] = text),
    JSON.stringify({ version: 1, value })
  )
  await openAnimal(page, animal)
  await button(page, 'Add a note').click()
  await field(page, 'Note').fill('One more')
  await expect(page.getByText('notes on 1,000 animals')).toBeVisible()
  await expect(button(page, 'Save')).toBeDisabled()

  await button(page, 'Choose a note to delete').click()
  await page.getByText('Old note 0.').click()
  await button(page, 'Delete note').click()
  await button(page, 'Delete').click()
  await expect(field(page, 'Note')).toHaveValue('One more')
  await button(page, 'Save').click()
  await expect(button(page, 'Edit note')).toBeVisible()
  await expect(shown(page, 'One more')).toBeVisible()
})
