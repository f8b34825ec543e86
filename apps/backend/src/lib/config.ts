import { resolve } from 'node:path'
import { emailSchema } from '@adoption/shared'
import envPaths from 'env-paths'
import { z } from 'zod'

const httpUrl = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''))

const list = z.string().transform(text => text.split(',').map(item => item.trim()))
const originList = list.pipe(z.array(httpUrl.transform(url => new URL(url).origin)))

const upperCase = z.string().toUpperCase()
const fingerprint = upperCase.regex(
  /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
  'Expected 32 bytes, as 14:6D:E9:…'
)

const number = z.coerce.number('Expected a number')

const settingsSchema = z.object({
  PORT: number.int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrl.optional(),
  DATA_DIR: z
    .string()
    .default(envPaths('animal-adoption-listing', { suffix: '' }).data)
    .transform(folder => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PROVIDER_KEY: z.string('Set it to your key from data.go.kr, or run `adoption demo`'),
  PROVIDER_URL: httpUrl.default('https://apis.data.go.kr/1543061'),
  PROVIDER_PHOTO_ORIGINS: originList.default(['https://openapi.animal.go.kr']),
  PROVIDER_TIMEOUT_MS: number.int().positive().default(30_000),
  PHOTO_CACHE_MB: number.positive().default(1024),
  RESPONSE_CACHE_MB: number.min(0).default(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: emailSchema.optional(),
  OPERATOR_TOKEN: z.string().min(16).optional(),
  KAKAO_CLIENT_ID: z.string().optional(),
  KAKAO_CLIENT_SECRET: z.string().optional(),
  KAKAO_ADMIN_KEY: z.string().optional(),
  KAKAO_ISSUER: httpUrl.default('https://kauth.kakao.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: httpUrl.default('https://accounts.google.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_CLIENT_SECRET: z.string().optional(),
  APPLE_ISSUER: httpUrl.default('https://appleid.apple.com'),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'Expected a name like com.yourname.adoption')
    .optional(),
  APPLE_TEAM_ID: upperCase.regex(/^[A-Z\d]{10}$/, 'Expected 10 letters and digits').optional(),
  ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)).optional(),
  RATE_LIMIT_PER_MINUTE: number.int().positive().default(3000),
  TRUSTED_PROXIES: number.int().min(0).default(0),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[^/\s;,]+\/.*\{z\}/, 'Expected an address with {z}, {x} and {y}')
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
})

export type Config = z.infer<typeof settingsSchema>

type Env = Record<string, string | undefined>

function read<Schema extends z.ZodType>(schema: Schema, env: Env) {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : []
  )
  const result = schema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)
  throw new Error(`Bad settings:\n  ${problems.join('\n  ')}`)
}

const serverSettingsSchema = settingsSchema.refine(
  ({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }) =>
    APP_ID || !(APPLE_TEAM_ID ?? ANDROID_CERT_SHA256),
  { path: ['APP_ID'], error: 'APPLE_TEAM_ID and ANDROID_CERT_SHA256 need it' }
)

export const readConfig = (env: Env) => read(serverSettingsSchema, env)

/** For commands that never call the provider. */
export const readConfigWithoutKey = (env: Env) =>
  read(settingsSchema.omit({ PROVIDER_KEY: true }), env)

/** Where this machine reaches a server that listens on the host. */
export function localUrl(host: string, port: number) {
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`
}
