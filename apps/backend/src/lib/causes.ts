/** The innermost cause. Drizzle's wrapper quotes the query's values, which may be private. */
export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause ? rootCause(error.cause) : error

/** The system's or the database's code for an error, such as `ENOENT`. */
export const codeOf = (error: unknown) => (error as { code?: unknown } | null)?.code

/** By the system's codes, and by PostgreSQL's. */
export const isDiskFull = (error: unknown) =>
  /^(ENOSPC|EDQUOT|53100)$/.test(String(codeOf(rootCause(error))))

export function ignoreMissing(error: unknown) {
  if (codeOf(error) !== 'ENOENT') throw error
  return undefined
}
