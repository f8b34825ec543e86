import { randomUUID } from 'node:crypto'
import type { RequestHandler } from 'express'
import helmet from 'helmet'
import type { Config } from '../lib/config'

export const requestId: RequestHandler = (_req, res, next) => {
  res.setHeader('X-Request-Id', randomUUID())
  next()
}

export function pageHeaders({ MAP_TILE_URL }: Config) {
  const own = ["'self'", 'data:', 'blob:']
  const tileOrigin = MAP_TILE_URL?.split('/', 3).join('/').replace('{s}', '*')
  const directives = {
    imgSrc: tileOrigin ? [...own, tileOrigin] : own,
    connectSrc: own,
    // It would break the web app on a local network, which has no https.
    upgradeInsecureRequests: null,
  }
  return helmet({ contentSecurityPolicy: { directives } })
}

/** Data may load and run nothing, which leaves no work for the headers that guard a page. */
export const dataHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
})
