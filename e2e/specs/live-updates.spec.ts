import { addAnimal, cards, expect, openTab, test } from '../support/fixtures'
import { button } from '../support/locators'
import { launchAsMember, signInThroughApp, signOutThroughApp } from '../support/sign-in'

test("a hearted animal's change shows on its open detail, and takes it off the list", async ({
  page,
  server,
}) => {
  const animal = await addAnimal(server)
  await launchAsMember(page, server, 'mina@example.com')
  await openTab(page, 'Animals')
  const saved = page.waitForResponse(response => response.request().method() === 'PUT')
  await cards(page).first().getByRole('button').last().click()
  await saved
  await cards(page).first().click()

  server.standIn.setStatus(animal.noticeNo, 'adopted')
  await server.sync()
  await expect(page.getByText('This animal is no longer listed for adoption.')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(cards(page).first(), 'Add to wishlist')).toBeVisible()
})

test.describe("a guest's screens agree about an animal", () => {
  const heartFirst = page => button(cards(page).first(), 'Add to wishlist').click()

  async function adopt(server, { noticeNo }) {
    server.standIn.setStatus(noticeNo, 'adopted')
    await server.sync()
  }

  test('when Detail is the first to learn of a change', async ({ page, server, context }) => {
    const animal = await addAnimal(server)
    await page.goto('/')
    await heartFirst(page)
    await adopt(server, animal)

    await cards(page).first().click()
    await expect(page.getByText('This animal is no longer listed for adoption.')).toBeVisible()
    await context.setOffline(true)
    await button(page, 'Back').click()
    await expect(button(cards(page).first(), 'Add to wishlist')).toBeVisible()
    await openTab(page, 'Wishlist')
    await expect(cards(page)).toHaveText([/Adopted/])
  })

  test('when the Wishlist is the first', async ({ page, server }) => {
    const animal = await addAnimal(server)
    await page.goto('/')
    await heartFirst(page)
    await adopt(server, animal)

    await openTab(page, 'Wishlist')
    await expect(cards(page)).toHaveText([/Adopted/])
    await openTab(page, 'Animals')
    await expect(page.getByRole('searchbox')).toBeVisible()
    await expect(button(cards(page).first(), 'Add to wishlist')).toBeVisible()
  })
})

test('a second window follows a sign-in, and a sign-out made offline', async ({
  page,
  server,
  context,
}) => {
  const other = await context.newPage()
  await other.goto('/app/profile')
  const { token, nickname } = await signInThroughApp(page, server, 'mina@example.com')
  await expect(other.getByText(nickname)).toBeVisible()

  await context.setOffline(true)
  await signOutThroughApp(page)
  await page.close()
  await expect(other.getByTestId('profile-sign-in')).toBeVisible()
  await context.setOffline(false)
  await expect.poll(async () => (await server.call('GET', '/me', { token })).status).toBe(401)
})
