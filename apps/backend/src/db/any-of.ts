import { sql, type Column } from 'drizzle-orm'

/** `inArray` for long lists of text: the values travel as one parameter. */
export const isAnyOf = (column: Column, values: string[]) =>
  sql`${column} = any(${sql.param(values)}::text[])`
