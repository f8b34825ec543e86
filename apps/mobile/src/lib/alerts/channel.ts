import * as Notifications from 'expo-notifications'
import { AppState } from 'react-native'
import { startBackgroundCheck, stopBackgroundCheck } from './background-check'
import { localChannel } from './local-channel'
import type { PushChannel } from './types'

const ANDROID_CHANNEL = 'alerts'

function targetOf({ notification }: Notifications.NotificationResponse) {
  const { id, noticeNo } = notification.request.content.data ?? {}
  return typeof id === 'string' && typeof noticeNo === 'string' ? { id, noticeNo } : null
}

/** The local channel, with the system's notifications for when the app is not in front. */
export const pushChannel: PushChannel = {
  async register(name) {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    })
    await startBackgroundCheck()
    // There is none in Expo Go on Android, nor in a build without the platform's push settings.
    const device = await Notifications.getDevicePushTokenAsync().catch(() => null)
    if (device?.type !== 'ios' && device?.type !== 'android') return null
    return { platform: device.type, token: String(device.data) }
  },

  async unregister() {
    await Promise.all([stopBackgroundCheck(), Notifications.dismissAllNotificationsAsync()])
  },

  async emit(push) {
    if (AppState.currentState === 'active') return localChannel.emit(push)
    const { title, body, target } = push
    await Notifications.scheduleNotificationAsync({
      // Raised again under the same name, a notification replaces itself.
      identifier: target?.id,
      content: { title, body, data: { ...target }, sound: true },
      trigger: { channelId: ANDROID_CHANNEL },
    })
  },

  onReceive: localChannel.onReceive,

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse()
      handler(targetOf(response))
    }
    const taps = Notifications.addNotificationResponseReceivedListener(open)
    const stopLocal = localChannel.onOpen(handler)
    // The tap that launched the app came before any listener.
    const launch = Notifications.getLastNotificationResponse()
    if (launch) open(launch)
    return () => {
      taps.remove()
      stopLocal()
    }
  },
}
