import { StackActions } from '@react-navigation/native'
import { markRead } from '@/hooks/api/use-inbox'
import type { PushTarget } from '@/lib/push/types'
import { restoreSession } from '@/store/session'
import { navigationRef } from './ref'

function openAnimal(noticeNo: string) {
  // iOS would present whatever opens above the viewer as a sheet.
  if (navigationRef.getCurrentRoute()?.name === 'PhotoViewer') navigationRef.goBack()
  const front = navigationRef.getCurrentRoute()
  const isInFront = front?.name === 'AnimalDetail' && front.params.noticeNo === noticeNo
  if (!isInFront) navigationRef.dispatch(StackActions.push('AnimalDetail', { noticeNo }))
}

export function openAlert(target: PushTarget) {
  if (!target) return navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true })
  openAnimal(target.noticeNo)
  // Offline it stays unread, which the inbox shows.
  restoreSession()
    .then(() => markRead(target.id))
    .catch(() => {})
}
