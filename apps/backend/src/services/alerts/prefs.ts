import type { AlertPrefs, AlertPrefsChange } from '@adoption/shared'
import { eq, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { alertPrefs, news } from '../../db/schema/alerts'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Mailer } from '../mail'
import { holding } from './holding'

/** Mail starts with the next round, unless it is on already. */
const FROM_NOW_ON = sql`coalesce(${alertPrefs.mailedThrough}, (select max(number) from ${news}), 0)`

export function createPrefs({ db }: Context, mailer: Mailer | null) {
  async function read(tx: Db, userId: string): Promise<AlertPrefs> {
    const [member] = await tx
      .select({ email: users.email, prefs: alertPrefs })
      .from(users)
      .leftJoin(alertPrefs, eq(alertPrefs.userId, users.id))
      .where(eq(users.id, userId))
    return {
      interestedAlerts: member?.prefs?.interestedAlerts ?? true,
      mailAlerts: typeof member?.prefs?.mailedThrough === 'number',
      mailAvailable: Boolean(mailer && member?.email),
    }
  }

  return {
    of: (userId: string) => read(db, userId),

    change: (userId: string, { interestedAlerts, mailAlerts }: AlertPrefsChange) =>
      holding(db, users, userId, async tx => {
        if (mailAlerts && !(await read(tx, userId)).mailAvailable) {
          throw mailer
            ? new ApiError('forbidden', 'Alerts by mail need an account that signs in by e-mail')
            : new ApiError('email_not_configured', 'This server sends no mail')
        }
        const mail = mailAlerts !== undefined && { mailedThrough: mailAlerts ? FROM_NOW_ON : null }
        await tx.insert(alertPrefs).values({ userId }).onConflictDoNothing()
        await tx
          .update(alertPrefs)
          .set({ interestedAlerts, ...mail })
          .where(eq(alertPrefs.userId, userId))
        return read(tx, userId)
      }),
  }
}
