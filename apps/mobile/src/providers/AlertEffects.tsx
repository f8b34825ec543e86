import { api } from '@adoption/shared'
import { useEffect } from 'react'
import { PushBanner } from '@/components/alerts/PushBanner'
import { refreshInbox } from '@/hooks/alerts/use-inbox'
import { useOnline } from '@/hooks/network/use-online'
import { i18n } from '@/i18n'
import { request } from '@/lib/network/api'
import { onForeground } from '@/lib/platform/on-foreground'
import { pushChannel } from '@/lib/alerts/channel'
import { onMemberEvent, onSocketConnect } from '@/lib/network/socket'
import { openAlert } from '@/hooks/alerts/open-alert'
import { hideBanner, showBanner } from '@/store/alerts/banner'
import { announceNews, forgetAnnounced } from '@/store/alerts/news'
import { ensurePermission } from '@/store/alerts/permission'
import { onAccountDeleted, onMemberChange, useMember, useSession } from '@/store/account/session'
import { useHasHearts } from '@/store/wishlist'

/** A sync's events come in a burst, which deserves one look at the inbox. */
const BURST_MS = 50

function followInbox() {
  let timer: ReturnType<typeof setTimeout> | undefined
  // What fails here is tried again on the next connection or return to the app.
  function catchUp() {
    // Not after the timer, which Android holds while the app is in the background.
    announceNews().catch(() => {})
    clearTimeout(timer)
    timer = setTimeout(() => void refreshInbox(), BURST_MS)
  }
  const stops = [
    onMemberEvent('notification', catchUp),
    onSocketConnect(catchUp),
    onForeground(catchUp),
  ]
  return () => {
    clearTimeout(timer)
    for (const stop of stops) stop()
  }
}

async function registerDevice(token: string) {
  const body = await pushChannel.register(i18n.t('common.tabs.Alerts'))
  if (body && useSession.getState().token === token) await request(api.registerDevice, { body })
}

export function AlertEffects() {
  const memberId = useMember()?.id
  const token = useSession(session => session.token)
  const online = useOnline()
  const hasHearts = useHasHearts()

  useEffect(() => followInbox(), [])
  useEffect(() => pushChannel.onReceive(showBanner), [])
  useEffect(() => hideBanner, [memberId])
  useEffect(() => pushChannel.onOpen(openAlert), [])
  useEffect(() => onAccountDeleted(id => void forgetAnnounced(id)), [])
  useEffect(() => onMemberChange(member => void (member ?? pushChannel.unregister())), [])
  useEffect(() => {
    if (token && online) registerDevice(token).catch(() => {})
  }, [token, online])
  // Alerts of the wishlist are on from the start, so a member's first heart is the first need.
  useEffect(() => {
    if (memberId && hasHearts) void ensurePermission()
  }, [memberId, hasHearts])

  return memberId ? <PushBanner /> : null
}
