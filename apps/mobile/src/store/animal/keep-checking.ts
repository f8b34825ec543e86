import { AppState } from 'react-native'
import { onOnlineChange } from '@/lib/network/connection'
import { onMemberEvent } from '@/lib/network/socket'
import { onForeground } from '@/lib/platform/on-foreground'
import { checkQuietly, useFreshness } from './freshness'

const EVERY_MS = 60_000
const DURING_FIRST_IMPORT_MS = 2000

function check() {
  if (AppState.currentState !== 'background') checkQuietly()
}

/** Checks once a minute while the app is in front, and whenever it may have missed something. */
export function keepChecking() {
  const timer = setInterval(check, EVERY_MS)
  let sooner: ReturnType<typeof setTimeout> | undefined
  const stops = [
    onForeground(check),
    onOnlineChange(online => online && check()),
    onMemberEvent('wishlistStatusChanged', check),
    useFreshness.subscribe(freshness => {
      clearTimeout(sooner)
      if (freshness?.firstImport === 'running') sooner = setTimeout(check, DURING_FIRST_IMPORT_MS)
    }),
  ]
  check()
  return () => {
    clearInterval(timer)
    clearTimeout(sooner)
    for (const stop of stops) stop()
  }
}
