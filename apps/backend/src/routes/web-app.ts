import { readFile } from 'node:fs/promises'
import type { ServerResponse } from 'node:http'
import { join } from 'node:path'
import { isCutShort } from '@adoption/shared'
import { Router, type Request } from 'express'
import serveCompressed from 'express-static-gzip'
import { webAppFolder } from '../lib/paths'
import type { Services } from '../services'
import { withPreview } from '../services/sharing/page'
import { previewOf } from '../services/sharing/preview'

const HASHED_NAME = /[.-][0-9a-f]{32}\b/

function setHeaders(res: ServerResponse, file: string) {
  res.setHeader(
    'Cache-Control',
    HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
  )
}

/** As the app will choose it. A messenger's robot that names no language gets Korean. */
function languageOf(req: Request) {
  const [first = '*'] = req.acceptsLanguages()
  return /^(ko\b|\*)/i.test(first) ? 'ko' : 'en'
}

export function webAppRouter(services: Services) {
  const files = serveCompressed(webAppFolder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders },
  })
  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app', (req, res, next) => (isCutShort(req.path) ? next() : files(req, res, next)))
    .get(/^\/(app|a)(\/|$)/, async (req, res, next) => {
      // A missing script must fail as such, not arrive as a page.
      if (HASHED_NAME.test(req.path)) return next()
      // While the database is away, the app still opens with what the device has.
      const preview = await previewOf(services, req, languageOf(req)).catch((err: unknown) =>
        services.context.log.warn({ err }, 'A link went without its preview')
      )
      setHeaders(res, 'index.html')
      if (!preview) return res.sendFile('index.html', { root: webAppFolder })
      const page = await readFile(join(webAppFolder, 'index.html'), 'utf8')
      res.vary('Accept-Language').send(withPreview(page, preview, services.context.publicUrl))
    })
}
