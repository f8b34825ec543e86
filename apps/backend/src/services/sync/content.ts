import { sql } from 'drizzle-orm'
import { hash } from 'node:crypto'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import type { AnimalRecord } from '../../provider/animal-record'
import type { Regions } from '../regions'

/** The fingerprint covers the region, so that a new region list reaches the stored animals. */
export function contentOf(record: AnimalRecord, regions: Regions) {
  // A notice number starts with the short name of its province.
  const region =
    regions.locate(record.authority) ?? regions.locate(record.displayNoticeNo.replace(/-.*/, ''))
  const regionCode = region?.code ?? null
  const values = Object.values({ ...record, editedOn: null })
  const fingerprint = hash('sha1', JSON.stringify([values, regionCode]), 'base64url')
  return Object.assign(record, { regionCode, fingerprint, missingSince: null })
}

export type AnimalContent = ReturnType<typeof contentOf>

/** A missing record's is null, so that its return counts as a change. */
export async function readFingerprints(db: Db, providerIds: string[]) {
  const { providerId, missingSince, fingerprint } = animals
  const [row] = await db
    .select({
      byId: sql<Record<string, string | null> | null>`
        json_object_agg(${providerId}, case when ${missingSince} is null then ${fingerprint} end)`,
    })
    .from(animals)
    .where(isAnyOf(providerId, providerIds))
  return new Map(Object.entries(row?.byId ?? {}))
}
