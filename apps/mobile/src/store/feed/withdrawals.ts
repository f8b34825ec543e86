import { api } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { refreshMemberCache } from '@/lib/cache/member-cache'
import { failureCode, request } from '@/lib/network/api'
import { useSession } from '@/store/account/session'
import { prefixOf } from './kept-drafts'

type Ids = [postId: string, commentId?: string]

const keyOf = (memberId: string, ids?: Ids) =>
  `${prefixOf(memberId)}withdrawn:${ids?.join(':') ?? ''}`

/** A deletion must not overtake the call that it undoes. */
const underWay = new Map<string, Promise<unknown>>()

const requestDeletion = ([id, commentId]: Ids, token: string | null) =>
  commentId
    ? request(api.deleteComment, { params: { id, commentId } }, { token })
    : request(api.deletePost, { params: { id } }, { token })

export async function sendWithdrawals() {
  const { member, token } = useSession.getState()
  if (!member) return
  const prefix = keyOf(member.id)
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.startsWith(prefix)) continue
    await Promise.allSettled([underWay.get(key)])
    try {
      await requestDeletion(key.slice(prefix.length).split(':') as Ids, token)
      void refreshMemberCache()
    } catch (error) {
      if (failureCode(error) !== 'not_found') continue
    }
    underWay.delete(key)
    await AsyncStorage.removeItem(key)
  }
}

/**
 * Returns how to take back what a call may have published. The wish is stored until the server has
 * heard it, so it outlasts a lost connection and the app's end.
 */
export function withdrawalOf(call: Promise<unknown>, ...ids: Ids) {
  const key = keyOf(useSession.getState().member?.id ?? '', ids)
  return () => {
    underWay.set(key, call)
    AsyncStorage.setItem(key, 'true')
      .then(sendWithdrawals)
      .catch(() => {})
  }
}
