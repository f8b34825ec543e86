import { sql } from 'drizzle-orm'
import pLimit from 'p-limit'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { news, notifications, unpushedRounds } from '../../db/schema/alerts'
import { inParts } from '../../lib/in-parts'
import type { News } from './notification'

export const ROUND_CHANNEL = 'alert_round'
const ROWS_AT_ONCE = 250
const WRITERS = 3

export type Story = Pick<News, 'reason' | 'noticeNo' | 'wording'>

/** All the alerts of one sync. */
export interface Round {
  /** The last comes first in an inbox. */
  stories: Story[]
  /** For each member, the places in `stories` of those that they are told. */
  audience: Map<string, number[]>
}

export function tell({ audience }: Round, memberId: string, places: number[]) {
  if (places.length > 0) audience.set(memberId, audience.get(memberId)?.concat(places) ?? places)
}

/** A member's row counts only once its news is stored. Those that a crash leaves never do. */
export const isPublished = sql`exists (select from ${news} where ${news.number} = ${notifications.round})`

async function reserveNumbers(db: Db, count: number) {
  const rows = await db
    .select({ number: sql`nextval('news_number_seq')`.mapWith(Number) })
    .from(sql`generate_series(1, ${count}::integer)`)
  return rows.map(({ number }) => number)
}

/**
 * Writes the members' rows ahead, in statements short enough to hold up nobody on the embedded
 * database. Gives the last step, which shows them all at once and belongs in a transaction.
 */
export async function prepareRound(db: Db, { stories, audience }: Round, sentAt: Date) {
  const numbers = await reserveNumbers(db, stories.length)
  const round = Number(numbers.at(-1))

  await pLimit(WRITERS).map(inParts([...audience], ROWS_AT_ONCE), async part => {
    const rows = part.map(([id, places]) => ({ id, news: places.map(place => numbers[place]) }))
    // The lock passes over an account that is being deleted, which would fail the whole round.
    await db.execute(sql`
      insert into ${notifications} (user_id, round, news, unread)
      select id, ${round}::integer, told.news, told.news
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as told(id text, news integer[])
      join ${users} using (id)
      for key share of ${users}`)
  })

  return async function publish(tx: Db) {
    if (audience.size === 0) return
    const rows = stories.map((story, place) => ({
      ...story,
      number: numbers[place],
      id: crypto.randomUUID(),
      sentAt,
    }))
    for (const part of inParts(rows, ROWS_AT_ONCE)) await tx.insert(news).values(part)
    await tx.insert(unpushedRounds).values({ round })
    await tx.execute(sql`select pg_notify(${ROUND_CHANNEL}, ${String(round)})`)
  }
}
