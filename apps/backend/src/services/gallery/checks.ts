import { setTimeout as sleep } from 'node:timers/promises'
import type { PhotoInfo } from '@adoption/shared'
import { and, eq, lte, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { isAnyOf } from '../../db/any-of'
import { animals } from '../../db/schema/animals'
import { photoChecks } from '../../db/schema/gallery'
import { photoIdOf, type PhotoAddress } from './address'
import { photoSetOf, type Findings, type PhotoOwner } from './photo-set'

const CHANNEL = 'photo_changes'
const RECORD_WAIT_MS = 1000

/** What is known of each photo, shared by every server through the database. */
export async function createChecks({ db, database, log, now }: Context) {
  const listeners: ((noticeNo?: string) => void)[] = []
  const tell = (noticeNo?: string) => listeners.forEach(listener => listener(noticeNo))
  await database.listen(CHANNEL, tell)

  async function store(address: PhotoAddress, info: PhotoInfo | null) {
    const check = { info, checkedAt: now() }
    await db
      .insert(photoChecks)
      .values({ ...address, ...check })
      .onConflictDoUpdate({ target: [photoChecks.noticeNo, photoChecks.photoId], set: check })
    // This server must not wait for its own notification to come back.
    tell(address.noticeNo)
    await db.execute(sql`select pg_notify(${CHANNEL}, ${address.noticeNo})`)
  }

  return {
    /** One set for each animal, in order. */
    async describe(this: void, owners: PhotoOwner[]) {
      const noticeNos = owners.map(owner => owner.noticeNo)
      const rows = await db
        .select()
        .from(photoChecks)
        .where(isAnyOf(photoChecks.noticeNo, noticeNos))
      const findings = new Map<string, Findings>()
      for (const { noticeNo, photoId, info } of rows) {
        findings.set(
          noticeNo,
          (findings.get(noticeNo) ?? (new Map() as Findings)).set(photoId, info)
        )
      }
      return owners.map(owner => photoSetOf(owner, findings.get(owner.noticeNo)))
    },

    /** Tells when `describe` would now answer differently for an animal, or for any. */
    onChange(this: void, listener: (noticeNo?: string) => void) {
      listeners.push(listener)
    },

    /** The provider's address of a photo that the animal has or has had replaced, and its last check. */
    async find({ noticeNo, photoId }: PhotoAddress) {
      const [row] = await db
        .select({
          sources: animals.photoSources,
          formers: animals.formerPhotos,
          check: photoChecks,
        })
        .from(animals)
        .leftJoin(
          photoChecks,
          and(eq(photoChecks.noticeNo, animals.noticeNo), eq(photoChecks.photoId, photoId))
        )
        .where(eq(animals.noticeNo, noticeNo))
      const source = row?.sources
        .concat(...row.formers)
        .find(candidate => photoIdOf(candidate) === photoId)
      return row && source ? { source, check: row.check } : undefined
    },

    /** A photo is served even when the database has no room for this, or is being backed up. */
    async record(address: PhotoAddress, info: PhotoInfo | null) {
      await Promise.race([
        store(address, info).catch(err => log.warn({ err }, "Could not store a photo's details")),
        sleep(RECORD_WAIT_MS, undefined, { ref: false }),
      ])
    },

    async forgetUpTo(time: Date) {
      await db.delete(photoChecks).where(lte(photoChecks.checkedAt, time))
      tell()
    },
  }
}

export type Checks = Awaited<ReturnType<typeof createChecks>>
