import { notInArray, sql } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import type { Context } from '../context'
import { regions, shelters, type RegionRow } from '../../db/schema/directory'
import type { Provider } from '../../provider'
import { ProviderError } from '../../provider/provider-error'
import { realDistricts } from '../regions/districts'
import { advance } from '../../db/sync-state'

/** A reorganisation replaces regions, and leaves their number about as it was. */
const LEAST_KEPT = 0.95

async function fetchRegions(provider: Provider, stored: RegionRow[]) {
  const provinces = await provider.provinces()
  if (provinces.length === 0) throw new ProviderError('The provider listed no provinces')
  const rows: RegionRow[] = []
  for (const province of provinces) {
    const districts = realDistricts(province, await provider.districts(province.code))
    if (districts.length === 0 && stored.some(row => row.parentCode === province.code)) {
      throw new ProviderError(`The provider listed no districts of ${province.name}`)
    }
    rows.push(
      ...districts.map(district => ({ ...district, parentCode: province.code, current: true })),
      { ...province, parentCode: null, current: true }
    )
  }
  if (rows.length < stored.length * LEAST_KEPT) {
    throw new ProviderError(`The provider listed only ${rows.length} of ${stored.length} regions`)
  }
  return new Map(rows.map(row => [row.code, row]))
}

export async function syncRegions({ db }: Context, provider: Provider) {
  const stored = (await db.select().from(regions)).filter(row => row.current)
  const listed = await fetchRegions(provider, stored)
  if (isDeepStrictEqual(listed, new Map(stored.map(row => [row.code, row])))) return
  await db.transaction(async tx => {
    await advance(tx, 'directoryRevision')
    await tx
      .update(regions)
      .set({ current: false })
      .where(notInArray(regions.code, [...listed.keys()]))
    await tx
      .insert(regions)
      .values([...listed.values()])
      .onConflictDoUpdate({
        target: regions.code,
        set: { name: sql`excluded.name`, parentCode: sql`excluded.parent_code`, current: true },
      })
  })
}

export async function syncShelters({ db, now }: Context, provider: Provider) {
  const listed = new Map((await provider.shelters()).map(shelter => [shelter.id, shelter]))
  const stored = new Map((await db.select().from(shelters)).map(row => [row.id, row.listing]))
  const changed = [...listed.values()].filter(
    ({ id, listing }) => !isDeepStrictEqual(listing, stored.get(id))
  )
  if (changed.length === 0) return
  await db.transaction(async tx => {
    await advance(tx, 'directoryRevision')
    await tx
      .insert(shelters)
      .values(changed.map(shelter => ({ ...shelter, updatedAt: now() })))
      .onConflictDoUpdate({
        target: shelters.id,
        set: { listing: sql`excluded.listing`, updatedAt: now() },
      })
  })
}
