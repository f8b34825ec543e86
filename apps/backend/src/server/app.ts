import compression from 'compression'
import express, { type Express } from 'express'
import { ApiError } from '../lib/api-error'
import { createAuthorizer, recogniseOperator } from '../middleware/authorize'
import { answerErrors } from '../middleware/errors'
import { dataHeaders, pageHeaders, requestId } from '../middleware/headers'
import { limitClients } from '../middleware/rate-limit'
import { allRoutes } from '../routes'
import { sendReadyPages } from '../routes/animals'
import { createRouter } from '../routes/route'
import { associationRouter } from '../routes/sharing/association'
import { webAppRouter } from '../routes/web-app'
import { secretOf } from '../lib/secrets'
import type { Services } from '../services'

export function mountApp(app: Express, services: Services) {
  const { config, log } = services.context
  const isOperator = recogniseOperator(secretOf(config, 'OPERATOR_TOKEN'))
  const authorize = createAuthorizer(services.accounts, isOperator)

  app
    .disable('x-powered-by')
    .set('trust proxy', config.TRUSTED_PROXIES)
    .use(requestId)
    .use(dataHeaders)
    .use(limitClients(config.RATE_LIMIT_PER_MINUTE, isOperator))
    .use(sendReadyPages(services))
    .use(compression())
    .use(express.json({ limit: '1mb' }))
    .use(createRouter(allRoutes(services), authorize))
    .use(associationRouter(config))
    .use(['/app', '/a'], pageHeaders(config))
    .use(webAppRouter(services))
    .use(() => {
      throw new ApiError('not_found', 'No such route')
    })
    .use(answerErrors(log))
}
