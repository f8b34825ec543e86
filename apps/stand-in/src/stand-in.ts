import express from 'express'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { CONTROL_PATH } from './control/path'
import { controlRoutes } from './control/routes'
import { createProvider, type ProviderOptions } from './provider/provider'
import { PROVIDER_KEY, PROVIDER_PATH } from './provider/routes'
import { startMailbox } from './sign-in/mailbox'
import { createOpenId } from './sign-in/openid'

export interface StandInOptions extends ProviderOptions {
  now?: () => Date
  port?: number
  host?: string
  /** The host in the mailbox's and the issuers' addresses, when a phone has to open them. */
  publicHost?: string
}

export async function startStandIn(options: StandInOptions = {}) {
  const { now = () => new Date(), port = 0, host = '127.0.0.1' } = options
  const app = express().disable('x-powered-by')
  const server = createServer(app)
  await once(server.listen(port, host), 'listening')

  const urlAt = (name: string) =>
    `http://${name.includes(':') ? `[${name}]` : name}:${(server.address() as AddressInfo).port}`
  const url = urlAt(['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host)
  const publicUrl = options.publicHost ? urlAt(options.publicHost) : url

  const mailbox = await startMailbox(now)
  async function close() {
    const closed = new Promise(resolve => server.close(resolve))
    server.closeAllConnections()
    await Promise.all([closed, mailbox.close()])
  }

  try {
    const provider = createProvider(url, now, options)
    const openId = createOpenId(`${publicUrl}/openid`)
    app
      .use(provider.routes)
      .use(CONTROL_PATH, controlRoutes(provider.controls))
      .use('/mailbox', mailbox.routes)
      .use('/openid', openId.routes)
      .use((_request, response) => response.status(404).type('text').send('API not found'))

    return {
      ...provider.controls,
      url,
      close,
      /** The environment that points the server at this stand-in. */
      settings: {
        PROVIDER_KEY,
        PROVIDER_URL: `${url}${PROVIDER_PATH}`,
        PROVIDER_PHOTO_ORIGINS: url,
        SMTP_URL: mailbox.smtpUrl,
        ...openId.settings,
      },
      mailbox: { url: `${publicUrl}/mailbox`, ...mailbox.controls },
      social: openId.controls,
    }
  } catch (error) {
    await close()
    throw error
  }
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>
