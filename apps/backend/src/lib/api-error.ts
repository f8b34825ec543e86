import type { ErrorCode } from '@adoption/shared'

/** A failure that the caller is told about, message included. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string
  ) {
    super(message)
  }
}

export const shuttingDown = () => new ApiError('unavailable', 'The server is shutting down')
