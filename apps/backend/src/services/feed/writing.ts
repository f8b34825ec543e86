import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type { LikeState, NewPost, PostChanges } from '@adoption/shared'
import { and, eq } from 'drizzle-orm'
import { ApiError, Refusal } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import { likes, posts } from '../../db/schema/feed'
import { uploadUrl, type Uploads } from '../uploads'
import { writeAs } from '../account/write-as'
import { lockOwnPost, lockPost, lockShownPost } from './access'
import { noteEdit } from './reports'
import { screenText } from './screening'

async function checkAnimal(tx: Db, noticeNo?: string | null) {
  if (noticeNo && !(await tx.$count(animals, eq(animals.noticeNo, noticeNo)))) {
    throw new ApiError('invalid_request', 'linkedNoticeNo: No such animal')
  }
}

export function createWriting({ db, now }: Context, uploads: Uploads) {
  /** Answers the post's id. */
  const create = (authorId: string, { id = randomUUID(), imageUrls, ...fields }: NewPost) =>
    writeAs(db, authorId, async tx => {
      screenText(fields.text)
      await checkAnimal(tx, fields.linkedNoticeNo)
      const [made] = await tx
        .insert(posts)
        .values({ ...fields, id, authorId, createdAt: now() })
        .onConflictDoNothing()
        .returning({ id: posts.id })
      if (made) await uploads.attach(tx, made.id, authorId, imageUrls)
      else await lockOwnPost(tx, id, authorId)
      return id
    })

  async function edit(authorId: string, postId: string, changes: PostChanges) {
    await writeAs(db, authorId, async tx => {
      const { hidden, text, linkedNoticeNo } = await lockOwnPost(tx, postId, authorId)
      if (hidden) throw new Refusal('under_review', 'A post under review cannot be edited')
      const photoIds = await uploads.shownIn(tx, postId)
      const before = { text, linkedNoticeNo, imageUrls: photoIds.map(uploadUrl) }
      if (isDeepStrictEqual(before, { ...before, ...changes })) return

      const { imageUrls, ...fields } = changes
      if (fields.text !== text) screenText(fields.text)
      await checkAnimal(tx, fields.linkedNoticeNo)
      if (imageUrls) await uploads.attach(tx, postId, authorId, imageUrls)
      await tx
        .update(posts)
        .set({ ...fields, editedAt: now() })
        .where(eq(posts.id, postId))
      const reportedPhotos = await noteEdit(tx, postId, { text, photoIds })
      await uploads.discardWithheld(tx, postId, reportedPhotos)
    })
    await uploads.removeDiscarded()
  }

  /** Without an author, it is the operator who deletes. */
  async function remove(postId: string, authorId?: string) {
    await db.transaction(async tx => {
      await (authorId ? lockOwnPost(tx, postId, authorId) : lockPost(tx, postId))
      await uploads.discardOf(tx, postId)
      await tx.delete(posts).where(eq(posts.id, postId))
    })
    await uploads.removeDiscarded()
  }

  const setLiked = (userId: string, postId: string, liked: boolean) =>
    writeAs(db, userId, async (tx): Promise<LikeState> => {
      const post = await lockShownPost(tx, postId, userId)
      const changed = await (liked
        ? tx.insert(likes).values({ postId, userId }).onConflictDoNothing().returning()
        : tx
            .delete(likes)
            .where(and(eq(likes.postId, postId), eq(likes.userId, userId)))
            .returning())
      const likeCount = post.likeCount + (liked ? changed.length : -changed.length)
      if (changed.length > 0) await tx.update(posts).set({ likeCount }).where(eq(posts.id, postId))
      return { liked, likeCount }
    })

  return { create, edit, remove, setLiked }
}
