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

usePreferences.subscribe(({ language }) => {
  const wanted = language ?? deviceLanguage()
  // i18next draws every text again, also for the language that it already has.
  if (wanted !== i18n.language) void i18n.changeLanguage(wanted)
})

export const chooseLanguage = (language: Language | null) => usePreferences.setState({ language })
