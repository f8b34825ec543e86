import { unescape } from 'node:querystring'
import { setTimeout as sleep } from 'node:timers/promises'
import pRetry from 'p-retry'
import { openEnvelope, type Page } from './envelope'
import { ProviderError, TooFastError } from './provider-error'

const PAGE_ROWS = 1000
const RETRIES = 2
const RETRIES_WHEN_TOO_FAST = 4
const FIRST_RETRY_MS = 500
const SECOND_MS = 1000

export interface ProviderOptions {
  url: string
  key: string
  signal: AbortSignal
  /** Awaited before every call, since each one counts against the key's quota. */
  onCall?: () => Promise<void>
  timeoutMs: number
}

export type Query = Record<string, string>

export function createTransport(options: ProviderOptions) {
  const { url, key, signal, onCall, timeoutMs } = options
  // Older keys were issued percent-encoded, and fail when encoded again.
  const fixedQuery = { serviceKey: unescape(key), _type: 'json', numOfRows: String(PAGE_ROWS) }

  async function download(address: string) {
    // `AbortSignal.any` would leak on the long-lived signal in Node 20.
    const call = new AbortController()
    const abort = () => call.abort()
    const timer = setTimeout(abort, timeoutMs)
    signal.addEventListener('abort', abort)
    let response: Response | undefined
    try {
      signal.throwIfAborted()
      response = await fetch(address, { signal: call.signal, redirect: 'manual' })
      return { status: response.status, text: await response.text() }
    } catch (error) {
      signal.throwIfAborted()
      if (call.signal.aborted) {
        throw new ProviderError(`The provider did not answer within ${timeoutMs / 1000} s`, true)
      }
      if (response) throw new ProviderError("The provider's answer was cut short", true)
      const code = (error as { cause?: { code?: string } }).cause?.code ?? 'no connection'
      throw new ProviderError(`The provider cannot be reached (${code})`, true)
    } finally {
      clearTimeout(timer)
      signal.removeEventListener('abort', abort)
    }
  }

  return (path: string, query: Query, pageNo = 1): Promise<Page> =>
    pRetry(
      async () => {
        await onCall?.()
        const search = new URLSearchParams({ ...fixedQuery, ...query, pageNo: String(pageNo) })
        const { status, text } = await download(`${url}${path}?${search}`)
        return openEnvelope(status, text)
      },
      {
        retries: RETRIES_WHEN_TOO_FAST,
        minTimeout: FIRST_RETRY_MS,
        signal,
        async shouldRetry({ error, attemptNumber }) {
          // With the usual wait, this pause lets a whole second pass.
          if (error instanceof TooFastError) return sleep(SECOND_MS - FIRST_RETRY_MS, true)
          return error instanceof ProviderError && error.passing && attemptNumber <= RETRIES
        },
      }
    )
}
