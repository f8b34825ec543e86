import { randomUUID } from 'node:crypto'
import type { Comment } from '@adoption/shared'
import { and, eq, getTableColumns } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { comments, posts } from '../../db/schema/feed'
import { writeAs } from '../account/write-as'
import { isVisible, lockPost, lockShownPost, noSuchPost } from './access'
import { byTime, toPage, type PageQuery } from './paging'
import { nickname } from './reading'

const oldestFirst = byTime(comments, 'oldest')

const select = (db: Db) =>
  db
    .select({ ...getTableColumns(comments), authorNickname: nickname })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))

const toComment = (row: Awaited<ReturnType<typeof select>>[number]): Comment => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
})

const setCount = (tx: Db, postId: string, commentCount: number) =>
  tx.update(posts).set({ commentCount }).where(eq(posts.id, postId))

async function ownComment(tx: Db, authorId: string, postId: string, id: string) {
  const [row] = await select(tx).where(and(eq(comments.id, id), eq(comments.postId, postId)))
  if (!row) throw new ApiError('not_found', 'No such comment')
  if (row.authorId !== authorId) throw new ApiError('forbidden', "That is another member's comment")
  return toComment(row)
}

export function createComments({ db, now }: Context) {
  async function page(postId: string, { cursor, limit }: PageQuery, viewerId?: string) {
    const [post] = await db.select().from(posts).where(eq(posts.id, postId))
    if (!post || !isVisible(post, viewerId)) throw noSuchPost()
    const rows = await select(db)
      .where(and(eq(comments.postId, postId), oldestFirst.after(cursor)))
      .orderBy(...oldestFirst.order)
      .limit(limit + 1)
    const { items, nextCursor } = toPage(rows, limit)
    return { items: items.map(toComment), nextCursor }
  }

  const add = (authorId: string, postId: string, text: string, id: string = randomUUID()) =>
    writeAs(db, authorId, async tx => {
      const post = await lockShownPost(tx, postId)
      const [made] = await tx
        .insert(comments)
        .values({ id, postId, authorId, text, createdAt: now() })
        .onConflictDoNothing()
        .returning({ id: comments.id })
      if (made) await setCount(tx, postId, post.commentCount + 1)
      return ownComment(tx, authorId, postId, id)
    })

  const remove = (authorId: string, postId: string, id: string) =>
    writeAs(db, authorId, async tx => {
      // Also from a post under review, or the comment would come back with it.
      const post = await lockPost(tx, postId)
      await ownComment(tx, authorId, postId, id)
      await tx.delete(comments).where(eq(comments.id, id))
      await setCount(tx, postId, post.commentCount - 1)
    })

  return { page, add, remove }
}
