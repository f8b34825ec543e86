import { linkPaths } from '@adoption/shared'
import { Router } from 'express'
import type { Config } from '../../lib/config'

const forApple = (appId: string) => ({
  applinks: {
    details: [
      { appIDs: [appId], components: Object.values(linkPaths).map(path => ({ '/': `${path}*` })) },
    ],
  },
})

const forAndroid = (appId: string, fingerprints: string[]) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: fingerprints,
    },
  },
]

/** The files by which a phone learns that the operator's app may open this server's links. */
export function associationRouter({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config) {
  const router = Router()
  const serve = (name: string, file: object) =>
    router.get(`/.well-known/${name}`, (_req, res) => void res.json(file))

  if (!APP_ID) return router
  if (APPLE_TEAM_ID) serve('apple-app-site-association', forApple(`${APPLE_TEAM_ID}.${APP_ID}`))
  if (ANDROID_CERT_SHA256) serve('assetlinks.json', forAndroid(APP_ID, ANDROID_CERT_SHA256))
  return router
}
