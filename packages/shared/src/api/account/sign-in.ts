import { z } from 'zod'
import { languages, textSchema } from '../common'
import type { Endpoints } from '../endpoint'
import { codeSchema, emailSchema, socialProviders } from './fields'
import { profileSchema } from './profile'

export const CODE_MINUTES = 10

/** Where a social sign-in returns to the phone app. The web build gives its origin instead. */
export const APP_RETURN_URL = 'adoption://sign-in'

const signedInSchema = z.object({
  token: z.string().describe('The bearer token, also for `auth.token` of the Socket.IO handshake'),
  user: profileSchema,
})

export type SignedIn = z.infer<typeof signedInSchema>

const successSchema = z.object({ success: z.literal(true) })

const providerSchema = z.enum(socialProviders)
const issuerCodeSchema = z.string().min(1).max(2000)

const signInMethodsSchema = z.object({
  email: z.boolean(),
  social: z.array(providerSchema),
  mailboxUrl: z.string().nullable().describe('Only in the demo: the page where codes arrive'),
})

export type SignInMethods = z.infer<typeof signInMethodsSchema>

/** What an issuer sends back. There is no code when the user declined. */
export const issuerReturnSchema = z.object({
  state: textSchema.max(100),
  code: issuerCodeSchema.optional(),
})

const issuerReturn = {
  path: '/auth/callback/:provider',
  access: 'public',
  params: z.object({ provider: providerSchema }),
  produces: 'text/html',
  status: 303,
} as const

export const signInApi = {
  getSignInMethods: {
    method: 'get',
    path: '/auth/methods',
    summary: 'The ways to sign in that this server is set up for',
    access: 'public',
    response: signInMethodsSchema,
  },
  sendCode: {
    method: 'post',
    path: '/auth/email-otp/send-verification-otp',
    summary: 'Mail a one-time sign-in code, which replaces any earlier one',
    access: 'public',
    body: z.object({
      email: emailSchema,
      type: z.literal('sign-in'),
      language: z.enum(languages).default('ko'),
    }),
    response: successSchema,
  },
  signInWithCode: {
    method: 'post',
    path: '/auth/sign-in/email-otp',
    summary: 'Sign in with a mailed code, making the account if there is none',
    access: 'public',
    body: z.object({ email: emailSchema, otp: codeSchema }),
    response: signedInSchema,
  },
  startSocialSignIn: {
    method: 'post',
    path: '/auth/sign-in/social',
    summary: 'Start a social sign-in',
    access: 'public',
    body: z.object({
      provider: providerSchema,
      returnTo: z.url().max(300).describe(`${APP_RETURN_URL}, or the web build's origin`),
    }),
    response: z.object({
      url: z.string().describe("The issuer's page, to open in a browser"),
      verifier: z.string().describe('The secret to keep until the browser returns with a code'),
    }),
  },
  returnFromIssuer: {
    ...issuerReturn,
    method: 'get',
    summary: "Redirect the browser from the issuer to the app, with the issuer's code",
    query: issuerReturnSchema,
  },
  returnFromIssuerByForm: {
    ...issuerReturn,
    method: 'post',
    summary: 'The same for Apple, which posts `state` and `code` as a URL-encoded form',
  },
  finishSocialSignIn: {
    method: 'post',
    path: '/auth/sign-in/social/finish',
    summary: 'Sign in with the returned code, making the account if there is none',
    access: 'public',
    body: z.object({ code: issuerCodeSchema, verifier: z.string().max(100) }),
    response: signedInSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session and its sockets',
    access: 'member',
    response: successSchema,
  },
} satisfies Endpoints
