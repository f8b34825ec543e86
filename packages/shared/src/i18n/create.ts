import { createInstance, type ResourceKey } from 'i18next'
import { languages, type Language } from '../api/common'

/** An i18next that is ready at once. The app and the server each bring the messages they need. */
export function createI18n(catalogue: (language: Language) => ResourceKey, language: Language) {
  const i18n = createInstance()
  void i18n.init({
    lng: language,
    resources: Object.fromEntries(languages.map(each => [each, { translation: catalogue(each) }])),
    initAsync: false,
    // A message is plain text. Whoever puts one in markup escapes all of it.
    interpolation: { escapeValue: false },
  })
  return i18n
}
