import { memoise, type Animal, type AnimalFilter } from '@adoption/shared'
import { and, eq, gt, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { subscriptions } from '../../db/schema/alerts'
import type { Catalogue } from '../catalogue'
import { fromStored } from './stored-search'

const MEMBERS_AT_ONCE = 250

const { userId, filter, active } = subscriptions

/** With their searches as lines of JSON. */
const membersAfter = (db: Db, id: string) =>
  db
    .select({ id: userId, searches: sql<string>`string_agg(${filter}::text, E'\\n')` })
    .from(subscriptions)
    .where(and(gt(userId, id), eq(active, true)))
    .groupBy(userId)
    .orderBy(userId)
    .limit(MEMBERS_AT_ONCE)

/** Each member who has alerts, with the places in `arrivals` of those that their searches list. */
export async function* subscribersOf(db: Db, catalogue: Catalogue, arrivals: Animal[]) {
  if (arrivals.length === 0) return
  const listedBy = catalogue.matching(arrivals)
  const placeOf = new Map(arrivals.map((animal, place) => [animal, place]))
  const placesFor = memoise((search: string) =>
    listedBy(fromStored(JSON.parse(search) as Partial<AnimalFilter>)).map(animal =>
      Number(placeOf.get(animal))
    )
  )

  for (let after: string | undefined = ''; after !== undefined;) {
    const members = await membersAfter(db, after)
    for (const { id, searches } of members) {
      yield { memberId: id, places: [...new Set(searches.split('\n').flatMap(placesFor))] }
    }
    after = members[MEMBERS_AT_ONCE - 1]?.id
  }
}
