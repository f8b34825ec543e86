import { api } from '@adoption/shared'
import { failureCode, request } from '@/lib/network/api'
import { changeSession, leaveDeletedAccount, refuseToken, useSession } from './session'

/** The answer was lost, on its way to the app or from the database, so the account may be gone. */
const isUnanswered = (error: unknown) => ['unreachable', 'unavailable'].includes(failureCode(error))

async function askToDelete() {
  const { member, token, deletion: earlier } = useSession.getState()
  if (!member || !token) return
  await changeSession({ deletion: 'asking' })
  await request(api.deleteMe, {}, { token }).catch(async (error: unknown) => {
    const refused = failureCode(error) === 'unauthorized'
    if (refused && earlier) return
    if (useSession.getState().token === token) {
      await changeSession({ deletion: earlier || isUnanswered(error) ? 'unanswered' : null })
    }
    if (refused) refuseToken(token)
    throw error
  })
  await leaveDeletedAccount(member.id)
}

/** Asks again after a lost answer: that either deletes the account, or finds it gone. */
export const deleteAccount = () =>
  askToDelete().catch((error: unknown) => {
    if (!isUnanswered(error)) throw error
    return askToDelete()
  })
