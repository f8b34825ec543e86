import { koreaDay, type AlertReason, type Animal } from '@adoption/shared'
import { setImmediate } from 'node:timers/promises'
import type { Db } from '../../db/database'
import { pendingNews } from '../../db/schema/alerts'
import type { Catalogue } from '../catalogue'
import type { Context } from '../context'
import type { Regions } from '../regions'
import type { AnimalChanges } from '../sync'
import { dueReminders, recordReminders } from './reminders'
import { prepareRound, tell, type Round } from './round'
import { subscribersOf } from './subscribers'
import { findWatched, type Watched } from './watchers'
import { wordingOf } from './wording'

type Pending = typeof pendingNews.$inferSelect

interface Deps {
  catalogue: Catalogue
  regions: Regions
}

function wayOfNotice({ noticeChanges }: Animal) {
  const last = noticeChanges.at(-1)
  return last && last.to < last.from ? 'noticeShortened' : 'noticeExtended'
}

/**
 * A sync commits in batches, but its alerts must arrive once, and as one. So each batch only notes
 * its changes, and afterwards one transaction exchanges all the notes for a round.
 */
export function createPublisher({ db, now }: Context, { catalogue, regions }: Deps) {
  async function compose(pending: Pending[], reminders: Watched[], at: Date) {
    const today = koreaDay(at)
    const round: Round = { stories: [], audience: new Map() }
    const noted = (change: Pending['change']) =>
      pending.filter(each => each.change === change).map(each => each.noticeNo)

    async function addStory(reason: AlertReason, animal: Animal) {
      // Wording hundreds in one go would hold up every request.
      await setImmediate()
      const wording = wordingOf({
        reason,
        animal,
        place: regions.lineage(animal.regionCode),
        today,
      })
      return round.stories.push({ reason, noticeNo: animal.noticeNo, wording }) - 1
    }

    async function tellWatchers(watched: Watched[], reasonFor: (animal: Animal) => AlertReason) {
      const animals = await catalogue.findMany(watched.map(({ noticeNo }) => noticeNo))
      for (const { noticeNo, memberIds } of watched) {
        const animal = animals.get(noticeNo)
        const places = animal ? [await addStory(reasonFor(animal), animal)] : []
        for (const memberId of memberIds) tell(round, memberId, places)
      }
    }

    await catalogue.refresh()
    const arrivals = [...(await catalogue.findMany(noted('added'))).values()]
    for (const animal of arrivals) await addStory('arrived', animal)
    for await (const { memberId, places } of subscribersOf(db, catalogue, arrivals)) {
      tell(round, memberId, places)
    }
    const moved = noted('noticeChanged')
    await tellWatchers(await findWatched(db, moved), wayOfNotice)
    await tellWatchers(await findWatched(db, noted('statusChanged')), () => 'statusChanged')
    // News of a moved end names the last day, so it stands for a reminder that falls due with it.
    const ending = reminders.filter(({ noticeNo }) => !moved.includes(noticeNo))
    await tellWatchers(ending, () => 'noticeEnding')
    return round
  }

  return {
    async note(this: void, tx: Db, changes: AnimalChanges) {
      const rows = pendingNews.change.enumValues.flatMap(change =>
        changes[change].map(({ noticeNo }) => ({ noticeNo, change }))
      )
      if (rows.length > 0) await tx.insert(pendingNews).values(rows).onConflictDoNothing()
    },

    hasNotes: async () => (await db.$count(pendingNews)) > 0,

    /** Only while no server is syncing. */
    async publish(this: void) {
      const at = now()
      const pending = await db.select().from(pendingNews)
      const reminders = await dueReminders(db, at)
      if (pending.length + reminders.length === 0) return
      const publishRound = await prepareRound(db, await compose(pending, reminders, at), at)
      await db.transaction(async tx => {
        const taken = await tx.delete(pendingNews).returning()
        if (taken.length !== pending.length) throw new Error('Another server has taken over')
        await recordReminders(tx, reminders, at)
        await publishRound(tx)
      })
    },
  }
}

export type Publisher = ReturnType<typeof createPublisher>
