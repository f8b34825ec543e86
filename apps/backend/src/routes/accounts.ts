import { api } from '@adoption/shared'
import { ipKeyGenerator } from 'express-rate-limit'
import type { Services } from '../services'
import { route, type Route } from './route'

const success = { success: true } as const

export const accountRoutes = ({ accounts }: Services): Route[] => [
  route(api.sendCode, async ({ body, req }) => {
    await accounts.email.sendCode(body.email, body.language, ipKeyGenerator(req.ip ?? ''))
    return success
  }),
  route(api.signInWithCode, ({ body }) => accounts.email.signIn(body.email, body.otp)),
  route(api.signOut, async ({ member }) => {
    await accounts.signOut(member.sessionId)
    return success
  }),
  route(api.getMe, ({ member }) => accounts.profileOf(member.id)),
  route(api.updateMe, ({ member, body }) => accounts.updateProfile(member.id, body)),
  route(api.deleteMe, ({ member }) => accounts.deleteAccount(member.id)),
]
