import { gt } from 'drizzle-orm'
import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { isAnyOf } from '../../db/any-of'
import { animals } from '../../db/schema/animals'
import { READ_FIELDS, readingOf, TYPED_FIELDS, type Reading, type Typed } from '../animal/reading'
import type { Context } from '../context'
import type { Write } from './writer'

const ROWS_PER_READ = 500

const FIELDS = ['noticeNo', 'placeId', ...TYPED_FIELDS, ...READ_FIELDS] as const
const columns = Object.fromEntries(FIELDS.map(field => [field, animals[field]])) as Pick<
  typeof animals,
  (typeof FIELDS)[number]
>

function readsDifferently(row: Typed & Reading) {
  const reading = readingOf(row)
  return READ_FIELDS.some(field => !isDeepStrictEqual(row[field], reading[field]))
}

/**
 * Rewrites the stored animals that this release reads differently, as with a better word list. It
 * compares results, so there is no version to raise, and devices see an ordinary change.
 */
export async function rereadAnimals({ db, stopping }: Context, write: Write) {
  for (let after: string | undefined = ''; after !== undefined;) {
    stopping.throwIfAborted()
    await yieldToRequests()
    const rows: (Typed & Reading & { noticeNo: string; placeId: string })[] = await db
      .select(columns)
      .from(animals)
      .where(gt(animals.noticeNo, after))
      .orderBy(animals.noticeNo)
      .limit(ROWS_PER_READ)
    const stale = rows.flatMap(row => (!row.placeId || readsDifferently(row) ? row.noticeNo : []))
    if (stale.length > 0) {
      await write(await db.select().from(animals).where(isAnyOf(animals.noticeNo, stale)))
    }
    after = rows.at(-1)?.noticeNo
  }
}
