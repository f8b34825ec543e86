import type { AnimalNote } from '@adoption/shared'
import { and, desc, eq, isNotNull } from 'drizzle-orm'
import type { Db } from '../../../db/database'
import { animals } from '../../../db/schema/animals'
import { wishlistNotes as notes, wishlists } from '../../../db/schema/wishlist'
import { ApiError } from '../../../lib/api-error'
import type { NoteRow } from './edit'

const writtenBy = (userId: string) => and(eq(notes.userId, userId), isNotNull(notes.addedAt))

/** Nothing for an emptied note. */
export const itemsOf = ({ noticeNo, texts, step, addedAt }: NoteRow): AnimalNote[] =>
  addedAt ? [{ noticeNo, texts, step, addedAt: addedAt.toISOString() }] : []

/** One statement, so that the notes are those of the revision. */
export async function readNotes(db: Db, userId: string) {
  const rows = await db
    .select({ revision: wishlists.notesRevision, note: notes })
    .from(wishlists)
    .leftJoin(notes, writtenBy(userId))
    .where(eq(wishlists.userId, userId))
    .orderBy(desc(notes.addedAt), notes.noticeNo)
  const items = rows.flatMap(({ note }) => (note ? itemsOf(note) : []))
  return { revision: rows[0]?.revision ?? 0, items }
}

export async function readNote(tx: Db, userId: string, noticeNo: string) {
  const [row] = await tx
    .select({ animal: animals.noticeNo, note: notes })
    .from(animals)
    .leftJoin(notes, and(eq(notes.noticeNo, animals.noticeNo), eq(notes.userId, userId)))
    .where(eq(animals.noticeNo, noticeNo))
  if (!row) throw new ApiError('not_found', 'No such animal')
  return row.note ?? undefined
}

export const countNotes = (tx: Db, userId: string) => tx.$count(notes, writtenBy(userId))

export const writeNote = (tx: Db, userId: string, row: NoteRow) =>
  tx
    .insert(notes)
    .values({ ...row, userId })
    .onConflictDoUpdate({ target: [notes.userId, notes.noticeNo], set: row })
