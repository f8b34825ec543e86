import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store'

// The background check for alerts needs the token while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const readSecret = (key: string) => getItemAsync(key, options)

export const writeSecret = (key: string, value: string) => setItemAsync(key, value, options)
