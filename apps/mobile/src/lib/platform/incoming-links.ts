import { APP_RETURN_URL } from '@adoption/shared'
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'

/** The link outlives the screens, and would open again with the next ones. Sign-in takes its own. */
function take(link: string | null) {
  if (!link?.startsWith(APP_RETURN_URL)) clearInitialURL()
  return link
}

/**
 * How a phone's navigator gets links. React Native's `getInitialURL` has none after iOS has started
 * the app in the background, or when Android restores an activity that it had ended.
 */
export const incomingLinks = {
  getInitialURL: () => take(getLinkingURL()),
  subscribe(open: (link: string) => void) {
    const links = addEventListener('url', ({ url }) => {
      take(url)
      open(url)
    })
    return () => links.remove()
  },
}
