import { api, pathOf } from '@adoption/shared'
import { and, between, eq, gt, lt, max, sql } from 'drizzle-orm'
import { users } from '../../../db/schema/account'
import { alertPrefs, notifications } from '../../../db/schema/alerts'
import type { Catalogue } from '../../catalogue'
import type { Context } from '../../context'
import { MailFailure, type Mailer } from '../../mail'
import { isDaytime } from '../daytime'
import { withAnimals } from '../notification'
import { isPublished } from '../round'
import { readUnread } from '../unread'
import { highlights, letterOf } from './letter'

const LETTERS_AT_ONCE = 5

const { userId, mailedThrough, unsubscribeToken } = alertPrefs

const isRefusedForGood = (error: unknown) =>
  error instanceof MailFailure && Number(error.refusal) >= 500

/** Sends each member who wants mail one letter, of all that is unread since their last. */
export async function mailRounds(context: Context, mailer: Mailer, catalogue: Catalogue) {
  const { db, now, publicUrl, stopping } = context

  async function write(id: string, through: number) {
    // Read only now, since the member may have unsubscribed while others were written to.
    const [member] = await db
      .select({ to: users.email, language: users.language, mailedThrough, token: unsubscribeToken })
      .from(alertPrefs)
      .innerJoin(users, eq(users.id, userId))
      .where(eq(userId, id))
    if (!member?.to || member.mailedThrough === null) return
    const rounds = between(notifications.round, member.mailedThrough + 1, through)
    const unread = (await readUnread(db, [id], rounds)).get(id)
    if (!unread) return

    const { to, language, token } = member
    const listed = await withAnimals(catalogue, highlights(unread))
    const unsubscribeUrl = publicUrl + pathOf(api.stopAlertMail, { token })
    const letter = letterOf({ language, listed, total: unread.length, publicUrl, unsubscribeUrl })
    await mailer.send({ to, ...letter })
  }

  async function settle({ id, through }: { id: string; through: number }) {
    await write(id, through).catch((error: unknown) => {
      if (!isRefusedForGood(error)) throw error
    })
    await db
      .update(alertPrefs)
      .set({ mailedThrough: through })
      .where(and(eq(userId, id), lt(mailedThrough, through)))
  }

  // Shuffled, so that addresses which keep failing hold up nobody for long.
  const due = await db
    .select({ id: userId, through: max(notifications.round).mapWith(Number) })
    .from(alertPrefs)
    .innerJoin(
      notifications,
      and(eq(notifications.userId, userId), gt(notifications.round, mailedThrough))
    )
    .where(isPublished)
    .groupBy(userId)
    .orderBy(sql`random()`)

  let failure: PromiseRejectedResult | undefined
  while (due.length > 0 && isDaytime(now()) && !stopping.aborted) {
    const outcomes = await Promise.allSettled(due.splice(0, LETTERS_AT_ONCE).map(settle))
    const failures = outcomes.filter(outcome => outcome.status === 'rejected')
    failure ??= failures[0]
    // The mail server seems to be down.
    if (failures.length === LETTERS_AT_ONCE) break
  }
  if (failure) throw failure.reason
}
