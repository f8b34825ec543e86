import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { splitStorage } from '@/lib/platform/split-storage'
import type { Ports } from './engine/ports'

export const device: Omit<Ports, 'report'> = {
  storage: Platform.OS === 'android' ? splitStorage : AsyncStorage,
  clock: {
    now: () => Date.now(),
    after(ms, callback) {
      const timer = setTimeout(callback, ms)
      return () => clearTimeout(timer)
    },
  },
}
