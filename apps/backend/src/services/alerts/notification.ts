import type { AlertReason, Language, Notification } from '@adoption/shared'
import { sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { news } from '../../db/schema/alerts'
import type { Catalogue } from '../catalogue'

export type News = typeof news.$inferSelect

const types: Record<AlertReason, Notification['type']> = {
  arrived: 'newInRegion',
  statusChanged: 'statusChanged',
  noticeExtended: 'statusChanged',
  noticeShortened: 'statusChanged',
  noticeEnding: 'noticeEnding',
}

export const toNotification = (
  { id, reason, noticeNo, wording, sentAt }: News,
  language: Language,
  read: boolean
): Notification => ({
  id,
  type: types[reason],
  reason,
  noticeNo,
  title: wording[language].title,
  body: wording[language].body,
  sentAt: sentAt.toISOString(),
  read,
})

/** Oldest first. */
export const readNews = (db: Db, numbers: number[]) =>
  db
    .select()
    .from(news)
    .where(sql`${news.number} = any(${sql.param(numbers)}::integer[])`)
    .orderBy(news.number)

/** Animals are never deleted, so none is left out. */
export async function withAnimals(catalogue: Catalogue, items: Notification[]) {
  const animals = await catalogue.findMany(items.map(({ noticeNo }) => noticeNo))
  return items.flatMap(item => {
    const animal = animals.get(item.noticeNo)
    return animal ? { ...item, animal } : []
  })
}
