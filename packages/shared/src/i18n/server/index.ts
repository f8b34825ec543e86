import type { Language } from '../../api/common'
import { createI18n } from '../create'
import * as animal from '../messages/animal'
import * as account from './account'
import * as alerts from './alerts'
import * as sharing from './sharing'

/** What the server says. The app never imports this folder, so its bundle holds none of it. */
const catalogue = (language: Language) => ({
  account: account[language],
  alerts: alerts[language],
  animal: animal[language],
  sharing: sharing[language],
})

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof catalogue> }
  }
}

const i18n = createI18n(catalogue, 'ko')

export const translator = (language: Language) => i18n.getFixedT(language)
