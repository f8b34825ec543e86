import { z } from 'zod'
import { countCharacters, foldText } from '../../rules/text'
import { textSchema } from '../common'

export const MIN_NICKNAME_LENGTH = 2
export const MAX_NICKNAME_LENGTH = 12
export const CODE_LENGTH = 6

export const socialProviders = ['kakao', 'google', 'apple'] as const
export type SocialProvider = (typeof socialProviders)[number]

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

/** zod's pattern, but for a domain in any script or in its `xn--` form, such as 보호소.한국. */
const ADDRESS =
  /^(?:[\w'+-]+\.)*[\w'+-]*[\w+-]@(?:[\p{L}\d][\p{L}\p{M}\d-]*\.)+(?:\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)$/u

export const emailSchema = z
  .string()
  .overwrite(compact)
  .max(254, { abort: true })
  .check(z.email({ pattern: ADDRESS }))

export const codeSchema = z
  .string()
  .overwrite(compact)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`)
