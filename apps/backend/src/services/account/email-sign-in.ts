import type { Language } from '@adoption/shared'
import { APIError } from 'better-auth/api'
import pRetry from 'p-retry'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Auth } from './auth'
import { createCodeAllowance } from './code-allowance'
import { createCodeMailer } from './code-mail'
import type { Sessions } from './sessions'

function explainRefusal(error: unknown): never {
  const reason = error instanceof APIError ? error.body?.code : undefined
  if (reason === 'INVALID_OTP') throw new ApiError('wrong_code', 'The code is not right')
  if (reason === 'OTP_EXPIRED' || reason === 'TOO_MANY_ATTEMPTS') {
    throw new ApiError('code_expired', 'The code is too old or was tried too often')
  }
  throw error
}

export function createEmailSignIn(context: Context, auth: Auth, sessions: Sessions) {
  const mail = createCodeMailer(context)
  const allowance = createCodeAllowance(context)

  async function sendCode(email: string, language: Language, clientAddress: string) {
    if (!mail) throw new ApiError('email_not_configured', 'E-mail sign-in is not set up')
    const giveBack = await allowance.take(email, clientAddress)
    // better-auth fails a request whose code a simultaneous one has replaced.
    const code = await pRetry(
      () => auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } }),
      { retries: 5, minTimeout: 10, randomize: true }
    )
    await mail(email, code, language).catch(async (error: unknown) => {
      // A code that nobody received must neither work nor count, or it would allow endless guesses.
      await (
        await auth.$context
      ).internalAdapter.deleteVerificationByIdentifier(`sign-in-otp-${email}`)
      await giveBack()
      throw error
    })
  }

  async function signIn(email: string, otp: string) {
    const { token } = await auth.api.signInEmailOTP({ body: { email, otp } }).catch(explainRefusal)
    await allowance.restore(email)
    return sessions.activate(token)
  }

  return { available: mail !== null, sendCode, signIn }
}
