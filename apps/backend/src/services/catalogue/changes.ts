import { and, gt, lte, sql, type SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import { readSyncState } from '../../db/sync-state'
import { listedColumns, type ListedRow } from './listed-row'

const ROWS_PER_READ = 1000

const fields = Object.entries(listedColumns).map(
  ([field, column]) => sql`${sql.raw(`'${field}'`)}, ${column}`
)
/** As one JSON value, since both drivers decode that much faster than rows of columns. */
const rows = sql<ListedRow[] | null>`json_agg(json_build_object(${sql.join(fields, sql`,`)}))`

/** The revision at which these rows have filled one read, if they do. */
async function endOfRead(db: Db, unread?: SQL) {
  const [row] = await db
    .select({ revision: animals.revision })
    .from(animals)
    .where(unread)
    .orderBy(animals.revision)
    .offset(ROWS_PER_READ)
    .limit(1)
  return row?.revision
}

/**
 * Hands over the wanted animals written after a revision, up to the state of the database that it
 * returns. It reads on until no writer is ahead, since a rewritten row moves to a later revision.
 */
export async function readChanges(
  db: Db,
  after: number,
  isWanted: SQL | undefined,
  take: (row: ListedRow) => void
) {
  let head = await readSyncState(db)
  let read = after
  while (read < head.revision) {
    const isUnread = gt(animals.revision, read)
    const end = read + 1 < head.revision ? await endOfRead(db, isUnread) : undefined
    read = end ?? head.revision
    const [batch] = await db
      .select({ rows })
      .from(animals)
      .where(and(isUnread, lte(animals.revision, read), isWanted))
    batch?.rows?.forEach(take)
    if (read >= head.revision) head = await readSyncState(db)
  }
  return head
}
