import { min, ne } from 'drizzle-orm'
import { hash } from 'node:crypto'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import type { Regions } from '../regions'
import { identityOf } from './identity'

const ID_LENGTH = 12

/** Each district registers a shelter under a number of its own. This tells which are one place. */
export function createPlaces(regions: Regions) {
  const byMark = new Map<string, string>()
  /** A few hundred spellings cover every animal. */
  const bySpelling = new Map<string, string>()

  const idOf = (marks: string[]) =>
    marks.map(mark => byMark.get(mark)).find(Boolean) ??
    hash('sha1', marks[0] ?? '').slice(0, ID_LENGTH)

  return {
    find: (name: string, address: string) => idOf(identityOf(regions, name, address).marks),
    /** As `find`, and from now on the place is also known by this name and this address. */
    enter(name: string, address: string, knownId?: string) {
      const spelling = `${name}\n${address}`
      const entered = bySpelling.get(spelling)
      if (entered) return entered
      const { marks } = identityOf(regions, name, address)
      const id = knownId ?? idOf(marks)
      for (const mark of marks) if (!byMark.has(mark)) byMark.set(mark, id)
      bySpelling.set(spelling, id)
      return id
    },
  }
}

export type Places = ReturnType<typeof createPlaces>

/** The places of the stored animals. Their ids are in saved searches, so they are given only once. */
export async function readPlaces(db: Db, regions: Regions) {
  const { shelterName: name, shelterAddress: address, placeId } = animals
  const rows = await db
    .select({ name, address, placeId })
    .from(animals)
    .where(ne(placeId, ''))
    .groupBy(name, address, placeId)
    .orderBy(min(animals.firstRevision), placeId)
  const places = createPlaces(regions)
  for (const row of rows) places.enter(row.name, row.address, row.placeId)
  return places
}
