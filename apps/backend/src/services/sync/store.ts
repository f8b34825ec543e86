import { isInCare, noticePeriod } from '@adoption/shared'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { animals, type AnimalRow } from '../../db/schema/animals'
import type { AnimalContent } from './content'
import { advance } from '../../db/sync-state'

/** Far more than can happen while someone pages through a list. */
const SORT_KEYS_KEPT = 8

const columns = Object.entries(getTableColumns(animals))
const recordType = sql.raw(columns.map(([, type], at) => `"${at}" ${type.getSQLType()}`).join())
const everyColumn = Object.fromEntries(
  columns
    .filter(([, column]) => !column.primary)
    .map(([key, { name }]) => [key, sql.raw(`excluded."${name}"`)])
)

/** Keyed by position, since the names of the columns would be half of the text. */
const numbered = (row: AnimalRow) => ({ ...columns.map(([key]) => row[key as keyof AnimalRow]) })

/** The rows travel as one JSON parameter, which is many times quicker than one for each value. */
const upsert = (tx: Db, rows: AnimalRow[]) =>
  tx
    .insert(animals)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows.map(numbered))}::text::json) as r(${recordType})`
    )
    .onConflictDoUpdate({ target: animals.providerId, set: everyColumn })

export async function readFingerprints(db: Db, providerIds: string[]) {
  const [row] = await db
    .select({
      byId: sql<Record<string, string> | null>`
        json_object_agg(${animals.providerId}, ${animals.fingerprint})`,
    })
    .from(animals)
    .where(isAnyOf(animals.providerId, providerIds))
  return new Map(Object.entries(row?.byId ?? {}))
}

/** Gives out each notice number as a key, with a suffix when another animal has it. */
async function keyIssuer(tx: Db, numbers: string[]) {
  const rows = await tx
    .select({ noticeNo: animals.noticeNo })
    .from(animals)
    .where(isAnyOf(animals.noticeNo, numbers))
  const taken = new Set(rows.map(row => row.noticeNo))
  const isStored = async (key: string) => (await tx.$count(animals, eq(animals.noticeNo, key))) > 0

  return async (number: string) => {
    let key = number
    for (let suffix = 2; taken.has(key) || (key !== number && (await isStored(key))); suffix++) {
      key = `${number}~${suffix}`
    }
    taken.add(key)
    return key
  }
}

const sortKeyOf = (animal: AnimalContent | AnimalRow) => ({
  foundDate: animal.foundDate,
  noticeEnd: noticePeriod(animal).end,
  inCare: isInCare(animal),
})

function revised(old: AnimalRow, content: AnimalContent, revision: number, at: Date): AnimalRow {
  const { status, otherOutcome } = content
  const row = { ...old, ...content, revision }
  // Devices keep the newer of two copies, so this must grow even if the clock does not.
  row.updatedAt = new Date(Math.max(at.getTime(), old.updatedAt.getTime() + 1))
  if (status !== old.status || otherOutcome !== old.otherOutcome) {
    row.statusChanges = [...old.statusChanges, { status, otherOutcome, seenAt: at.toISOString() }]
  }
  if (!isDeepStrictEqual(sortKeyOf(old), sortKeyOf(content))) {
    const former = { until: revision, ...sortKeyOf(old) }
    row.formerSortKeys = [...old.formerSortKeys, former].slice(-SORT_KEYS_KEPT)
  }
  return row
}

/** Writes new and changed animals as one revision. */
export async function storeAnimals(tx: Db, contents: AnimalContent[], at: Date) {
  const revision = await advance(tx, 'revision')
  const providerIds = contents.map(content => content.providerId)
  const stored = await tx.select().from(animals).where(isAnyOf(animals.providerId, providerIds))
  const storedById = new Map(stored.map(row => [row.providerId, row]))
  const issueKey = await keyIssuer(
    tx,
    contents.map(content => content.displayNoticeNo)
  )

  const [added, updated, statusChanged]: [AnimalRow[], AnimalRow[], AnimalRow[]] = [[], [], []]
  // Oldest first, so that of two animals with one number the earlier keeps it plain.
  for (const content of contents.toReversed()) {
    const old = storedById.get(content.providerId)
    if (old) {
      const row = revised(old, content, revision, at)
      updated.push(row)
      if (row.statusChanges.length > old.statusChanges.length) statusChanged.push(row)
    } else {
      const noticeNo = await issueKey(content.displayNoticeNo)
      const history = { statusChanges: [], formerSortKeys: [], firstRevision: revision }
      added.push({ ...content, ...history, noticeNo, revision, updatedAt: at })
    }
  }
  await upsert(tx, [...added, ...updated])
  return { added, updated, statusChanged }
}
