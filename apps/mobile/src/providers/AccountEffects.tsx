import { useEffect, useLayoutEffect } from 'react'
import { useOnline } from '@/hooks/network/use-online'
import { i18n, useTranslation } from '@/i18n'
import { claimMemberCache, refillMemberCache, refreshMemberCache } from '@/lib/cache/member-cache'
import { onForeground } from '@/lib/platform/on-foreground'
import { onForeignWrite } from '@/lib/platform/on-foreign-write'
import { keepSocketOpen, onMemberEvent, onSocketConnect } from '@/lib/network/socket'
import { wasEndedDuringVisit } from '@/lib/account/auth-browser'
import { SESSION_KEY } from '@/lib/account/stored-session'
import { navigationRef } from '@/lib/navigation/ref'
import { forgetDraftsOf } from '@/store/feed/kept-drafts'
import { sendWithdrawals } from '@/store/feed/withdrawals'
import { refreshProfile, updateProfile } from '@/store/account/profile'
import {
  followOtherWindow,
  onAccountDeleted,
  onMemberChange,
  refuseToken,
  restoreSession,
  sendSignOuts,
  useSession,
} from '@/store/account/session'
import { showToast } from '@/store/ui/toast'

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
  void restoreSession().then(() =>
    Promise.allSettled([sendSignOuts(), sendWithdrawals(), refreshProfile()])
  )

function useProfileOfOtherDevices() {
  useEffect(() => onMemberEvent('profileChanged', catchUp), [])
  useEffect(() => onSocketConnect(catchUp), [])
  useEffect(
    () =>
      useSession.subscribe(({ member }, { member: before }) => {
        // Posts and comments already on screen carry the old nickname.
        const renamed =
          before?.nickname && member?.id === before.id && member.nickname !== before.nickname
        if (renamed) void refreshMemberCache()
      }),
    []
  )
}

function tidyAfterDeletion(memberId: string) {
  showToast(i18n.t('account.deletion.done'))
  void forgetDraftsOf(memberId)
}

export function AccountEffects() {
  const { member, refused } = useSession()
  const online = useOnline()
  const { language } = useTranslation()

  useMemberDataKeptApart()
  useProfileOfOtherDevices()
  useEffect(() => followSessionWithSocket(), [])
  useEffect(() => onForeground(catchUp), [])
  useEffect(() => onAccountDeleted(tidyAfterDeletion), [])
  useEffect(() => onForeignWrite(SESSION_KEY, () => void followOtherWindow()), [])
  useEffect(() => {
    if (online) catchUp()
  }, [online])

  // Not whenever the member's language differs: two windows in two languages would never agree.
  const memberId = member?.id
  useEffect(() => {
    const saved = useSession.getState().member?.language
    if (online && saved && saved !== language) updateProfile({ language }).catch(() => {})
  }, [online, memberId, language])

  useEffect(() => {
    if (!refused) return
    showToast(i18n.t('account.sessionEnded'))
    navigationRef.navigate('SignIn')
  }, [refused])

  useEffect(() => {
    void wasEndedDuringVisit().then(ended => ended && navigationRef.navigate('SignIn'))
  }, [])

  return null
}
