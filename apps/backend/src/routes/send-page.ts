import { hash } from 'node:crypto'
import type { Language } from '@adoption/shared'
import escapeHtml from 'escape-html'
import type { Response } from 'express'

const STYLE = `
  :root { color-scheme: light dark; font: 100%/1.6 system-ui, sans-serif;
    color: light-dark(#1F2933, #F0F6FC); background: light-dark(#FFF9F0, #0D1117) }
  body { max-width: 42rem; margin: auto; padding: 16px 20px 40px; word-break: keep-all; overflow-wrap: anywhere }
  h1 { margin: 16px 0; font-size: 1.875rem; line-height: 1.25 }
  h2 { margin: 32px 0 8px; font-size: 1.25rem; line-height: 1.4 }
  p, li { margin: 8px 0 }
  ul { margin: 0; padding-left: 20px }
  a { font-weight: 600; color: light-dark(#B93A26, #E89D5C) }
  nav { display: flex; flex-wrap: wrap; gap: 0 16px; font-size: 0.875rem }
  nav a { padding: 11px 0 }
  [aria-current] { color: inherit; text-decoration: none }
  button { width: 100%; padding: 12px; border: 0; border-radius: 12px; font: inherit; font-weight: 600;
    color: #1F2933; background: light-dark(#FF715B, #E89D5C) }`

const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ')

/** Sends a page that needs neither the app nor a script. `body` is HTML, and `title` plain text. */
export function sendPage(res: Response, language: Language, page: { title: string; body: string }) {
  res.set('Content-Security-Policy', POLICY).type('html').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(page.title)}</title>
<style>${STYLE}</style>
${page.body}`)
}
