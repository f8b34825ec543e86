import type { Language } from '@adoption/shared'
import { translator } from '@adoption/shared/i18n/server'

/** It holds our own words and nothing else: the form posts to the page's own address. */
export function unsubscribePage(state: 'asking' | 'stopped' | 'unknown', language: Language) {
  const t = translator(language)
  const title = t(`alerts.unsubscribe.${state}.title`)
  const action =
    state === 'asking'
      ? `<form method="post"><p><button>${t('alerts.unsubscribe.stop')}</button></p></form>`
      : `<nav><a href="/app/alerts">${t('alerts.unsubscribe.openApp')}</a></nav>`
  const body = `<main><h1>${title}</h1><p>${t(`alerts.unsubscribe.${state}.text`)}</p>${action}</main>`
  return { status: state === 'unknown' ? 404 : 200, language, title, body }
}
