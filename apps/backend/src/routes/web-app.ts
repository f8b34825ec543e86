import type { ServerResponse } from 'node:http'
import { Router } from 'express'
import serveCompressed from 'express-static-gzip'
import { webAppFolder } from '../lib/paths'

const HASHED_NAME = /[.-][0-9a-f]{32}\b/

function setHeaders(res: ServerResponse, file: string) {
  res.setHeader(
    'Cache-Control',
    HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
  )
}

/** A messenger may cut a link in the middle of an escape. It names no file, and the app says so. */
function isCutShort(path: string) {
  try {
    decodeURIComponent(path)
    return false
  } catch {
    return true
  }
}

export function webAppRouter() {
  const files = serveCompressed(webAppFolder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders },
  })
  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app', (req, res, next) => (isCutShort(req.path) ? next() : files(req, res, next)))
    .get(/^\/app\//, (req, res, next) => {
      // A missing script must fail as such, not arrive as a page.
      if (HASHED_NAME.test(req.path)) return next()
      setHeaders(res, 'index.html')
      res.sendFile('index.html', { root: webAppFolder })
    })
}
