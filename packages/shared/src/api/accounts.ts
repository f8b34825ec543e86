import { z } from 'zod'
import { countCharacters, foldText } from '../rules/text'
import { languages, textSchema } from './common'
import type { Endpoints } from './endpoint'

export const MIN_NICKNAME_LENGTH = 2
export const MAX_NICKNAME_LENGTH = 12
export const CODE_LENGTH = 6
export const CODE_MINUTES = 10

const withoutInvisibles = (text: string) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')

/** Equal for nicknames that read the same. Going through upper case also folds "ß" and "ς". */
export const nicknameKeyOf = (nickname: string) =>
  foldText(foldText(withoutInvisibles(nickname)).toUpperCase())

export const nicknameSchema = textSchema
  .max(200)
  .overwrite(text => text.replace(/\s+/g, ' '))
  .refine(text => !/[\p{Control}\p{Bidi_Control}]/u.test(text), 'Contains a control character')
  .refine(
    text =>
      countCharacters(withoutInvisibles(text).trim()) >= MIN_NICKNAME_LENGTH &&
      countCharacters(text) <= MAX_NICKNAME_LENGTH,
    `Must be ${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters`
  )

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

const signedInSchema = z.object({
  token: z.string().describe('The bearer token, also for `auth.token` of the Socket.IO handshake'),
  user: profileSchema,
})

export type SignedIn = z.infer<typeof signedInSchema>

const successSchema = z.object({ success: z.literal(true) })

export const accountApi = {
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
    response: profileSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Set the nickname or the language',
    access: 'member',
    body: z
      .object({ nickname: nicknameSchema.optional(), language: z.enum(languages).optional() })
      .refine(({ nickname, language }) => nickname ?? language, 'Give a nickname or a language'),
    response: profileSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all that belongs to it',
    access: 'member',
  },
} satisfies Endpoints
