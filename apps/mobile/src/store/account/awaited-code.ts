import { CODE_MINUTES } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

const NONE = { email: '', expiresAt: 0 }

/** Where the last sign-in code went. It is stored, since reading the mail may end the app. */
export const useAwaitedCode = create(
  persist(() => NONE, {
    name: 'awaited-code',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
)

export const awaitCode = (email: string) =>
  void useAwaitedCode.setState({ email, expiresAt: Date.now() + CODE_MINUTES * 60_000 })

export const forgetCode = () => void useAwaitedCode.setState(NONE)
