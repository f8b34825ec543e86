import { errorStatuses, type ErrorAnswer } from '@adoption/shared'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { ApiError } from '../lib/api-error'
import { codeOf, isDiskFull, rootCause } from '../lib/causes'

/** The socket's errors, and PostgreSQL's classes for a lost connection, overload and shutdown. */
const DATABASE_DOWN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.)$/
/** node-postgres gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

function explain(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  // Express and its body parser mark the caller's mistakes with a status.
  const { status = 500, type } = (error ?? {}) as { status?: number; type?: string }
  if (status === 413) return new ApiError('too_large', 'The body is over the size limit')
  if (status === 404) return new ApiError('not_found', 'No such file')
  if (type === 'entity.parse.failed')
    return new ApiError('invalid_request', 'The body is not valid JSON')
  if (status < 500) return new ApiError('invalid_request', (error as Error).message)

  const cause = rootCause(error)
  if (cause instanceof ApiError) return cause
  const code = String(codeOf(cause))
  if (isDiskFull(cause)) return new ApiError('storage_full', "The server's disk is full")
  if (DATABASE_DOWN.test(code) || (cause instanceof Error && CONNECTION_LOST.test(cause.message))) {
    return new ApiError('unavailable', 'The database is not answering')
  }
  return new ApiError('internal', 'Something went wrong')
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (err: unknown, req, res, _next) => {
    const requestId = String(res.getHeader('X-Request-Id'))
    const { code, reason, message } = explain(err)
    const status = errorStatuses[code]
    if (status >= 500 && !(err instanceof ApiError)) {
      // The route's pattern, since its address may hold a code or a search.
      const route = (req.route as { path?: string } | undefined)?.path
      log.error({ err, requestId, method: req.method, route }, 'A request failed')
    }
    if (res.headersSent) return void res.destroy()
    // The handler may have set headers for an answer that it could not give.
    for (const header of ['Content-Encoding', 'Content-Type', 'ETag']) res.removeHeader(header)
    res.setHeader('Cache-Control', 'no-store')
    res.status(status).json({ error: { code, reason, message, requestId } } satisfies ErrorAnswer)
  }
}
