import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Ports } from './engine/ports'

export const device: Omit<Ports, 'report'> = {
  storage: AsyncStorage,
  clock: {
    now: () => Date.now(),
    after(ms, callback) {
      const timer = setTimeout(callback, ms)
      return () => clearTimeout(timer)
    },
  },
}
