import type { Language } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import { users } from '../../../db/schema/account'
import { alertPrefs } from '../../../db/schema/alerts'
import type { Context } from '../../context'
import { unsubscribePage } from './unsubscribe-page'

const { userId, mailedThrough, unsubscribeToken } = alertPrefs

const isToken = (text: string) => z.uuid().safeParse(text).success

export const createUnsubscribing = ({ db }: Context) => ({
  /** The page for a link's token. It is in the member's language, or else in the reader's. */
  async page(token: string, readerLanguage: Language) {
    const [member] = isToken(token)
      ? await db
          .select({ language: users.language, mailedThrough })
          .from(alertPrefs)
          .innerJoin(users, eq(users.id, userId))
          .where(eq(unsubscribeToken, token))
      : []
    if (!member) return unsubscribePage('unknown', readerLanguage)
    return unsubscribePage(member.mailedThrough === null ? 'stopped' : 'asking', member.language)
  },

  async stop(token: string) {
    if (!isToken(token)) return
    await db.update(alertPrefs).set({ mailedThrough: null }).where(eq(unsubscribeToken, token))
  },
})
