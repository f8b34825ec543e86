import { api } from '@adoption/shared'
import type { RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import { ApiError } from '../lib/api-error'
import type { IsOperator } from './authorize'

const HEALTH_CHECKS = [api.checkAlive.path, api.checkReady.path]
/** Scrolling asks for many more pictures than pages, so files have a larger allowance of their own. */
const FILES = /^\/(app|photos|media)\//
const FILES_PER_CALL = 10

const limiter = (limit: number) =>
  rateLimit({
    limit,
    legacyHeaders: false,
    // Without TRUSTED_PROXIES a forwarding header is the client's own word, and is ignored.
    validate: false,
    handler(_req, res, next) {
      res.setHeader('Retry-After', 60)
      next(new ApiError('rate_limited', `Over the limit of ${limit} requests a minute`))
    },
  })

/** The operator and the health checks may share an address with the public, as behind a proxy. */
export function limitClients(perMinute: number, isOperator: IsOperator): RequestHandler {
  const [calls, files] = [limiter(perMinute), limiter(FILES_PER_CALL * perMinute)]
  return (req, res, next) => {
    const reads = req.method === 'GET' || req.method === 'HEAD'
    if ((reads && HEALTH_CHECKS.includes(req.url)) || isOperator(req)) return next()
    return (reads && FILES.test(req.url) ? files : calls)(req, res, next)
  }
}
