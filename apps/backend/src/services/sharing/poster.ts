import escapeHtml from 'escape-html'
import type { Preview } from './preview'

/** Detail's own measures and colours. A browser test holds the two together. */
const STYLE = `
  #poster { position: fixed; inset: 0; z-index: 1; padding-top: 60px; overflow-wrap: anywhere;
    font: 0.875rem/1.25rem -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    color: light-dark(#1F2933, #F0F6FC); background: inherit }
  #poster article { display: grid; gap: 12px 16px; align-items: start; box-sizing: border-box }
  #poster figure { position: relative; margin: 0; aspect-ratio: 5 / 4; overflow: hidden;
    background: light-dark(#F3EEE6, #1F252D) }
  #poster img { position: absolute; width: 100%; height: 100%; object-fit: cover; object-position: 50% 28% }
  #poster header { padding: 0 16px }
  #poster h1 { margin: 0; font-size: 1.5rem; line-height: 2rem }
  #poster p { margin: 8px 0; color: light-dark(#626975, #8B949E) }
  @media (min-width: 720px) {
    #poster article { grid-template-columns: 1fr 1fr; max-width: 1200px; margin: auto; padding: 0 16px }
    #poster figure { border-radius: 16px }
    #poster header { padding: 0 }
  }`

/** The photo and the title where Detail will have them. It covers the app until Detail is drawn. */
export function posterOf({ title, text, detail }: Preview) {
  if (!detail) return ''
  const { photo } = detail
  const image = photo ? `<img src="${escapeHtml(photo)}" alt="" fetchpriority="high">` : ''
  return `<div id="poster"><style>${STYLE}</style><article>
  <figure>${image}</figure>
  <header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p></header>
</article></div>`
}
