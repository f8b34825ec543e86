import type { Report } from '@adoption/shared'
import { and, eq, inArray, not, type SQL } from 'drizzle-orm'
import { users } from '../../db/schema/account'
import { posts, reports, uploads } from '../../db/schema/feed'
import type { Context } from '../context'
import { uploadAddress, uploadUrl } from '../uploads'
import { nickname } from './members'

export const isOpen = not(reports.dismissed)

/** The reports that wait for a review, oldest first, as the operator reads them. */
export async function readOpenReports({ db, publicUrl }: Context, filter?: SQL): Promise<Report[]> {
  const rows = await db
    .select({ report: reports, reporterNickname: nickname })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(and(filter, isOpen))
    .orderBy(reports.createdAt)
  const photoIds = rows.flatMap(({ report }) => report.original?.photoIds ?? [])
  const photos = await db
    .select({ id: uploads.id, address: uploadAddress })
    .from(uploads)
    .innerJoin(posts, eq(posts.id, uploads.postId))
    .where(inArray(uploads.id, [...new Set(photoIds)]))
  const links = new Map(photos.map(({ id, address }) => [id, publicUrl + uploadUrl(address)]))

  return rows.map(({ report: { counts, dismissed, original, ...report }, reporterNickname }) => ({
    ...report,
    reporterNickname,
    original: original && {
      text: original.text,
      photoLinks: original.photoIds.flatMap(id => links.get(id) ?? []),
    },
    createdAt: report.createdAt.toISOString(),
  }))
}
