import type { Language } from '@adoption/shared'
import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next, useTranslation } from 'react-i18next'
import { failureCode } from '@/lib/network/api'
import { catalogue } from './catalogue'
import { markLanguage } from './mark-language'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof catalogue> }
  }
}

const asLanguage = (code: string | null | undefined): Language => (code === 'ko' ? 'ko' : 'en')

export const deviceLanguage = () => asLanguage(getLocales()[0].languageCode)

export const i18n = createInstance()
i18n.on('languageChanged', markLanguage)

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: { en: { translation: catalogue('en') }, ko: { translation: catalogue('ko') } },
  initAsync: false,
  // Messages become React text, which is never parsed as markup.
  interpolation: { escapeValue: false },
})

export const currentLanguage = () => asLanguage(i18n.language)

export function useLanguage() {
  return asLanguage(useTranslation().i18n.language)
}

/** Any failure, in words for the reader. */
export const describeFailure = (error: unknown) => i18n.t(`errors.${failureCode(error)}`)
