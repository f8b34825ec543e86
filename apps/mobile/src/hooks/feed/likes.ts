import { api, type LikeState, type Post } from '@adoption/shared'
import { notifyManager } from '@tanstack/react-query'
import { create } from 'zustand'
import { request } from '@/lib/network/api'
import { onMemberChange } from '@/store/account/session'
import { showFailure } from '@/store/ui/toast'
import { keepAnswer, onPost, updatePost } from './cache'

/** The last tap on each post, until the server has answered it. The cache holds only answers. */
const useWanted = create<Record<string, boolean | undefined>>(() => ({}))
const sending = new Set<string>()

onMemberChange(() => useWanted.setState({}, true))

export function useLikeState({ id, liked, likeCount }: Post): LikeState {
  const wanted = useWanted(all => all[id]) ?? liked
  return { liked: wanted, likeCount: Math.max(0, likeCount + Number(wanted) - Number(liked)) }
}

/** One call at a time for a post, so that the server hears the last tap last. */
async function send(id: string, liked: boolean): Promise<void> {
  const call = request(api.likePost, { params: { id }, body: { liked } })
  await keepAnswer(onPost(id, call), state => updatePost(id, state))
  if (useWanted.getState()[id] === !liked) return send(id, !liked)
}

export async function setLiked(id: string, liked: boolean) {
  useWanted.setState({ [id]: liked })
  if (sending.has(id)) return
  sending.add(id)
  await send(id, liked).catch(showFailure)
  sending.delete(id)
  // In turn with the cache's own notice to the screens, or the old state would show for a moment.
  notifyManager.schedule(() => {
    if (!sending.has(id)) useWanted.setState({ [id]: undefined })
  })
}
