import { resolve } from 'node:path'
import { z } from 'zod'

const httpUrl = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''))

const originList = z
  .string()
  .transform(list => list.split(',').map(origin => origin.trim()))
  .pipe(z.array(httpUrl.transform(url => new URL(url).origin)))

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrl.optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PROVIDER_KEY: z.string(),
  PROVIDER_URL: httpUrl.default('https://apis.data.go.kr/1543061'),
  PROVIDER_PHOTO_ORIGINS: originList.default(['https://openapi.animal.go.kr']),
  PHOTO_CACHE_MB: z.coerce.number().positive().default(1024),
  RESPONSE_CACHE_MB: z.coerce.number().min(0).default(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  AUTH_SECRET: z.string().min(32).optional(),
  OPERATOR_TOKEN: z.string().min(16).optional(),
  KAKAO_CLIENT_ID: z.string().optional(),
  KAKAO_CLIENT_SECRET: z.string().optional(),
  KAKAO_ISSUER: httpUrl.default('https://kauth.kakao.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: httpUrl.default('https://accounts.google.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_CLIENT_SECRET: z.string().optional(),
  APPLE_ISSUER: httpUrl.default('https://appleid.apple.com'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  MAP_TILE_URL: z.string().optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
})

export type Config = z.infer<typeof settingsSchema>

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : []
  )
  const result = settingsSchema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)
  throw new Error(`Bad settings:\n  ${problems.join('\n  ')}`)
}
