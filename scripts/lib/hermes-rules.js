import globals from 'globals'

// What Hermes 260318099 lacks of ES2023, from its lib/VM/JSLib and doc/IntlAPIs.md. The types refuse
// anything newer than ES2023.
const message = 'Phones lack it: see docs/phone-builds.md.'

/** Arrays have the last two, and typed arrays do not. */
const METHODS = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
  'toSorted',
  'toReversed',
  'with',
]

const INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']

/** Of the globals of browsers and Node, those that Hermes, React Native or Expo defines. */
const PROVIDED = `AbortController AbortSignal Blob CustomEvent DOMException Event EventTarget File
  FileReader FormData Headers ReadableStream Request Response TextDecoder TextEncoder URL
  URLSearchParams WebSocket XMLHttpRequest atob btoa cancelAnimationFrame cancelIdleCallback
  clearInterval clearTimeout console fetch performance process queueMicrotask requestAnimationFrame
  requestIdleCallback setInterval setTimeout structuredClone`.split(/\s+/)

const missing = Object.keys({ ...globals.browser, ...globals.node })
  .filter(name => !PROVIDED.includes(name))
  .concat('Atomics', 'SharedArrayBuffer')

export const hermesRules = {
  'no-restricted-globals': ['error', ...missing.map(name => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...METHODS.map(property => ({ property, message })),
    { object: 'Intl', allowProperties: INTL, message },
    { object: 'process', allowProperties: ['env'], message },
    { object: 'Symbol', property: 'species', message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.flags=/v/], [callee.name=RegExp][arguments.1.value=/v/]',
      message: 'Hermes has no `v` flag.',
    },
  ],
}
