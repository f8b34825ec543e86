import { sql, type SQL } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { alertPrefs, noticeReminders, subscriptions } from '../../db/schema/alerts'
import { wishlistItems } from '../../db/schema/wishlist'
import type { Regions } from '../regions'
import type { ChangedAnimal } from '../sync'

/** A statement whose rows pair a `user_id` with a `notice_no`, each pair once. */
export type Audience = SQL

/** Members with a region alert that takes one of these animals. */
export async function subscribersOf(tx: Db, regions: Regions, animals: ChangedAnimal[]) {
  const subscribed = await tx.selectDistinct({ code: subscriptions.regionCode }).from(subscriptions)
  const matches = subscribed
    .filter(({ code }) => regions.find(code))
    .flatMap(({ code }) => {
      const covered = regions.coveredBy(code)
      return animals
        .filter(({ regionCode }) => regionCode !== null && covered.has(regionCode))
        .map(({ noticeNo, kind }) => ({ code, kind, notice_no: noticeNo }))
    })
  return sql`
    select distinct ${subscriptions.userId}, animal.notice_no
    from json_to_recordset(${JSON.stringify(matches)}::text::json)
      as animal(code text, kind text, notice_no text)
    join ${subscriptions} on ${subscriptions.regionCode} = animal.code
    where ${subscriptions.active} and ${subscriptions.kind} in ('all', animal.kind)`
}

/** Members who have one of these animals on their wishlist, and want to hear of it. */
export const watchersOf = (noticeNos: string[]): Audience => sql`
  select ${wishlistItems.userId}, ${wishlistItems.noticeNo}
  from ${wishlistItems} left join ${alertPrefs} using (user_id)
  where ${isAnyOf(wishlistItems.noticeNo, noticeNos)}
    and ${alertPrefs.interestedAlerts} is not false`

/** Those of an audience with no reminder of that animal since a time. It records them as reminded. */
export const notYetReminded = (audience: Audience, since: Date, at: Date): Audience => sql`
  insert into ${noticeReminders} (user_id, notice_no, sent_at)
  select due.user_id, due.notice_no, ${at.toISOString()}::timestamptz
  from (${audience}) due join ${users} on ${users.id} = due.user_id
  for key share of ${users}
  on conflict (user_id, notice_no) do update set sent_at = excluded.sent_at
    where ${noticeReminders.sentAt} < ${since.toISOString()}::timestamptz
  returning user_id, notice_no`
