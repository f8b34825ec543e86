import AsyncStorage from '@react-native-async-storage/async-storage'

// A browser has no keychain.
export const readSecret = (key: string) => AsyncStorage.getItem(key)

export const writeSecret = (key: string, value: string) => AsyncStorage.setItem(key, value)
