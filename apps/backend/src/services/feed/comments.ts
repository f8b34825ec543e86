import { randomUUID } from 'node:crypto'
import type { Comment } from '@adoption/shared'
import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { comments, posts } from '../../db/schema/feed'
import { writeAs } from '../account/write-as'
import { lockPost, lockShownPost, noSuchPost, visibleTo } from './access'
import { isCommentBlocked } from './blocks'
import { nickname } from './members'
import { byTime, toPage, type PageQuery } from './paging'
import { screenText } from './screening'

const select = (db: Db) =>
  db
    .select({ ...getTableColumns(comments), authorNickname: nickname })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))

const toComment = (row: Awaited<ReturnType<typeof select>>[number]): Comment => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
})

const notYours = () => new ApiError('forbidden', "That is another member's comment")

export async function findComment(db: Db, id: string, postId?: string) {
  const underPost = postId ? eq(comments.postId, postId) : undefined
  const [row] = await select(db).where(and(eq(comments.id, id), underPost))
  if (!row) throw new ApiError('not_found', 'No such comment')
  return toComment(row)
}

const addToCount = (tx: Db, postId: string, change: number) =>
  tx
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${change}` })
    .where(eq(posts.id, postId))

async function erase(tx: Db, { id, postId }: Comment) {
  const erased = await tx.delete(comments).where(eq(comments.id, id)).returning()
  await addToCount(tx, postId, -erased.length)
}

export function createComments({ db, now }: Context) {
  async function pageWhere(
    filter: SQL | undefined,
    { cursor, limit }: PageQuery,
    { after, order } = byTime(comments, 'newest')
  ) {
    const rows = await select(db)
      .where(and(filter, after(cursor)))
      .orderBy(...order)
      .limit(limit + 1)
    const { items, nextCursor } = toPage(rows, limit)
    return { items: items.map(toComment), nextCursor }
  }

  async function page(postId: string, query: PageQuery, viewerId?: string) {
    const [post] = await db
      .select({ authorId: posts.authorId })
      .from(posts)
      .where(and(eq(posts.id, postId), visibleTo(viewerId)))
    if (!post) throw noSuchPost()
    const seen = and(eq(comments.postId, postId), not(isCommentBlocked(post.authorId, viewerId)))
    return pageWhere(seen, query, byTime(comments, 'oldest'))
  }

  const pageBy = (authorId: string, query: PageQuery) =>
    pageWhere(eq(comments.authorId, authorId), query)

  const add = (authorId: string, postId: string, text: string, id: string = randomUUID()) =>
    writeAs(db, authorId, async tx => {
      screenText(text)
      await lockShownPost(tx, postId, authorId)
      const made = await tx
        .insert(comments)
        .values({ id, postId, authorId, text, createdAt: now() })
        .onConflictDoNothing()
        .returning({ id: comments.id })
      await addToCount(tx, postId, made.length)
      const comment = await findComment(tx, id, postId)
      if (comment.authorId !== authorId) throw notYours()
      return comment
    })

  const remove = (memberId: string, postId: string, id: string) =>
    writeAs(db, memberId, async tx => {
      // Also from a post under review or behind a block, or the comment would come back with it.
      const post = await lockPost(tx, postId)
      const comment = await findComment(tx, id, postId)
      if (![comment.authorId, post.authorId].includes(memberId)) throw notYours()
      await erase(tx, comment)
    })

  const removeAny = (id: string) =>
    db.transaction(async tx => {
      const comment = await findComment(tx, id)
      await lockPost(tx, comment.postId)
      await erase(tx, comment)
    })

  return { pageWhere, page, pageBy, add, remove, removeAny }
}

export type Comments = ReturnType<typeof createComments>
