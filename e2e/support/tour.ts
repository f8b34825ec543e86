import { populate } from '@adoption/backend/__tests__/support/community'
import { catalogue } from '../../apps/mobile/src/i18n/catalogue'
import { cards, expect, openTab } from './fixtures'

/** Walks through every screen and sheet, as a guest and then as a member, and stops at each. */
export async function tour(page, server, language, stopAt) {
  const { common, browse, detail, notice, account, alerts, feed, gallery } = catalogue(language)
  await populate(server)
  // The first member to have signed in is the one with a wishlist, alerts and a post.
  const email = server.standIn.mailbox.messages.at(-1).to
  const button = name => page.getByRole('button', { name }).filter({ visible: true }).first()
  const press = name => button(name).click()
  const close = () => page.getByRole('dialog').getByRole('button', { name: common.close }).click()
  async function stop(name, sign) {
    await expect(sign).toBeVisible()
    await stopAt(name)
  }
  const heading = name =>
    page.getByRole('heading', { name, exact: true }).filter({ visible: true }).first()

  await page.goto('/')
  await stop('list', cards(page).first())
  await press(browse.filters)
  await press(browse.more)
  await stop('filter', heading(browse.filters))
  await close()

  await cards(page).first().click()
  await stop('detail', button(detail.call))
  await page
    .getByRole('button', { name: new RegExp(gallery.position.replace(/{{\w+}}/g, '\\d')) })
    .first()
    .click()
  await stop('viewer', button(common.close))
  await press(common.close)
  await press(notice.how.title)
  await stop('how-adoption-works', heading(notice.how.title))
  await close()
  await press(detail.map)
  await stop('map', button(detail.navigate))
  await press(common.back)
  await press(common.back)

  await openTab(page, common.tabs.Wishlist)
  await stop('wishlist-empty', heading(common.tabs.Wishlist))
  await openTab(page, common.tabs.Alerts)
  await stop('alerts-guest', heading(alerts.guest.title))
  await openTab(page, common.tabs.Profile)
  await stop('profile-guest', heading(account.profile))

  await press(common.signIn)
  await stop('sign-in', button(account.social.kakao))
  await page.getByRole('textbox').fill(email)
  await press(account.email.submit)
  await stop('code', button(account.code.resend))
  await page.getByRole('textbox').fill(await server.standIn.mailbox.codeFor(email))
  await page.keyboard.press('Enter')
  await stop('profile', button(account.signOut))

  await openTab(page, common.tabs.Wishlist)
  await stop('wishlist', cards(page).first())
  await openTab(page, common.tabs.Alerts)
  await stop('alerts', button(alerts.inbox.markAllRead))
  await press(alerts.regions.add)
  await stop('new-alert', heading(alerts.regions.new))
  await close()

  await openTab(page, common.tabs.Feed)
  const comments = button(feed.commentCount_one.replace('{{count}}', 1))
  await stop('feed', comments)
  await comments.click()
  await stop('post', page.getByTestId('comment').first())
  await press(common.back)
  await press(feed.newPost)
  await stop('compose', button(feed.compose.gallery))
}
