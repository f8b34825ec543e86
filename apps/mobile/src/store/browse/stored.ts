import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** A store that is kept on the device. What `read` refuses gives way to the initial state. */
export const createStored = <State extends object>(
  name: string,
  initial: State,
  read: (stored: unknown) => State | undefined
) =>
  create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: stored => read(stored) ?? initial,
    })
  )
