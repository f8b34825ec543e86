import type { Language } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deviceLanguage, i18n } from '@/i18n'

interface Preferences {
  /** Null follows the device. */
  language: Language | null
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
)

usePreferences.subscribe(({ language }) => void i18n.changeLanguage(language ?? deviceLanguage()))

export const chooseLanguage = (language: Language | null) => usePreferences.setState({ language })
