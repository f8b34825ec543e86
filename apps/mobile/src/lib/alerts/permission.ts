import AsyncStorage from '@react-native-async-storage/async-storage'
import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications'

const ASKED_KEY = 'notification-permission-asked'

export type Permission = 'granted' | 'denied' | 'unasked'

export async function readPermission(): Promise<Permission> {
  const { status, canAskAgain } = await getPermissionsAsync()
  if (status === PermissionStatus.GRANTED) return 'granted'
  if (status === PermissionStatus.UNDETERMINED) return 'unasked'
  // Android 13 answers the same before the first question as after the first refusal.
  return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied'
}

export async function askForPermission() {
  await requestPermissionsAsync()
  await AsyncStorage.setItem(ASKED_KEY, 'yes')
}
