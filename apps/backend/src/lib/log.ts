import { destination as openDestination, pino, type DestinationStream } from 'pino'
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

/** It may lead to a file on a full disk. Lines then wait, up to a limit, and the server goes on. */
const standardOutput = () =>
  openDestination({ sync: true, maxLength: 2 ** 20 }).on('error', () => {})

export const createLog = (
  level: Config['LOG_LEVEL'],
  destination: DestinationStream = standardOutput()
) => pino({ level, base: null, serializers: { err: describe } }, destination)
