import { inspect } from 'node:util'
import { codeOf, isDiskFull, rootCause } from '../lib/causes'

/** What went wrong, in words for the operator. */
export function describeFailure(error: unknown) {
  const cause = rootCause(error)
  const message = cause instanceof Error ? cause.message : inspect(cause)
  if (isDiskFull(cause)) return `The disk is full (${message})`
  if (codeOf(cause) === 'ECONNRESET') return "The connection broke. The server's log may say why."
  return message
}
