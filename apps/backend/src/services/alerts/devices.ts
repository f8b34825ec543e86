import type { DeviceToken } from '@adoption/shared'
import { eq } from 'drizzle-orm'
import { sessions } from '../../db/schema/account'
import { deviceTokens } from '../../db/schema/alerts'
import type { Context } from '../context'
import { holding } from './holding'

export const createDevices = ({ db, now }: Context) => ({
  register: (sessionId: string, { token, platform }: DeviceToken) =>
    holding(db, sessions, sessionId, async tx => {
      const holder = { sessionId, platform, updatedAt: now() }
      await tx.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId))
      await tx
        .insert(deviceTokens)
        .values({ token, ...holder })
        .onConflictDoUpdate({ target: deviceTokens.token, set: holder })
    }),
})
