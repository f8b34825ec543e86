import { Router } from 'express'
import { EventEmitter, once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { Readable } from 'node:stream'
import { domainToUnicode } from 'node:url'
import { SMTPServer } from 'smtp-server'
import { mailboxPage } from './mailbox-page'

const KEPT_MESSAGES = 1000
const WAIT_MS = 15_000

export interface Message {
  to: string
  subject: string
  text: string
  /** By lower-case name, unfolded and otherwise as sent. */
  headers: Record<string, string>
  code?: string
  receivedAt: string
}

const refusal = (responseCode: number, text: string) =>
  Object.assign(new Error(text), { responseCode })

export async function startMailbox(now: () => Date) {
  const messages: Message[] = []
  const read = new WeakSet<Message>()
  const arrivals = new EventEmitter().setMaxListeners(0)
  const refused = new Map<string, 'address' | 'message'>()
  let down = false

  async function receive(stream: Readable, recipients: string[]) {
    const { simpleParser } = await import('mailparser')
    const { subject = '', text = '', headerLines } = await simpleParser(stream)
    if (recipients.some(to => refused.has(to))) throw refusal(554, 'Rejected as spam')
    const headers = Object.fromEntries(
      headerLines.map(({ key, line }) => [key, line.replace(/^[^:]+:\s*|\r?\n/g, '')])
    )
    // An alert's notice number may have six digits too.
    const isAlert = 'list-unsubscribe' in headers
    const code = isAlert ? undefined : /\b\d{6}\b/.exec(`${subject} ${text}`)?.[0]
    for (const to of recipients) {
      messages.unshift({ to, subject, text, headers, code, receivedAt: now().toISOString() })
    }
    messages.splice(KEPT_MESSAGES)
    arrivals.emit('message')
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onConnect: (_session, done) => done(down ? refusal(421, 'Service not available') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(refused.get(address) === 'address' ? refusal(550, `No mailbox ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase())
      receive(stream, recipients).then(() => done(), done)
    },
  })
  // A sender that drops its connection must not take the stand-in down.
  smtp.on('error', () => undefined)
  await once(smtp.listen(0, '127.0.0.1'), 'listening')

  /** Waits for the oldest sign-in code to `address` that has not been asked for yet. */
  async function codeFor(address: string, timeoutMs = WAIT_MS) {
    // smtp-server decodes a recipient's domain.
    const to = address
      .trim()
      .toLowerCase()
      .replace(/[^@]+$/, domainToUnicode)
    const signal = AbortSignal.timeout(timeoutMs)
    for (;;) {
      const message = messages.findLast(one => one.to === to && one.code && !read.has(one))
      if (message?.code) {
        read.add(message)
        return message.code
      }
      await once(arrivals, 'message', { signal }).catch((cause: unknown) => {
        throw new Error(`No sign-in code reached ${to} within ${timeoutMs} ms`, { cause })
      })
    }
  }

  const routes = Router().get('/', (_request, response) => {
    response.set('Cache-Control', 'no-store').format({
      json: () => response.json({ items: messages }),
      html: () => response.send(mailboxPage(messages)),
    })
  })

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    controls: {
      messages,
      codeFor,
      setDown: (isDown: boolean) => void (down = isDown),
      /** From now on refuses this recipient, or each message to it once it is sent. */
      refuse: (address: string, what: 'address' | 'message' = 'address') =>
        void refused.set(address, what),
    },
    routes,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  }
}
