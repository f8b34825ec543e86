import { pino, type DestinationStream } from 'pino'
import { codeOf, rootCause } from './causes'
import type { Config } from './config'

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
