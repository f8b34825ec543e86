import { keySchema } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { animals, type AnimalRow } from '../../db/schema/animals'

/** The provider's own id is 15 digits, and outlasts a corrected number and a new import. */
export const sharePathOf = ({ providerId }: Pick<AnimalRow, 'providerId'>) =>
  `/a/${encodeURIComponent(providerId)}`

/** The key of the animal that `/a/:code` leads to. */
export async function findShared(db: Db, code: string) {
  if (!keySchema.safeParse(code).success) return undefined
  const [row] = await db
    .select({ noticeNo: animals.noticeNo })
    .from(animals)
    .where(eq(animals.providerId, code))
  return row?.noticeNo
}
