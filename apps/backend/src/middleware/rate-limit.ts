import type { RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import { ApiError } from '../lib/api-error'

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

export function limitClients(perMinute: number): RequestHandler {
  const [calls, files] = [limiter(perMinute), limiter(FILES_PER_CALL * perMinute)]
  return (req, res, next) =>
    (req.method === 'GET' && FILES.test(req.url) ? files : calls)(req, res, next)
}
