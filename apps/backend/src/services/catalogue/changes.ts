import type { Day } from '@adoption/shared'
import { and, gt, gte, lte, sql, type SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import { readSyncState } from '../../db/sync-state'
import { entryColumns, entryOf, type Entry, type EntrySource } from './entry'

const ROWS_PER_READ = 1000

const fields = entryColumns.map(([field, column]) => sql`${sql.raw(`'${field}'`)}, ${column}`)
/** As one JSON value, since both drivers decode that much faster than rows of columns. */
const sources = sql<EntrySource[] | null>`json_agg(json_build_object(${sql.join(fields, sql`,`)}))`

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
 * The animals written after a revision, up to the state of the database that it also returns.
 * It reads on until no writer is ahead, since a rewritten row moves to a later revision.
 */
export async function readChanges(db: Db, after: number, foundFrom?: Day) {
  const entries: Entry[] = []
  const isWanted = foundFrom ? gte(animals.foundDate, foundFrom) : undefined
  let head = await readSyncState(db)
  let read = after
  while (read < head.revision) {
    const isUnread = gt(animals.revision, read)
    const end = read + 1 < head.revision ? await endOfRead(db, isUnread) : undefined
    read = end ?? head.revision
    const [batch] = await db
      .select({ sources })
      .from(animals)
      .where(and(isUnread, lte(animals.revision, read), isWanted))
    entries.push(...(batch?.sources ?? []).map(entryOf))
    if (read >= head.revision) head = await readSyncState(db)
  }
  const { revision, directoryRevision, lastGood } = head
  return { entries, revision, directoryRevision, syncedAt: lastGood?.finishedAt ?? null }
}
