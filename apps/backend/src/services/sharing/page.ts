import { coverSize } from '@adoption/shared'
import escapeHtml from 'escape-html'
import { posterOf } from './poster'
import type { Preview } from './preview'

const LOCALES = { en: 'en_GB', ko: 'ko_KR' }

function headOf({ language, url, title, text, cover }: Preview, publicUrl: string) {
  const graph = {
    type: 'website',
    locale: LOCALES[language],
    url: publicUrl + url,
    title,
    description: text,
    ...(cover && {
      image: publicUrl + cover,
      'image:type': 'image/jpeg',
      'image:width': coverSize.width,
      'image:height': coverSize.height,
      'image:alt': title,
    }),
  }
  return [
    `<title>${escapeHtml(title)}</title>`,
    ...Object.entries(graph).map(
      ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(String(value))}">`
    ),
    `<meta name="twitter:card" content="${cover ? 'summary_large_image' : 'summary'}">`,
  ].join('\n')
}

/** The web app's page, with a link's preview written into it. */
export const withPreview = (page: string, preview: Preview, publicUrl: string) =>
  page
    .replace(/<html lang="\w+"/, `<html lang="${preview.language}"`)
    // Functions, since a `$` in a shelter's text would else be read as a pattern.
    .replace(/<title>.*?<\/title>/, () => headOf(preview, publicUrl))
    .replace('<body>', start => start + posterOf(preview))
