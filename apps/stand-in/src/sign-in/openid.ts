import { Router } from 'express'
import { KAKAO_ADMIN_KEY, startIssuer, type Identity, type Links } from './issuer'

const DEMO_IDENTITIES: Record<string, Identity> = {
  kakao: { subject: 'kakao-demo' },
  google: { subject: 'google-demo', email: 'google-demo@example.com' },
  apple: { subject: 'apple-demo', email: 'apple-demo@example.com' },
}

/** One issuer each for Kakao, Google and Apple under `baseUrl`, started on its first request. */
export function createOpenId(baseUrl: string) {
  const routes = Router()
  const settings: Record<string, string> = { KAKAO_ADMIN_KEY }
  const links: Record<string, Links> = {}
  let next: Identity | undefined
  let down = false

  for (const [name, demoIdentity] of Object.entries(DEMO_IDENTITIES)) {
    const url = `${baseUrl}/${name}`
    const whoSignsIn = () => {
      const identity = next ?? demoIdentity
      next = undefined
      return identity
    }
    const options = { name, url, whoSignsIn, links: (links[name] = new Map()) }
    let issuer: ReturnType<typeof startIssuer> | undefined
    routes.use(`/${name}`, async (request, response, onward) => {
      if (down) response.sendStatus(503)
      else (await (issuer ??= startIssuer(options)))(request, response, onward)
    })

    const prefix = name.toUpperCase()
    settings[`${prefix}_CLIENT_ID`] = `stand-in-${name}`
    settings[`${prefix}_CLIENT_SECRET`] = `stand-in-${name}-secret`
    settings[`${prefix}_ISSUER`] = url
  }

  const controls = {
    links,
    signInAs: (identity: Identity) => void (next = identity),
    setDown: (isDown: boolean) => void (down = isDown),
  }

  return { routes, settings, controls }
}
