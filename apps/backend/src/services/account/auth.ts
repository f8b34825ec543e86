import { CODE_LENGTH, CODE_MINUTES } from '@adoption/shared'
import { drizzleAdapter } from 'better-auth/adapters/drizzle'
import { betterAuth } from 'better-auth/minimal'
import { emailOTP } from 'better-auth/plugins/email-otp'
import type { Context } from '../context'
import { sessions, socialLinks, users, verifications } from '../../db/schema/account'
import { secretOf } from '../../lib/secrets'

const TRIES_PER_CODE = 5

/**
 * better-auth is called through its server API and none of its routes is mounted, so there are no
 * cookies or origins to trust, and every call is checked and limited like the rest of the API.
 */
export function createAuth({ config, db, log, publicUrl }: Context) {
  return betterAuth({
    baseURL: publicUrl,
    secret: secretOf(config, 'AUTH_SECRET'),
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: users, session: sessions, account: socialLinks, verification: verifications },
    }),
    // Its check asks for columns for passwords and issuers' tokens, which we never keep.
    advanced: { database: { validateSchema: false } },
    verification: { storeIdentifier: 'hashed' },
    telemetry: { enabled: false },
    logger: { log: (level, message) => log[level](message) },
    plugins: [
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: TRIES_PER_CODE,
        storeOTP: 'hashed',
        // The plugin hides a failed send from the caller, so we mail its codes ourselves.
        sendVerificationOTP: () => Promise.resolve(),
      }),
    ],
  })
}

export type Auth = ReturnType<typeof createAuth>
