import { createTransport, type SendMailOptions } from 'nodemailer'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'

const TIMEOUT_MS = 8000

export class MailFailure extends ApiError {
  /** `refusal` is the SMTP code, where the server is up and turned down this address or message. */
  constructor(readonly refusal?: number) {
    super('mail_failed', 'The mail server did not take the message')
  }
}

/** Null when the server has no mail settings. */
export function createMailer({ config, log, publicUrl }: Context) {
  if (!config.SMTP_URL) return null
  const from = config.MAIL_FROM ?? `no-reply@${new URL(publicUrl).hostname}`
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })

  /** Rejects with a `MailFailure`, which is already logged. */
  async function send(mail: Pick<SendMailOptions, 'to' | 'subject' | 'text' | 'headers'>) {
    try {
      await transport.sendMail({ from, ...mail })
    } catch (error) {
      // The error's text may quote the address, which the log must not hold.
      const { code: reason, command, responseCode } = error as Record<string, unknown>
      log.error({ reason, command, responseCode }, 'Could not send a mail')
      const isAboutThisMail = command === 'RCPT TO' || command === 'DATA'
      throw new MailFailure(isAboutThisMail ? Number(responseCode) : undefined)
    }
  }

  return { send }
}

export type Mailer = NonNullable<ReturnType<typeof createMailer>>
