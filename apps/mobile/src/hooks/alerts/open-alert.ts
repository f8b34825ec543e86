import { StackActions } from '@react-navigation/native'
import { markRead } from './use-inbox'
import type { PushTarget } from '@/lib/alerts/types'
import { restoreSession } from '@/store/account/session'
import { showSection } from '@/store/alerts/section'
import { navigationRef } from '@/lib/navigation/ref'

function openAnimal(noticeNo: string) {
  // iOS would present whatever opens above the viewer as a sheet.
  if (navigationRef.getCurrentRoute()?.name === 'PhotoViewer') navigationRef.goBack()
  const front = navigationRef.getCurrentRoute()
  const isInFront = front?.name === 'AnimalDetail' && front.params.noticeNo === noticeNo
  if (!isInFront) navigationRef.dispatch(StackActions.push('AnimalDetail', { noticeNo }))
}

export function openAlert(target: PushTarget) {
  if (!target) {
    showSection('inbox')
    return navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true })
  }
  openAnimal(target.noticeNo)
  // Offline it stays unread, which the inbox shows.
  restoreSession()
    .then(() => markRead(target.id))
    .catch(() => {})
}
