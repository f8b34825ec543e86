import type { Day } from '@adoption/shared'
import { and, gt, gte, lte, sql } from 'drizzle-orm'
import { setImmediate as yieldToRequests } from 'node:timers/promises'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import { syncState } from '../../db/schema/sync'
import { entryColumns, entryOf, type Entry, type EntrySource } from './entry'

/** A revision writes at most a few hundred animals. */
const REVISIONS_PER_READ = 5

const fields = entryColumns.map(([field, column]) => sql`${sql.raw(`'${field}'`)}, ${column}`)
/** As one JSON value, since both drivers decode that much faster than rows of columns. */
const sources = sql<EntrySource[] | null>`json_agg(json_build_object(${sql.join(fields, sql`,`)}))`

async function readHead(db: Db) {
  const { revision, directoryRevision, lastGood } = syncState
  const [head] = await db.select({ revision, directoryRevision, lastGood }).from(syncState)
  return head!
}

/**
 * The animals written after a revision, up to the state of the database that it also returns.
 * It reads on until no writer is ahead, since a rewritten row moves to a later revision.
 */
export async function readChanges(db: Db, after: number, foundFrom?: Day) {
  const entries: Entry[] = []
  let head = await readHead(db)
  for (let read = after; read < head.revision;) {
    const upTo = Math.min(read + REVISIONS_PER_READ, head.revision)
    const [batch] = await db
      .select({ sources })
      .from(animals)
      .where(
        and(
          gt(animals.revision, read),
          lte(animals.revision, upTo),
          foundFrom ? gte(animals.foundDate, foundFrom) : undefined
        )
      )
    entries.push(...(batch?.sources ?? []).map(entryOf))
    read = upTo
    await yieldToRequests()
    if (read === head.revision) head = await readHead(db)
  }
  const { revision, directoryRevision, lastGood } = head
  return { entries, revision, directoryRevision, syncedAt: lastGood?.finishedAt ?? null }
}
