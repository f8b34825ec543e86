import { languages, socialProviders } from '@adoption/shared'
import {
  bigserial,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core'

export const instant = (name: string) => timestamp(name, { withTimezone: true }).notNull()
const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

export const users = pgTable('users', {
  id: text('id').primaryKey(),
  /** In ASCII. Null for a social account, so that no address can ever lead into one. */
  email: text('email').unique(),
  nickname: text('nickname'),
  nicknameKey: text('nickname_key').unique(),
  language: text('language', { enum: languages }).notNull().default('ko'),
  createdAt: instant('created_at').defaultNow(),
  agreedAt: timestamp('agreed_at', { withTimezone: true }),
  suspendedAt: timestamp('suspended_at', { withTimezone: true }),
})

export const owner = (name = 'user_id') =>
  text(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export const sessions = pgTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    userId: owner(),
    /** The token's digest, so that a copy of the database signs nobody in. */
    token: text('token').notNull().unique(),
    createdAt: instant('created_at').defaultNow(),
    expiresAt: instant('expires_at'),
  },
  table => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ]
)

const socialAccount = () => ({
  /** Its name. A link of 0.1.0 whose issuer names no vendor keeps that address until it signs in. */
  provider: text('provider').notNull(),
  subject: text('subject').notNull(),
  /** Kept only where the provider needs it to undo the link. */
  refreshToken: text('refresh_token'),
})

export const socialLinks = pgTable(
  'social_links',
  { userId: owner(), ...socialAccount() },
  table => [
    unique('social_links_identity').on(table.provider, table.subject),
    index('social_links_by_user').on(table.userId),
  ]
)

/** The links of deleted accounts, until their provider has undone them too. */
export const pendingUnlinks = pgTable(
  'pending_unlinks',
  { ...socialAccount(), expiresAt: instant('expires_at') },
  table => [unique('pending_unlinks_identity').on(table.provider, table.subject)]
)

/** The last code that was mailed to each address. Both are stored as digests. */
export const signInCodes = pgTable('sign_in_codes', {
  key: text('key').primaryKey(),
  code: text('code').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: instant('expires_at'),
})

/** Social sign-ins whose browser is at the issuer, by a digest of their OAuth state. */
export const socialAttempts = pgTable('social_attempts', {
  key: text('key').primaryKey(),
  provider: text('provider', { enum: socialProviders }).notNull(),
  returnUrl: text('return_url').notNull(),
  nonce: text('nonce').notNull(),
  codeVerifier: text('code_verifier').notNull(),
  expiresAt: instant('expires_at'),
})

/** Where Socket.IO's PostgreSQL adapter puts a message that is too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial('id', { mode: 'number' }).primaryKey(),
  createdAt: instant('created_at').defaultNow(),
  payload: bytea('payload'),
})
