import { daysBetween, koreaDay, noticePeriod } from '@adoption/shared'
import { subDays } from 'date-fns/subDays'
import { and, eq, gte, inArray, notExists, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { noticeReminders } from '../../db/schema/alerts'
import { animals } from '../../db/schema/animals'
import { wishlistItems } from '../../db/schema/wishlist'
import { isDaytime } from './daytime'
import { findWatched, type Watched } from './watchers'

const REMINDER_DAYS = 2

async function endingSoon(db: Db, at: Date) {
  const { noticeNo, foundDate, noticeStart, noticeEnd, noticeChanges, status } = animals
  const wanted = db.select({ noticeNo: wishlistItems.noticeNo }).from(wishlistItems)
  const inCare = await db
    .select({ noticeNo, foundDate, noticeStart, noticeEnd, noticeChanges })
    .from(animals)
    .where(and(eq(status, 'protecting'), inArray(noticeNo, wanted)))
  // The whole of the last days counts, so that a day on which the server was down is made up.
  return inCare.flatMap(animal => {
    const daysLeft = daysBetween(koreaDay(at), noticePeriod(animal).end)
    return daysLeft >= 0 && daysLeft <= REMINDER_DAYS ? animal.noticeNo : []
  })
}

export async function dueReminders(db: Db, at: Date) {
  if (!isDaytime(at)) return []
  const reminded = and(
    eq(noticeReminders.userId, wishlistItems.userId),
    eq(noticeReminders.noticeNo, wishlistItems.noticeNo),
    // A reminder from before these last days was of an end that the shelter has since put off.
    gte(noticeReminders.sentAt, subDays(at, REMINDER_DAYS + 1))
  )
  const notYet = notExists(db.select().from(noticeReminders).where(reminded))
  return findWatched(db, await endingSoon(db, at), notYet)
}

export async function recordReminders(tx: Db, sent: Watched[], at: Date) {
  await tx.execute(sql`
    insert into ${noticeReminders} (user_id, notice_no, sent_at)
    select ${users.id}, "noticeNo", ${at.toISOString()}::timestamptz
    from json_to_recordset(${JSON.stringify(sent)}::text::json)
      as sent("noticeNo" text, "memberIds" text[])
    join ${users} on ${users.id} = any("memberIds")
    for key share of ${users}
    on conflict (user_id, notice_no) do update set sent_at = excluded.sent_at`)
}
