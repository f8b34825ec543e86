import escapeHtml from 'escape-html'
import type { Message } from './mailbox'

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 32rem; margin: 0 auto; padding: 1rem; overflow-wrap: anywhere;
    background: light-dark(#fff9f0, #0d1117); color: light-dark(#1f2933, #f0f6fc) }
  article { margin: 1rem 0; padding: 1rem 1.25rem; border-radius: 1rem;
    background: light-dark(#fff, #161b22); border: 1px solid light-dark(#e5e5e5, #30363d) }
  h2 { margin: 0; font-size: 1rem }
  p { margin: 0.25rem 0; white-space: pre-line }
  a, .code { color: light-dark(#b93a26, #e89d5c) }
  a { display: inline-block; padding: 0.625rem 0 }
  .code { font: 700 2.25rem ui-monospace, monospace; letter-spacing: 0.15em; user-select: all }`

const card = ({ to, subject, text, code }: Message) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to)}</p>
    ${code ? `<p class="code">${code}</p>` : ''}
    <p>${escapeHtml(text.trim())}</p>
  </article>`

export const mailboxPage = (messages: Message[]) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sample mailbox</title>
  <style>${STYLE}</style>
  <main>
    <h1>Sample mailbox</h1>
    <p>The demo's mail arrives here, newest first, and goes nowhere else.</p>
    <a href="">Check for new mail</a>
    ${messages.map(card).join('') || '<p>No mail yet. Ask the app for a sign-in code.</p>'}
  </main>
</html>`
