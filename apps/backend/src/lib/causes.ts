/** The innermost cause. Drizzle's wrapper quotes the query's values, which may be private. */
export function rootCause(error: unknown): unknown {
  if (!(error instanceof Error)) return error
  // A connection that fails on every address of a host has no message of its own.
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause
  return inner ? rootCause(inner) : error
}

/** The system's or the database's code for an error, such as `ENOENT`. */
export const codeOf = (error: unknown) => (error as { code?: unknown } | null)?.code

/** By the system's codes, and by PostgreSQL's. */
export const isDiskFull = (error: unknown) =>
  /^(ENOSPC|EDQUOT|53100)$/.test(String(codeOf(rootCause(error))))

export function ignoreMissing(error: unknown) {
  if (codeOf(error) !== 'ENOENT') throw error
  return undefined
}
