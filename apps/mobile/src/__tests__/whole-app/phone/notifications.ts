import { PermissionStatus } from 'expo'
import { Platform } from 'react-native'

/** As each system's module answers. */
const PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  unasked: { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', canAskAgain: true },
  refused: { status: 'denied', canAskAgain: Platform.OS === 'android' },
}

export const notificationModules = (phone, listen) => ({
  'expo-notifications': {
    PermissionStatus,
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: async () => PERMISSIONS[phone.notificationPermission],
    async requestPermissionsAsync() {
      phone.prompts.push('notifications')
      phone.notificationPermission = phone.userAllows ? 'granted' : 'refused'
    },
    async getDevicePushTokenAsync() {
      if (!phone.deviceToken) throw new Error('No Firebase settings')
      return { type: Platform.OS, data: phone.deviceToken }
    },
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: async request => void phone.notifications.push(request),
    dismissAllNotificationsAsync: async () => void (phone.notifications = []),
    addNotificationResponseReceivedListener: listener => listen('tap', listener),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => void (phone.lastTap = null),
  },
  'expo-background-task': {
    BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
    registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
    unregisterTaskAsync: async name => void phone.tasks.delete(name),
  },
})
