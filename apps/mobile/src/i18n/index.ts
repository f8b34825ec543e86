import type { Language } from '@adoption/shared'
import { animalMessages, createI18n } from '@adoption/shared/i18n'
import { getLocales } from 'expo-localization'
import { create } from 'zustand'
import { failureCause } from '@/lib/network/api'
import { catalogue } from './catalogue'
import { markLanguage } from './mark-language'

const messages = (language: Language) => ({
  ...catalogue(language),
  animal: animalMessages[language],
})

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof messages> }
  }
}

const asLanguage = (code: string | null | undefined): Language => (code === 'ko' ? 'ko' : 'en')

export const deviceLanguage = () => asLanguage(getLocales()[0].languageCode)

export const i18n = createI18n(messages, deviceLanguage())
markLanguage(i18n.language)
i18n.on('languageChanged', markLanguage)

export const currentLanguage = () => asLanguage(i18n.language)

const translation = () => ({ language: currentLanguage(), t: i18n.getFixedT(currentLanguage()) })

/** One listener and one `t` serve every component. react-i18next makes them anew for each. */
export const useTranslation = create(translation)
i18n.on('languageChanged', () => useTranslation.setState(translation()))

/** Any failure, in words for the reader. */
export const describeFailure = (error: unknown) => i18n.t(`errors.${failureCause(error)}`)
