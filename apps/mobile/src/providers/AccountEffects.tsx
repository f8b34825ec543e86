import { useEffect, useLayoutEffect } from 'react'
import { useOnline } from '@/hooks/use-online'
import { i18n, useLanguage } from '@/i18n'
import { claimMemberCache, refillMemberCache } from '@/lib/member-cache'
import { onForeground } from '@/lib/on-foreground'
import { keepSocketOpen } from '@/lib/socket'
import { navigationRef } from '@/navigation/ref'
import {
  onMemberChange,
  refreshProfile,
  refuseToken,
  restoreSession,
  sendSignOuts,
  updateProfile,
  useSession,
} from '@/store/session'
import { showToast } from '@/store/toast'

function useMemberDataKeptApart() {
  const memberId = useSession(session => session.member?.id)

  useLayoutEffect(() => {
    const claim = () => claimMemberCache(useSession.getState().member?.id ?? null)
    claim()
    return onMemberChange(claim)
  }, [])

  useEffect(() => void refillMemberCache(), [memberId])
}

// It follows the store and not a render, so that no event slips in after a sign-out.
function followSessionWithSocket() {
  let close: (() => void) | undefined
  function follow(token: string | null) {
    close?.()
    close = token ? keepSocketOpen(token, refuseToken) : undefined
  }
  follow(useSession.getState().token)
  const stop = useSession.subscribe(({ token }, before) => {
    if (token !== before.token) follow(token)
  })
  return () => {
    stop()
    follow(null)
  }
}

// What fails here is tried again on the next return to the app or to the network.
const catchUp = () =>
  void restoreSession().then(() => Promise.allSettled([sendSignOuts(), refreshProfile()]))

export function AccountEffects() {
  const { member, refused } = useSession()
  const online = useOnline()
  const language = useLanguage()

  useMemberDataKeptApart()
  useEffect(() => followSessionWithSocket(), [])
  useEffect(() => onForeground(catchUp), [])
  useEffect(() => {
    if (online) catchUp()
  }, [online])

  useEffect(() => {
    if (online && member && member.language !== language)
      updateProfile({ language }).catch(() => {})
  }, [online, member, language])

  useEffect(() => {
    if (!refused) return
    showToast(i18n.t('account.sessionEnded'))
    navigationRef.navigate('SignIn')
  }, [refused])

  return null
}
