import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import { users } from '../../db/schema/account'
import { news, notifications } from '../../db/schema/alerts'
import { ApiError } from '../../lib/api-error'
import type { Catalogue } from '../catalogue'
import type { Context } from '../context'
import { readNews, toNotification, withAnimals } from './notification'
import { isPublished } from './round'

const { userId: owner, unread } = notifications

export function createInbox({ db }: Context, catalogue: Catalogue) {
  /** An inbox is a few hundred numbers, so it is read whole. */
  async function open(userId: string) {
    const rounds = await db
      .select({ news: notifications.news, unread, language: users.language })
      .from(notifications)
      .innerJoin(users, eq(users.id, owner))
      .where(and(eq(owner, userId), isPublished))
    const language = rounds[0]?.language ?? 'ko'
    const unseen = new Set(rounds.flatMap(round => round.unread))
    return {
      newestFirst: rounds.flatMap(round => round.news).sort((a, b) => b - a),
      unseen,
      read: async (numbers: number[]) =>
        (await readNews(db, numbers))
          .reverse()
          .map(each => toNotification(each, language, !unseen.has(each.number))),
    }
  }

  /** 0, which comes before all news, for an id that is unknown or has been trimmed. */
  async function numberOf(id: string) {
    const [found] = await db.select({ number: news.number }).from(news).where(eq(news.id, id))
    return found?.number ?? 0
  }

  return {
    /** A cursor is the id of a page's last notification. */
    async page(userId: string, { cursor, limit }: { cursor?: string; limit: number }) {
      if (cursor && !z.uuid().safeParse(cursor).success) {
        throw new ApiError('invalid_cursor', 'The cursor is not one that this list gave')
      }
      const before = cursor ? await numberOf(cursor) : Infinity
      const inbox = await open(userId)
      const rest = inbox.newestFirst.filter(number => number < before)
      const items = await inbox.read(rest.slice(0, limit))
      return {
        items: await withAnimals(catalogue, items),
        nextCursor: (rest.length > limit && items.at(-1)?.id) || null,
        unread: inbox.unseen.size,
      }
    },

    async news(userId: string, after?: string) {
      const announced = after ? await numberOf(after) : 0
      const inbox = await open(userId)
      const fresh = inbox.newestFirst.filter(each => each > announced && inbox.unseen.has(each))
      const [latest = null] = await inbox.read(fresh.slice(0, 1))
      return { count: fresh.length, latest }
    },

    async markRead(userId: string, id: string) {
      const number = sql`${await numberOf(id)}::integer`
      const marked = await db
        .update(notifications)
        .set({ unread: sql`array_remove(${unread}, ${number})` })
        .where(and(eq(owner, userId), sql`${number} = any(${notifications.news})`))
        .returning({ owner })
      if (marked.length === 0) throw new ApiError('not_found', 'No such notification')
    },

    async markAllRead(userId: string) {
      await db
        .update(notifications)
        .set({ unread: [] })
        .where(and(eq(owner, userId), sql`${unread} <> '{}'`, isPublished))
    },
  }
}
