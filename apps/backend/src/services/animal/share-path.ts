import { linkPaths } from '@adoption/shared'
import type { Db } from '../../db/database'
import { isAnyOf } from '../../db/any-of'
import { animals, type AnimalRow } from '../../db/schema/animals'

/** The provider's own id is 15 digits, and outlasts a corrected number and a new import. */
export const sharePathOf = ({ providerId }: Pick<AnimalRow, 'providerId'>) =>
  linkPaths.animal + encodeURIComponent(providerId)

/** The key of the animal that each `/a/:code` leads to, by its code. */
export async function findShared(db: Db, codes: string[]) {
  const rows = await db
    .select({ code: animals.providerId, noticeNo: animals.noticeNo })
    .from(animals)
    .where(isAnyOf(animals.providerId, codes))
  return new Map(rows.map(({ code, noticeNo }) => [code, noticeNo]))
}
