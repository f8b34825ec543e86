import { errorStatuses, type ErrorAnswer } from '@adoption/shared'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { ApiError } from '../api-error'

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (err: unknown, _req, res, next) => {
    if (res.headersSent) return next(err)
    const requestId = String(res.getHeader('X-Request-Id'))
    const known = err instanceof ApiError
    if (!known) log.error({ err, requestId }, 'A request failed')
    const { code, message } = known ? err : new ApiError('internal', 'Something went wrong')
    res
      .status(errorStatuses[code])
      .json({ error: { code, message, requestId } } satisfies ErrorAnswer)
  }
}
