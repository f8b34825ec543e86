import type { Animal, Language, Notification } from '@adoption/shared'
import { translator } from '@adoption/shared/i18n/server'

const LISTED = 20

interface Contents {
  language: Language
  /** As `highlights` gives them. */
  listed: (Notification & { animal: Animal })[]
  total: number
  publicUrl: string
  unsubscribeUrl: string
}

const isArrival = ({ reason }: Notification) => Number(reason === 'arrived')

/** What a letter has room for: news of the wishlist, then the latest arrivals. */
export const highlights = (oldestFirst: Notification[]) =>
  oldestFirst
    .toReversed()
    .sort((a, b) => isArrival(a) - isArrival(b))
    .slice(0, LISTED)

/** In plain text, so that a shelter's words are never markup. */
export function letterOf({ language, listed, total, publicUrl, unsubscribeUrl }: Contents) {
  const t = translator(language)
  const title = listed[0]?.title
  const paragraphs = listed.map(({ title, body, animal }) =>
    [title, body, animal.displayNoticeNo, publicUrl + animal.sharePath].join('\n')
  )
  if (total > listed.length) {
    const url = `${publicUrl}/app/alerts`
    paragraphs.push(t('alerts.mail.more', { others: total - listed.length, url }))
  }
  return {
    subject:
      total > 1 ? t('alerts.mail.several', { total, title }) : t('alerts.mail.one', { title }),
    text: [
      ...paragraphs,
      t('alerts.mail.credit'),
      t('alerts.mail.footer', { url: unsubscribeUrl }),
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  }
}
