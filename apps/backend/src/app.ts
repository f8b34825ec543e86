import { randomUUID } from 'node:crypto'
import compression from 'compression'
import express from 'express'
import { rateLimit } from 'express-rate-limit'
import helmet from 'helmet'
import { ApiError } from './api-error'
import { createAuthorizer } from './middleware/authorize'
import { answerErrors } from './middleware/errors'
import { allRoutes } from './routes'
import { authRouter } from './routes/auth'
import { createRouter } from './routes/route'
import { webAppRouter } from './routes/web-app'
import { secretOf } from './secrets'
import type { Services } from './services'

export function createApp(services: Services, webAppFolder: string) {
  const { config, log } = services.context
  const authorize = createAuthorizer(services.accounts, secretOf(config, 'OPERATOR_TOKEN'))
  const directives = {
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    upgradeInsecureRequests: null,
  }

  return express()
    .use((_req, res, next) => {
      res.setHeader('X-Request-Id', randomUUID())
      next()
    })
    .use(helmet({ contentSecurityPolicy: { directives } }))
    .use(
      rateLimit({
        limit: config.RATE_LIMIT_PER_MINUTE,
        handler: (_req, _res, next) => next(new ApiError('rate_limited', 'Too many requests')),
      })
    )
    .use(compression())
    .use(authRouter(services))
    .use(express.json({ limit: '1mb' }))
    .use(createRouter(allRoutes(services), authorize))
    .use(webAppRouter(webAppFolder))
    .use(() => {
      throw new ApiError('not_found', 'No such route')
    })
    .use(answerErrors(log))
}
