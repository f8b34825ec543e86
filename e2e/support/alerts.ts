import { alertsOf, regionCode } from '@adoption/backend/__tests__/support/alerts'
import { openTab } from './fixtures'
import { radio } from './locators'
import { launchAsMember } from './sign-in'

export const banner = page => page.getByTestId('push-banner')
export const inbox = page => page.getByTestId('notification')
export const searches = page => page.getByRole('listitem').filter({ visible: true })
export const alertSwitch = (page, name) => page.getByRole('switch', { name })

export const signInForAlerts = async (page, server, options) =>
  alertsOf(server, await launchAsMember(page, server, 'mina@example.com', options))

export async function signInSubscribed(page, server) {
  const member = await signInForAlerts(page, server)
  await member.subscribe(await regionCode(server, '서울특별시'), 'all')
  return member
}

export async function openMyAlerts(page) {
  await openTab(page, 'Alerts')
  await radio(page, 'My alerts').click()
}
