import { randomInt } from 'node:crypto'
import { CODE_LENGTH, CODE_MINUTES } from '@adoption/shared'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, sql } from 'drizzle-orm'
import { signInCodes } from '../../../db/schema/account'
import { ApiError } from '../../../lib/api-error'
import type { Context } from '../../context'
import { digestOf } from '../secrets'

const TRIES_PER_CODE = 5

const keyOf = (email: string) => digestOf(`sign-in-otp-${email}`)

export const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

export function createCodes({ db, now }: Context) {
  /** Makes this the address's only code. */
  async function keep(email: string, code: string) {
    const fresh = { code: digestOf(code), tries: 0, expiresAt: addMinutes(now(), CODE_MINUTES) }
    await db
      .insert(signInCodes)
      .values({ key: keyOf(email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.key, set: fresh })
  }

  /** A try is counted before it is judged, so that guesses sent at once gain nothing. */
  async function redeem(email: string, code: string) {
    const theirs = eq(signInCodes.key, keyOf(email))
    const [kept] = await db
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(theirs)
      .returning()
    if (kept && (kept.tries > TRIES_PER_CODE || kept.expiresAt <= now())) {
      throw new ApiError('code_expired', 'The code is too old or was tried too often')
    }
    const [used] = await db
      .delete(signInCodes)
      .where(and(theirs, eq(signInCodes.code, digestOf(code))))
      .returning()
    if (!used) throw new ApiError('wrong_code', 'The code is not right')
  }

  return { keep, redeem }
}
