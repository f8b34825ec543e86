import { sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { news, notifications, unpushedRounds } from '../../db/schema/alerts'
import type { News } from './notification'

export const ROUND_CHANNEL = 'alert_round'
const ROWS_AT_ONCE = 1000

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

function* inParts<Item>(items: Item[]) {
  for (let at = 0; at < items.length; at += ROWS_AT_ONCE) yield items.slice(at, at + ROWS_AT_ONCE)
}

/** The inboxes, the word to the servers and the dispatcher's work all commit together. */
export async function storeRound(tx: Db, { stories, audience }: Round, sentAt: Date) {
  if (audience.size === 0) return
  const numbers: number[] = []
  for (const part of inParts(stories)) {
    const rows = part.map(story => ({ ...story, id: crypto.randomUUID(), sentAt }))
    const stored = await tx.insert(news).values(rows).returning({ number: news.number })
    numbers.push(...stored.map(({ number }) => number))
  }
  const round = Number(numbers.at(-1))

  for (const part of inParts([...audience])) {
    const rows = part.map(([id, places]) => ({ id, news: places.map(place => numbers[place]) }))
    // The lock passes over an account that is being deleted, which would fail the whole round.
    await tx.execute(sql`
      insert into ${notifications} (user_id, round, news, unread)
      select id, ${round}::integer, told.news, told.news
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as told(id text, news integer[])
      join ${users} using (id)
      for key share of ${users}`)
  }
  await tx.insert(unpushedRounds).values({ round })
  await tx.execute(sql`select pg_notify(${ROUND_CHANNEL}, ${String(round)})`)
}
