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

export function webAppRouter() {
  const files = serveCompressed(webAppFolder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders },
  })
  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app', files)
    .get('/app/*screen', (req, res, next) => {
      // A missing script must fail as such, not arrive as a page.
      if (HASHED_NAME.test(req.path)) return next()
      setHeaders(res, 'index.html')
      res.sendFile('index.html', { root: webAppFolder })
    })
}
