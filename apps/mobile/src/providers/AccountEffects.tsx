import { useEffect } from 'react'
import { useOnline } from '@/hooks/use-online'
import { i18n, useLanguage } from '@/i18n'
import { onForeground } from '@/lib/on-foreground'
import { queryClient } from '@/lib/query-client'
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

const memberQueries = { queryKey: ['member'] }

// `resetQueries` would refetch at once, before a screen has learnt that its reader is a guest.
function forgetMemberData() {
  for (const query of queryClient.getQueryCache().findAll(memberQueries)) query.reset()
}

function useMemberDataKeptApart() {
  const memberId = useSession(session => session.member?.id)

  useEffect(() => {
    // A token may have been refused before this was mounted.
    if (useSession.getState().refused) forgetMemberData()
    return onMemberChange(forgetMemberData)
  }, [])

  useEffect(() => {
    void queryClient.refetchQueries({ ...memberQueries, type: 'active' }, { cancelRefetch: false })
  }, [memberId])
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
