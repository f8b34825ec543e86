import { Router } from 'express'
import { EventEmitter, once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { Readable } from 'node:stream'
import { SMTPServer } from 'smtp-server'
import { mailboxPage } from './mailbox-page'

const KEPT_MESSAGES = 1000
const WAIT_MS = 15_000

export interface Message {
  to: string
  subject: string
  text: string
  code?: string
  receivedAt: string
}

export async function startMailbox(now: () => Date) {
  const messages: Message[] = []
  const read = new WeakSet<Message>()
  const arrivals = new EventEmitter().setMaxListeners(0)

  async function receive(stream: Readable, recipients: string[]) {
    const { simpleParser } = await import('mailparser')
    const { subject = '', text = '' } = await simpleParser(stream)
    const code = /\b\d{6}\b/.exec(`${subject} ${text}`)?.[0]
    for (const to of recipients) {
      messages.unshift({ to, subject, text, code, receivedAt: now().toISOString() })
    }
    messages.splice(KEPT_MESSAGES)
    arrivals.emit('message')
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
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
    const to = address.trim().toLowerCase()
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
    messages,
    codeFor,
    routes,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  }
}
