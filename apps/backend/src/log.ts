import { pino, type DestinationStream } from 'pino'
import type { Config } from './config'

/** The innermost cause. Drizzle's wrapper quotes the query's values, which may be private. */
export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause ? rootCause(error.cause) : error

export const codeOf = (error: unknown) => (error as { code?: unknown } | null)?.code

/** Only the fields named here are logged, without links and mail addresses. */
function describe(error: unknown) {
  const cause = rootCause(error)
  const { name, message, stack } = (cause ?? {}) as Partial<Error>
  return {
    type: name,
    code: codeOf(cause),
    message: String(message ?? cause).replace(/\S*(:\/\/|@)\S*/g, '[address]'),
    stack: stack?.split('\n').filter(line => line.startsWith('    at ')),
  }
}

export const createLog = (level: Config['LOG_LEVEL'], destination?: DestinationStream) =>
  pino({ level, base: null, serializers: { err: describe } }, destination)
