import { randomUUID } from 'node:crypto'
import { CODE_MINUTES, type Language } from '@adoption/shared'
import { translator } from '@adoption/shared/i18n/server'
import { eq } from 'drizzle-orm'
import { createLimiter } from '../../../db/limiter'
import { users } from '../../../db/schema/account'
import { ApiError } from '../../../lib/api-error'
import type { Context } from '../../context'
import type { Mailer } from '../../mail'
import { readProfile } from '../profiles'
import type { Sessions } from '../sessions'
import { asciiAddress } from './address'
import { createCodes, randomCode } from './codes'

function letter(code: string, language: Language) {
  const t = translator(language)
  const limit = t('account.code.limit', { minutes: CODE_MINUTES })
  return {
    subject: t('account.code.subject', { code }),
    text: `${t('account.code.enter', { code })}\n\n${limit}`,
  }
}

export function createEmailSignIn(context: Context, mailer: Mailer | null, sessions: Sessions) {
  const { database, db } = context
  const codes = createCodes(context)
  // Used codes do not count, so the many phones behind a carrier's address leave each other room.
  const perAddress = createLimiter(database, 'unused codes for one address', 5)
  const perClient = createLimiter(database, 'unused codes for one client', 200)

  async function sendCode(typed: string, language: Language, client: string) {
    if (!mailer) throw new ApiError('email_not_configured', 'E-mail sign-in is not set up')
    const email = asciiAddress(typed)
    const code = randomCode()
    const refunds: (() => Promise<void>)[] = []
    try {
      await perClient.take(client)
      refunds.push(() => perClient.giveBack(client))
      await perAddress.take(email)
      refunds.push(() => perAddress.giveBack(email))
      await mailer.send({ to: email, ...letter(code, language) })
    } catch (error) {
      for (const refund of refunds) await refund()
      throw error
    }
    // Only now, so that a failed send leaves the earlier code working.
    await codes.keep(email, code)
  }

  async function signIn(typed: string, code: string, client: string) {
    const email = asciiAddress(typed)
    await codes.redeem(email, code)
    await Promise.all([perAddress.reset(email), perClient.giveBack(client)])
    await db.insert(users).values({ id: randomUUID(), email }).onConflictDoNothing()
    return sessions.start(await readProfile(db, eq(users.email, email)))
  }

  return { sendCode, signIn }
}
