import { eq } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'

/** Gives out each notice number as a key, with a suffix when another animal has it. */
export async function keyIssuer(tx: Db, numbers: string[]) {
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
