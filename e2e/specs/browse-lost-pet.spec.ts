import { openMyAlerts, searches } from '../support/alerts'
import { addLocal, checkbox, inOrder, pickDistrict, unfold } from '../support/filters'
import { cards, expect, test } from '../support/fixtures'
import { button, field, heading, radio, shown } from '../support/locators'
import { launchAsMember } from '../support/sign-in'

const [JONGNO, NEXT_DOOR] = ['서울특별시 종로구', '서울특별시 중구']

test.use({ serverOptions: { standIn: { animals: 0 } }, reducedMotion: 'reduce' })

const day = ago =>
  new Date(Date.now() - ago * 86_400_000).toLocaleDateString('sv', { timeZone: 'Asia/Seoul' })
const found = ago => ({ foundDate: day(ago), noticeStart: day(ago), noticeEnd: day(ago - 10) })

async function describeDog(page) {
  await button(page, 'Lost a pet?').click()
  await button(page, 'Search shelters').click()
  await expect(shown(page, 'Choose the type of animal.')).toBeVisible()
  await radio(page, 'Dog').click()
  await button(page, 'Choose a district').click()
  await pickDistrict(page, 'Jongno-gu, Seoul')
  await radio(page, 'Yesterday').click()
  await unfold(page, 'Its looks')
  await checkbox(page, 'White').click()
  await unfold(page, 'Breed')
  await field(page, 'Search breeds').fill('malt')
  await checkbox(page, 'Maltese').click()
  await button(page, 'Done').click()
  await button(page, 'Search shelters').click()
}

test('an owner sees every dog found nearby since then, likeliest first', async ({
  page,
  server,
}) => {
  const marks = { colorCd: '흰색', specialMark: '빨간 목줄 착용', rfidCd: '410000000000001' }
  addLocal(server, {
    region: NEXT_DOOR,
    ...found(3),
    fields: { ...marks, happenPlace: '시청역 앞' },
  })
  addLocal(server, { region: JONGNO, ...found(0), breed: '비글' })
  addLocal(server, { region: NEXT_DOOR, ...found(1), status: 'returned' })
  addLocal(server, { region: JONGNO, ...found(4), breed: '말티즈' })
  addLocal(server, { region: '서울특별시 강남구', ...found(0), breed: '말티즈' })
  addLocal(server, { region: JONGNO, ...found(0), kind: 'cat', breed: '샴' })
  await server.sync()
  await page.goto('/')
  await button(page, 'Cats').click()
  await describeDog(page)

  const likeliestFirst = [
    /7 days to claim.*Collar · Microchip.*시청역 앞/,
    /10 days to claim.*Beagle.*No collar or chip noted/,
    /Returned to owner/,
  ].map(it => expect.stringMatching(it))
  await expect.poll(() => inOrder(cards(page))).toEqual(likeliestFirst)
  await page.reload()
  await expect.poll(() => inOrder(cards(page))).toEqual(likeliestFirst)

  await button(page, 'Back').click()
  await expect(cards(page)).toHaveText([/Siamese/])
})

test('one tap keeps watching, whatever the shelter guesses, until the search ends', async ({
  page,
  server,
}) => {
  addLocal(server, { region: '부산광역시 중구' })
  await server.sync()
  const { token } = await launchAsMember(page, server, 'mina@example.com', { path: '' })
  const subscriptions = async () =>
    (await server.call('GET', '/subscriptions', { token })).body.items
  await describeDog(page)
  await expect(heading(page, 'None found here yet')).toBeVisible()
  await button(page, 'Keep watching').dblclick()
  await expect(shown(page, 'Alert is on')).toBeVisible()
  expect(await subscriptions()).toHaveLength(1)

  addLocal(server, { region: NEXT_DOOR, ...found(0), breed: '푸들' })
  await server.sync()
  await expect(page.getByTestId('push-banner')).toContainText('Poodle')

  await button(page, 'End search').click()
  await button(page.getByRole('dialog'), 'End search').click()
  await expect(button(page, 'Describe your pet')).toBeVisible()
  await expect.poll(subscriptions).toEqual([])
})

async function watchForDog(page, server) {
  addLocal(server, { region: '부산광역시 중구' })
  await server.sync()
  await launchAsMember(page, server, 'mina@example.com', { path: '' })
  await describeDog(page)
  await button(page, 'Keep watching').click()
  await expect(shown(page, 'Alert is on')).toBeVisible()
}

test('the alert follows an edited search', async ({ page, server }) => {
  await watchForDog(page, server)
  await button(page, 'Edit').click()
  await radio(page, 'Cat').click()
  await button(page, 'Search shelters').click()
  await expect(heading(page, /^Cat lost/)).toBeVisible()
  await expect(shown(page, 'Alert is on')).toBeVisible()
  await button(page, 'Back').click()
  await openMyAlerts(page)
  await expect(searches(page)).toHaveText([/^Jongno-gu.*Cat/])
})

test('a search does not end while its alert cannot be removed', async ({ page, server }) => {
  await watchForDog(page, server)
  await page.route('**/subscriptions/*', route => route.abort())
  const failed = page.waitForEvent('requestfailed', request => request.method() === 'DELETE')
  await button(page, 'End search').click()
  await button(page.getByRole('dialog'), 'End search').click()
  await failed
  await expect(shown(page, 'Alert is on')).toBeVisible()
})

test('its alert names no looks, since it tells of every dog', async ({ page, server }) => {
  await watchForDog(page, server)
  await button(page, 'Back').click()
  await openMyAlerts(page)
  await expect(searches(page)).toHaveText(/^Jongno-gu, Seoul and 6 more regions · Dog/)
  await expect(searches(page)).not.toHaveText(/White|Maltese/)
})
