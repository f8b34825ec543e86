import type { Post } from '@adoption/shared'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../context'
import { users } from '../../db/schema/account'
import { comments, likes, posts, uploads } from '../../db/schema/feed'
import type { Catalogue } from '../catalogue'
import { uploadAddress, uploadUrl } from '../uploads'
import { noSuchPost, shownTo, visibleTo } from './access'
import { isCommentBlocked } from './blocks'
import { nickname } from './members'
import { byTime, toPage, type PageQuery } from './paging'

type Photo = Pick<typeof uploads.$inferSelect, 'id' | 'width' | 'height' | 'preview'>

const photos = sql<Photo[]>`(
  select json_agg(json_build_object(
    'id', ${uploadAddress},
    'width', ${uploads.width}, 'height', ${uploads.height}, 'preview', ${uploads.preview}
  ) order by ${uploads.position})
  from ${uploads} where ${uploads.postId} = ${posts.id} and not ${uploads.withheld}
)`

// A scalar subquery: for `exists`, the planner may choose to read all of the viewer's likes.
const likedBy = (viewerId: string) => sql<boolean>`coalesce((
  select true from ${likes} where ${likes.postId} = ${posts.id} and ${likes.userId} = ${viewerId}
), false)`

const commentsSeenBy = (viewerId?: string) => sql<number>`${posts.commentCount} - (
  select count(*)::int from ${comments}
  where ${comments.postId} = ${posts.id} and ${isCommentBlocked(posts.authorId, viewerId)}
)`

const newestFirst = byTime(posts, 'newest')

export function createReading({ db }: Context, catalogue: Catalogue) {
  const select = (viewerId?: string) =>
    db
      .select({
        ...getTableColumns(posts),
        authorNickname: nickname,
        photos,
        commentCount: commentsSeenBy(viewerId),
        liked: viewerId ? likedBy(viewerId) : sql<boolean>`false`,
      })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))

  async function describe(rows: Awaited<ReturnType<typeof select>>): Promise<Post[]> {
    const animals = await catalogue.findMany(rows.flatMap(row => row.linkedNoticeNo ?? []))
    return rows.map(({ photos, createdAt, editedAt, ...row }) => ({
      ...row,
      imageUrls: photos.map(({ id }) => uploadUrl(id)),
      imageInfo: photos.map(({ id, ...info }) => info),
      linkedAnimal: animals.get(row.linkedNoticeNo ?? '') ?? null,
      createdAt: createdAt.toISOString(),
      editedAt: editedAt?.toISOString() ?? null,
    }))
  }

  async function pageWhere(
    filter: SQL | undefined,
    { cursor, limit }: PageQuery,
    viewerId?: string
  ) {
    const rows = await select(viewerId)
      .where(and(filter, newestFirst.after(cursor)))
      .orderBy(...newestFirst.order)
      .limit(limit + 1)
    const { items, nextCursor } = toPage(rows, limit)
    return { items: await describe(items), nextCursor }
  }

  return {
    pageWhere,
    page: (query: PageQuery, viewerId?: string) => pageWhere(shownTo(viewerId), query, viewerId),
    ownPage: (query: PageQuery, memberId: string) =>
      pageWhere(eq(posts.authorId, memberId), query, memberId),

    async one(postId: string, viewerId?: string) {
      const rows = await select(viewerId).where(and(eq(posts.id, postId), visibleTo(viewerId)))
      const [post] = await describe(rows)
      if (!post) throw noSuchPost()
      return post
    },
  }
}

export type Reading = ReturnType<typeof createReading>
