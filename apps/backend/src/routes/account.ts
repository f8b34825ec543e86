import { promisify } from 'node:util'
import { api, issuerReturnSchema } from '@adoption/shared'
import { urlencoded, type Request } from 'express'
import { ipKeyGenerator } from 'express-rate-limit'
import { ApiError } from '../lib/api-error'
import type { Services } from '../services'
import { rawRoute, route, type Route } from './route'
import { servicePageRoutes } from './service-pages'

const success = { success: true } as const
const readForm = promisify(urlencoded({ limit: '16kb' }))
const clientOf = (req: Request) => ipKeyGenerator(req.ip ?? '')

export const accountRoutes = ({ accounts, context, feed, realtime }: Services): Route[] => [
  route(api.getSignInMethods, () => accounts.methods),
  route(api.sendCode, async ({ body, req }) => {
    await accounts.email.sendCode(body.email, body.language, clientOf(req))
    return success
  }),
  route(api.signInWithCode, ({ body, req }) =>
    accounts.email.signIn(body.email, body.otp, clientOf(req))
  ),
  route(api.startSocialSignIn, ({ body }) => accounts.social.start(body.provider, body.returnTo)),
  rawRoute(api.returnFromIssuer, async ({ params, query, res }) =>
    res.redirect(303, await accounts.social.wayBack(params.provider, query))
  ),
  rawRoute(api.returnFromIssuerByForm, async ({ params, req, res }) => {
    await readForm(req, res)
    const form = issuerReturnSchema.safeParse(req.body).data
    if (!form) throw new ApiError('invalid_request', 'The form needs a state, and at most one code')
    res.redirect(303, await accounts.social.wayBack(params.provider, form))
  }),
  route(api.finishSocialSignIn, ({ body }) => accounts.social.finish(body.code, body.verifier)),
  route(api.signOut, async ({ member }) => {
    await accounts.signOut(member.sessionId)
    return success
  }),
  route(api.getMe, ({ member }) => accounts.profileOf(member.id)),
  route(api.updateMe, async ({ member, body }) => {
    feed.admitNickname(member, body.nickname)
    const profile = await accounts.updateProfile(member.id, body)
    realtime.send(member.id, 'profileChanged', profile)
    return profile
  }),
  route(api.exportMe, ({ member }) => accounts.exportData(member.id)),
  route(api.deleteMe, ({ member }) => accounts.deleteAccount(member.id)),
  ...servicePageRoutes(context),
]
