import { randomUUID } from 'node:crypto'
import { api, pathOf } from '@adoption/shared'
import { and, eq, inArray, isNotNull, isNull, lt, not, notInArray, or, sql } from 'drizzle-orm'
import pLimit from 'p-limit'
import { z } from 'zod'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { posts, reports, uploads } from '../../db/schema/feed'
import { writeAs } from '../account/write-as'
import { encodeUpload, storedWidth } from './encode-upload'
import { createUploadFiles } from './files'

const UNUSED_KEPT_MS = 24 * 3_600_000
const REMOVED_AT_ONCE = 500
const DISCARDED = { ownerId: null, postId: null }

export const uploadUrl = (id: string) => pathOf(api.getMedia, { id })

// These read an upload joined with its post.
const isPrivate = sql`(${uploads.withheld} or ${posts.hidden} is true)`
export const uploadAddress = sql<string>`case when ${isPrivate} then ${uploads.reviewId} else ${uploads.id} end`

const unknownUpload = (url: string) =>
  new ApiError('unknown_upload', `${url} is not an unused upload of yours`)

function idOf(url: string) {
  const id = z.uuid().safeParse(url.split('/').at(-1)).data
  if (!id || uploadUrl(id.toLowerCase()) !== url) throw unknownUpload(url)
  return id
}

export function createUploads({ db, config, log, now }: Context) {
  const files = createUploadFiles(config.DATA_DIR)
  // One at a time, so that animals' photos do not wait for the encoder behind a queue of uploads.
  const inTurn = pLimit(1)

  async function removeAll(ids: string[]) {
    for (const id of ids) await files.remove(id)
    await db.delete(uploads).where(inArray(uploads.id, ids))
  }

  /** Never fails, since what it cannot remove now is no longer served, and the sweep tries again. */
  async function removeDiscarded() {
    const next = db
      .select({ id: uploads.id })
      .from(uploads)
      .where(isNull(uploads.ownerId))
      .limit(REMOVED_AT_ONCE)
    try {
      for (let rows = await next; rows.length > 0; rows = await next) {
        await removeAll(rows.map(({ id }) => id))
      }
    } catch (err) {
      log.error({ err }, 'Could not remove discarded uploads')
    }
  }

  /** Answers the photo's address. */
  async function store(ownerId: string, bytes: Buffer) {
    const { info, widths } = await inTurn(encodeUpload, bytes)
    const id = randomUUID()
    await writeAs(db, ownerId, tx =>
      tx.insert(uploads).values({ ...info, id, ownerId, createdAt: now() })
    )
    try {
      await files.write(id, widths)
      // An account that was deleted meanwhile could not take these files along.
      if (!(await db.$count(uploads, and(eq(uploads.id, id), eq(uploads.ownerId, ownerId))))) {
        throw new ApiError('unauthorized', 'The account was deleted')
      }
    } catch (error) {
      await removeAll([id]).catch((err: unknown) => log.warn({ err }, 'Left an upload to sweep'))
      throw error
    }
    return uploadUrl(id)
  }

  const lookUp = db
    .select({ id: uploads.id })
    .from(uploads)
    .leftJoin(posts, eq(posts.id, uploads.postId))
    .where(
      and(
        isNotNull(uploads.ownerId),
        or(
          and(eq(uploads.id, sql.placeholder('address')), not(isPrivate)),
          and(eq(uploads.reviewId, sql.placeholder('address')), isPrivate)
        )
      )
    )
    .prepare('upload_at_address')

  async function read(address: string, width: number) {
    const [upload] = await lookUp.execute({ address })
    const bytes = upload && (await files.read(upload.id, storedWidth(width)))
    if (!bytes) throw new ApiError('not_found', 'No such photo')
    return bytes
  }

  async function discardOf(tx: Db, postId: string) {
    await tx.update(uploads).set(DISCARDED).where(eq(uploads.postId, postId))
  }

  async function discardWithheld(tx: Db, postId: string, kept: string[] = []) {
    await tx
      .update(uploads)
      .set(DISCARDED)
      .where(and(eq(uploads.postId, postId), uploads.withheld, notInArray(uploads.id, kept)))
  }

  async function shownIn(tx: Db, postId: string) {
    const rows = await tx
      .select({ id: uploads.id })
      .from(uploads)
      .where(and(eq(uploads.postId, postId), not(uploads.withheld)))
      .orderBy(uploads.position)
    return rows.map(({ id }) => id)
  }

  /** Makes these the post's photos, in this order, and withholds any others that it had. */
  async function attach(tx: Db, postId: string, ownerId: string, urls: string[]) {
    const ids = urls.map(idOf)
    const usable = await tx
      .select({ id: uploads.id })
      .from(uploads)
      .where(
        and(
          inArray(uploads.id, ids),
          eq(uploads.ownerId, ownerId),
          not(uploads.withheld),
          or(isNull(uploads.postId), eq(uploads.postId, postId))
        )
      )
      .orderBy(uploads.id)
      .for('update')
    for (const [position, id] of ids.entries()) {
      if (!usable.some(upload => upload.id === id)) throw unknownUpload(uploadUrl(id))
      await tx.update(uploads).set({ postId, position }).where(eq(uploads.id, id))
    }
    await tx
      .update(uploads)
      .set({ withheld: true })
      .where(and(eq(uploads.postId, postId), notInArray(uploads.id, ids)))
  }

  async function sweep() {
    const oldest = new Date(now().getTime() - UNUSED_KEPT_MS)
    const unused = and(isNull(uploads.postId), lt(uploads.createdAt, oldest))
    // A report goes with its member's account, and then no review comes.
    const reported = db
      .select({ id: reports.postId })
      .from(reports)
      .where(isNotNull(reports.original))
    const unneeded = and(uploads.withheld, notInArray(uploads.postId, reported))
    await db.update(uploads).set(DISCARDED).where(or(unused, unneeded))
    await removeDiscarded()
  }

  return { store, read, shownIn, attach, discardOf, discardWithheld, removeDiscarded, sweep }
}

export type Uploads = ReturnType<typeof createUploads>
