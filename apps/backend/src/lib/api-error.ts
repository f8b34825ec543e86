import { errorReasons, type ErrorCode, type ErrorReason } from '@adoption/shared'

/** A failure that the caller is told about, message included. */
export class ApiError extends Error {
  readonly reason?: ErrorReason

  constructor(
    readonly code: ErrorCode,
    message: string
  ) {
    super(message)
  }
}

/** A failure whose cause is finer than its code. */
export class Refusal extends ApiError {
  constructor(
    override readonly reason: ErrorReason,
    message: string
  ) {
    super(errorReasons[reason], message)
  }
}

export const shuttingDown = () => new ApiError('unavailable', 'The server is shutting down')
