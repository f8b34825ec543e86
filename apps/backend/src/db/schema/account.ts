import { languages } from '@adoption/shared'
import {
  bigserial,
  boolean,
  customType,
  index,
  pgTable,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core'

export const instant = (name: string) => timestamp(name, { withTimezone: true }).notNull()
const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

// better-auth writes these to each of its four tables.
const record = () => ({
  id: text('id').primaryKey(),
  createdAt: instant('created_at').defaultNow(),
  updatedAt: instant('updated_at').defaultNow(),
})

export const users = pgTable('users', {
  ...record(),
  /** Null for a social account, so that no address can ever lead into one. */
  email: text('email').unique(),
  nickname: text('nickname'),
  nicknameKey: text('nickname_key').unique(),
  language: text('language', { enum: languages }).notNull().default('ko'),
  // Only better-auth uses the rest.
  emailVerified: boolean('email_verified').notNull().default(false),
  name: text('name'),
  image: text('image'),
})

export const owner = (name = 'user_id') =>
  text(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export const sessions = pgTable(
  'sessions',
  {
    ...record(),
    userId: owner(),
    /** The token's digest, so that a copy of the database signs nobody in. */
    token: text('token').notNull().unique(),
    expiresAt: instant('expires_at'),
    // better-auth leaves these empty, since it is never given the request.
    ipAddress: text('ip_address'),
    userAgent: text('user_agent'),
  },
  table => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ]
)

export const socialLinks = pgTable(
  'social_links',
  {
    ...record(),
    userId: owner(),
    providerId: text('issuer').notNull(),
    accountId: text('subject').notNull(),
  },
  table => [
    unique('social_links_identity').on(table.providerId, table.accountId),
    index('social_links_by_user').on(table.userId),
  ]
)

/** Values that work once: mailed codes, and the steps of a social sign-in. */
export const verifications = pgTable(
  'verifications',
  {
    ...record(),
    // Not unique: of two codes made at once, better-auth stores both and honours the later.
    identifier: text('identifier').notNull(),
    value: text('value').notNull(),
    expiresAt: instant('expires_at'),
  },
  table => [index('verifications_by_identifier').on(table.identifier)]
)

/** One row for each recent code that has not led to a sign-in. Both keys are digests. */
export const codeRequests = pgTable(
  'code_requests',
  {
    recipient: text('recipient').notNull(),
    client: text('client').notNull(),
    requestedAt: instant('requested_at'),
  },
  table => [
    index('code_requests_by_recipient').on(table.recipient),
    index('code_requests_by_client').on(table.client),
    index('code_requests_by_time').on(table.requestedAt),
  ]
)

/** Where Socket.IO's PostgreSQL adapter puts a message that is too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial('id', { mode: 'number' }).primaryKey(),
  createdAt: instant('created_at').defaultNow(),
  payload: bytea('payload'),
})
