import { CODE_MINUTES, type Language } from '@adoption/shared'
import { createTransport } from 'nodemailer'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'

const TIMEOUT_MS = 8000

const letters: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: code => ({
    subject: `${code} is your sign-in code`,
    text: [
      `Enter this code in Animal Adoption Listing to sign in: ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    ].join('\n\n'),
  }),
  ko: code => ({
    subject: `로그인 인증 코드 ${code}`,
    text: [
      `유기동물 입양 앱에 이 코드를 입력하면 로그인됩니다: ${code}`,
      `${CODE_MINUTES}분 동안 한 번만 쓸 수 있습니다. 요청하신 적이 없다면 이 메일은 무시해 주세요.`,
    ].join('\n\n'),
  }),
}

/** Null when the server has no mail settings. */
export function createCodeMailer({ config, log, publicUrl }: Context) {
  if (!config.SMTP_URL) return null
  const from = config.MAIL_FROM ?? `no-reply@${new URL(publicUrl).hostname}`
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })

  return async (to: string, code: string, language: Language) => {
    try {
      await transport.sendMail({ from, to, ...letters[language](code) })
    } catch (error) {
      // The error's text may quote the address, which the log must not hold.
      const { code: reason, command, responseCode } = error as Record<string, unknown>
      log.error({ reason, command, responseCode }, 'Could not mail a sign-in code')
      throw new ApiError('mail_failed', 'The mail server did not take the message')
    }
  }
}
