import {
  daysBetween,
  isInCare,
  koreaDay,
  koreaHour,
  noticePeriod,
  type Day,
  type Notification,
} from '@adoption/shared'
import { subDays } from 'date-fns/subDays'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { notifications } from '../../db/schema/alerts'
import { animals } from '../../db/schema/animals'
import { wishlistItems } from '../../db/schema/wishlist'
import type { Regions } from '../regions'
import type { AnimalChanges } from '../sync'
import { notYetReminded, subscribersOf, watchersOf, type Audience } from './audiences'
import type { Delivery } from './delivery'
import {
  newInRegionWording,
  noticeEndingWording,
  statusChangedWording,
  type Wording,
} from './wording'

const REMINDER_DAYS = 2
const DAYTIME = { from: 9, until: 20 }

interface Alert {
  type: Notification['type']
  /** By notice number. */
  wordings: Map<string, Wording>
  audience: Audience
}

const wordEach = <Item extends { noticeNo: string }>(
  items: Item[],
  word: (item: Item) => Wording
) => new Map(items.map(item => [item.noticeNo, word(item)]))

export function createTriggers({ db, now }: Context, regions: Regions, delivery: Delivery) {
  async function write(tx: Db, { type, wordings, audience }: Alert) {
    const texts = [...wordings].flatMap(([notice_no, wording]) =>
      Object.entries(wording).map(([language, text]) => ({ notice_no, language, ...text }))
    )
    const round = await delivery.joinRound(tx)
    // In the index's order, the rows go in faster.
    // The lock passes over an account that is being deleted, and holds back a deletion until the commit.
    await tx.execute(sql`
      with audience as (${audience})
      insert into ${notifications} (user_id, round, type, notice_no, title, body, sent_at)
      select audience.user_id, ${round}::integer, ${type}::text, audience.notice_no,
        wording.title, wording.body, ${now().toISOString()}::timestamptz
      from audience
      join ${users} on ${users.id} = audience.user_id
      join json_to_recordset(${JSON.stringify(texts)}::text::json)
        as wording(notice_no text, language text, title text, body text)
        on wording.notice_no = audience.notice_no and wording.language = ${users.language}
      order by audience.user_id
      for key share of ${users}`)
  }

  async function endingSoon(today: Day) {
    const { noticeNo, kind, breed, breedEn, foundDate, noticeStart, noticeEnd, status } = animals
    const wanted = db.select({ noticeNo: wishlistItems.noticeNo }).from(wishlistItems)
    const inCare = await db
      .select({ noticeNo, kind, breed, breedEn, foundDate, noticeStart, noticeEnd })
      .from(animals)
      .where(and(eq(status, 'protecting'), inArray(noticeNo, wanted)))
    // The whole of the last days counts, so that a day on which the server was down is made up.
    return inCare.filter(animal => {
      const daysLeft = daysBetween(today, noticePeriod(animal).end)
      return daysLeft >= 0 && daysLeft <= REMINDER_DAYS
    })
  }

  return {
    async alertOfChanges(tx: Db, { added, statusChanged }: AnimalChanges) {
      const arrived = added.filter(isInCare)
      if (arrived.length > 0) {
        await write(tx, {
          type: 'newInRegion',
          wordings: wordEach(arrived, animal =>
            newInRegionWording(animal, regions.lineage(animal.regionCode))
          ),
          audience: await subscribersOf(tx, regions, arrived),
        })
      }
      if (statusChanged.length > 0) {
        const wordings = wordEach(statusChanged, statusChangedWording)
        const audience = watchersOf([...wordings.keys()])
        await write(tx, { type: 'statusChanged', wordings, audience })
      }
    },

    async remindOfEndingNotices() {
      const at = now()
      if (koreaHour(at) < DAYTIME.from || koreaHour(at) >= DAYTIME.until) return
      const ending = await endingSoon(koreaDay(at))
      if (ending.length === 0) return
      const wordings = wordEach(ending, animal => noticeEndingWording(animal, noticePeriod(animal)))
      // A reminder from before these last days was of an end that the shelter has since put off.
      const since = subDays(at, REMINDER_DAYS + 1)
      const audience = notYetReminded(watchersOf([...wordings.keys()]), since, at)
      await db.transaction(tx => write(tx, { type: 'noticeEnding', wordings, audience }))
    },
  }
}
