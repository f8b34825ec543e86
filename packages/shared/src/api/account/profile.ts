import { z } from 'zod'
import { instantSchema, languages } from '../common'
import type { Endpoints } from '../endpoint'
import { nicknameSchema, socialProviders } from './fields'

/** Korea's privacy law asks for a guardian's consent below this age. */
export const MINIMUM_AGE = 14

export const profileSchema = z.object({
  id: z.string(),
  nickname: z.string().nullable().describe('Null until the member has chosen one'),
  language: z.enum(languages).describe('The language that alerts are written in'),
  email: z.string().nullable().describe('Null for a social account'),
  provider: z.enum(socialProviders).nullable().describe('Null for an e-mail account'),
  agreedAt: instantSchema.nullable().describe('Null until the member has sent `agreed`'),
})

export type Profile = z.infer<typeof profileSchema>

const accountSchema = profileSchema.extend({ createdAt: instantSchema })

const changesSchema = z
  .object({
    nickname: nicknameSchema,
    language: z.enum(languages),
    agreed: z
      .literal(true)
      .describe(`The member accepts /terms and /privacy, and is ${MINIMUM_AGE} or older`),
  })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Give a nickname, a language or agreed')

export type ProfileChanges = z.infer<typeof changesSchema>

export interface AccountEvents {
  /** After `PATCH /me` from any device. */
  profileChanged: Profile
}

export const profileApi = {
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
    summary: 'Set the nickname or the language, or record agreement to the terms',
    access: 'member',
    body: changesSchema,
    response: accountSchema,
  },
  exportMe: {
    method: 'get',
    path: '/me/export',
    summary: 'All that is stored about the member, but for the secrets that sign them in',
    access: 'member',
    response: z.object({
      exportedAt: instantSchema,
      data: z
        .record(z.string(), z.array(z.record(z.string(), z.unknown())))
        .describe('The stored records, by the kinds that /privacy lists'),
    }),
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all that belongs to it',
    access: 'member',
  },
} satisfies Endpoints
