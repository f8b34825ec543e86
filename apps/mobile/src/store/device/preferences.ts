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

/** Also for a return to the app, since Android changes its language without restarting it. */
export function applyLanguage() {
  const wanted = usePreferences.getState().language ?? deviceLanguage()
  // i18next draws every text again, also for the language that it already has.
  if (wanted !== i18n.language) void i18n.changeLanguage(wanted)
}

usePreferences.subscribe(applyLanguage)

export const chooseLanguage = (language: Language | null) => usePreferences.setState({ language })
