import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { NO_FILTER, type Animal, type AnimalFilter } from '@adoption/shared'
import { and, eq, gt, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { subscriptions } from '../../db/schema/alerts'
import type { Catalogue } from '../catalogue'

const MEMBERS_AT_ONCE = 250

const { userId, filter, active } = subscriptions

const membersAfter = (db: Db, id: string) =>
  db
    .select({ id: userId, searches: sql<Partial<AnimalFilter>[]>`json_agg(${filter})` })
    .from(subscriptions)
    .where(and(gt(userId, id), eq(active, true)))
    .groupBy(userId)
    .orderBy(userId)
    .limit(MEMBERS_AT_ONCE)

/** Each member who has alerts, with the places in `arrivals` of those that their searches list. */
export async function* subscribersOf(db: Db, catalogue: Catalogue, arrivals: Animal[]) {
  if (arrivals.length === 0) return
  const listedBy = catalogue.matching(arrivals)
  const placeOf = new Map(arrivals.map(({ noticeNo }, place) => [noticeNo, place]))

  for (let after: string | undefined = ''; after !== undefined; await yieldToRequests()) {
    const members = await membersAfter(db, after)
    for (const { id, searches } of members) {
      const places = new Set<number>()
      for (const search of searches) {
        for (const { noticeNo } of listedBy({ ...NO_FILTER, ...search })) {
          places.add(Number(placeOf.get(noticeNo)))
        }
      }
      yield { memberId: id, places: [...places] }
    }
    after = members[MEMBERS_AT_ONCE - 1]?.id
  }
}
