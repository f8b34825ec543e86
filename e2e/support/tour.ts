import { populate } from '@adoption/backend/__tests__/support/community'
import { catalogue } from '../../apps/mobile/src/i18n/catalogue'
import { addAnimal, cards, expect, openAnimal, openTab } from './fixtures'

function controls(page, { common, gallery }, stopAt) {
  const shown = locator => locator.filter({ visible: true }).first()
  const button = name => shown(page.getByRole('button', { name }))
  return {
    button,
    heading: name => shown(page.getByRole('heading', { name, exact: true })),
    text: words => shown(page.getByText(words)),
    photo: () => button(new RegExp(gallery.position.replace(/{{\w+}}/g, '\\d'))),
    press: name => button(name).click(),
    close: () => page.getByRole('dialog').getByRole('button', { name: common.close }).click(),
    async stop(name, sign) {
      await expect(sign).toBeVisible()
      await stopAt(name)
    },
  }
}

/** Walks through every screen, sheet and dialog, as a guest and then as a member, and stops at each. */
export async function tourScreens(page, server, language, stopAt) {
  const messages = catalogue(language)
  const { common, browse, notice, shelter, account, alerts, feed } = messages
  const { button, heading, photo, press, close, stop } = controls(page, messages, stopAt)
  const { reader } = await populate(server)
  await reader.post({ text: 'Home at last' })
  // The first member to have signed in is the one with a wishlist, alerts and a post.
  const email = server.standIn.mailbox.messages.at(-1).to

  await page.goto('/')
  await stop('list', cards(page).first())
  await press(browse.filters)
  await press(browse.more)
  await stop('filter', heading(browse.filters))
  await close()

  await cards(page).first().click()
  await stop('detail', button(shelter.call))
  await photo().click()
  await stop('viewer', button(common.close))
  await press(common.close)
  await press(notice.how.title)
  await stop('how-adoption-works', heading(notice.how.title))
  await close()
  await press(shelter.map.open)
  await stop('map', button(shelter.navigate))
  await press(common.back)
  await press(shelter.script.title)
  await stop('what-to-say', heading(shelter.script.title))
  await close()
  await press(shelter.openPage)
  await stop('shelter', button(shelter.copyAddress))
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
  await stop('push-banner', page.getByTestId('push-banner'))
  // It leaves by itself, perhaps during the stop.
  await expect(page.getByTestId('push-banner')).toBeHidden()
  await stop('profile', button(account.signOut))
  await press(account.deletion.action)
  await stop('confirmation', heading(account.deletion.title))
  await press(common.cancel)
  await press(account.nickname.edit)
  await stop('nickname', button(common.save))
  await press(common.back)

  await openTab(page, common.tabs.Wishlist)
  await stop('wishlist', cards(page).first())
  await openTab(page, common.tabs.Alerts)
  await stop('alerts', button(alerts.inbox.markAllRead))
  await page.getByRole('radio', { name: alerts.section.settings }).click()
  await stop('my-alerts', heading(alerts.searches.title))
  await press(alerts.searches.new)
  await stop('new-alert', heading(alerts.searches.new))
  await close()

  await openTab(page, common.tabs.Feed)
  const comments = button(feed.commentCount_other.replace('{{count}}', 0))
  await stop('feed', comments)
  await comments.click()
  await page.getByRole('textbox').fill('Welcome home!')
  await press(feed.comments.send)
  await stop('post', page.getByTestId('comment').first())
  await press(feed.report.post)
  await stop('report', heading(feed.report.post))
  await press(common.cancel)
  await press(common.back)
  await press(feed.newPost)
  await stop('compose', button(feed.compose.gallery))
  await press(feed.compose.chooseAnimal)
  await stop('choose-animal', heading(feed.compose.chooseAnimal))
}

/** Stops at what a guest sees in place of content: loading, empty, missing, failed and offline. */
export async function tourStates(page, server, language, stopAt) {
  const messages = catalogue(language)
  const { common, browse, detail, feed, gallery, list, shelter, wishlist } = messages
  const { button, heading, text, photo, press, stop } = controls(page, messages, stopAt)
  const fields = { careRegNo: '999999900000001', careTel: '', careAddr: '서울특별시 중구 없는로 1' }
  const unplaced = await addAnimal(server, { fields })

  await page.route('**/animals?*', () => {})
  await page.goto('/')
  await stop('list-loading', page.getByRole('progressbar'))
  await page.unrouteAll()

  await page.route(/\?w=/, route => route.abort())
  await openAnimal(page, unplaced)
  await stop('photo-failed', text(gallery.failed))
  await page.unrouteAll()
  await press(common.retry)
  await expect(photo()).toBeVisible()
  await press(shelter.map.open)
  await stop('no-map', button(shelter.copyAddress))

  await openAnimal(page, { noticeNo: 'unknown' })
  await stop('no-such-animal', heading(detail.notFound.title))
  await page.goto(`/app/posts/${crypto.randomUUID()}`)
  await stop('no-such-post', heading(feed.gone.title))
  await press(common.back)
  await openTab(page, common.tabs.Feed)
  await stop('feed-empty', heading(feed.empty.title))

  await openTab(page, common.tabs.Animals)
  await press(wishlist.add)
  await openTab(page, common.tabs.Wishlist)
  await press(wishlist.remove)
  await stop('undo', button(wishlist.undo))

  await openTab(page, common.tabs.Animals)
  await page.getByRole('searchbox').fill('zebra')
  await stop('no-results', button(browse.empty.reset))
  await press(browse.empty.reset)

  await expect(cards(page).first()).toBeVisible()
  await page.context().setOffline(true)
  await stop('offline', text(common.offline))
  await page.getByRole('searchbox').fill('giraffe')
  await stop('list-failed', heading(list.none.offline.title))
}
