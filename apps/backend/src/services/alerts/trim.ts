import { subDays } from 'date-fns/subDays'
import { lt, lte, max, sql, type Column } from 'drizzle-orm'
import { news, noticeReminders, notifications } from '../../db/schema/alerts'
import type { Context } from '../context'
import { isPublished } from './round'

const KEPT_DAYS = 90
const KEPT_PER_MEMBER = 500

const kept = (numbers: Column) =>
  sql`array(select number from unnest(${numbers}) number where number > cut.at)`

export async function trimInboxes({ db, now }: Context) {
  const oldest = subDays(now(), KEPT_DAYS)
  const [expired] = await db
    .select({ through: max(news.number) })
    .from(news)
    .where(lt(news.sentAt, oldest))
  const through = expired?.through ?? 0
  await db.delete(notifications).where(sql`${through}::integer >= any(${notifications.news})`)
  await db.delete(news).where(lte(news.number, through))
  await db.delete(noticeReminders).where(lt(noticeReminders.sentAt, oldest))

  await db.execute(sql`
    update ${notifications}
    set news = ${kept(notifications.news)}, unread = ${kept(notifications.unread)}
    from (
      select user_id, (array_agg(number order by number desc))[${KEPT_PER_MEMBER + 1}] as at
      from ${notifications}, unnest(${notifications.news}) number where ${isPublished}
      group by user_id having count(*) > ${KEPT_PER_MEMBER}
    ) cut
    where ${notifications.userId} = cut.user_id and cut.at >= any(${notifications.news})`)
  await db.delete(notifications).where(sql`${notifications.news} = '{}'`)
}
