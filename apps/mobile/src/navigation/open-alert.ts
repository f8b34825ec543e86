import { markRead } from '@/hooks/api/use-inbox'
import type { PushTarget } from '@/lib/push/types'
import { restoreSession } from '@/store/session'
import { navigationRef } from './ref'

export function openAlert(target: PushTarget) {
  if (!target) return navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true })
  navigationRef.navigate('AnimalDetail', { noticeNo: target.noticeNo })
  // Offline it stays unread, which the inbox shows.
  restoreSession()
    .then(() => markRead(target.id))
    .catch(() => {})
}
