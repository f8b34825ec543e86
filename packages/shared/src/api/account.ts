import { z } from 'zod'
import { countCharacters, foldText } from '../rules/text'
import { instantSchema, languages, textSchema } from './common'
import type { Endpoints } from './endpoint'

export const MIN_NICKNAME_LENGTH = 2
export const MAX_NICKNAME_LENGTH = 12
export const CODE_LENGTH = 6
export const CODE_MINUTES = 10

export const socialProviders = ['kakao', 'google', 'apple'] as const
export type SocialProvider = (typeof socialProviders)[number]

/** Where a social sign-in returns to the phone app. The web build gives its origin instead. */
export const APP_RETURN_URL = 'adoption://sign-in'

// The blank Braille pattern draws nothing either.
const withoutInvisibles = (text: string) =>
  text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, '')

/** Equal for nicknames that read the same. Going through upper case also folds "ß" and "ς". */
export const nicknameKeyOf = (nickname: string) =>
  foldText(foldText(withoutInvisibles(nickname)).toUpperCase())

export const nicknameSchema = textSchema
  .max(200)
  .overwrite(text => text.replace(/\s+/g, ' '))
  .refine(text => !/[\p{Control}\p{Bidi_Control}]/u.test(text), 'Contains a control character')
  .refine(text => {
    // Without its invisible joiners one emoji would count as several, so both counts matter.
    const length = countCharacters(text)
    const visible = Math.min(length, countCharacters(withoutInvisibles(text).trim()))
    return visible >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH
  }, `Must be ${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters`)

const compact = (text: string) => foldText(withoutInvisibles(text)).replaceAll(' ', '')

export const emailSchema = z.string().overwrite(compact).max(254).check(z.email())

export const codeSchema = z
  .string()
  .overwrite(compact)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`)

export const profileSchema = z.object({
  id: z.string(),
  nickname: z.string().nullable().describe('Null until the member has chosen one'),
  language: z.enum(languages).describe('The language that alerts are written in'),
})

export type Profile = z.infer<typeof profileSchema>

const accountSchema = profileSchema.extend({ createdAt: instantSchema })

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

export const accountApi = {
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
  getMe: {
    method: 'get',
    path: '/me',
    summary: "The member's profile",
    access: 'member',
    response: accountSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Set the nickname or the language',
    access: 'member',
    body: z
      .object({ nickname: nicknameSchema.optional(), language: z.enum(languages).optional() })
      .refine(({ nickname, language }) => nickname ?? language, 'Give a nickname or a language'),
    response: accountSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all that belongs to it',
    access: 'member',
  },
} satisfies Endpoints
