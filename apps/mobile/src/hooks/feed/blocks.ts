import { api, type BlockedMember, type Comment } from '@adoption/shared'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { i18n } from '@/i18n'
import { refreshMemberCache } from '@/lib/cache/member-cache'
import { revise } from '@/lib/cache/revise'
import { request } from '@/lib/network/api'
import { useMember, useSession } from '@/store/account/session'
import { confirm } from '@/store/ui/confirmation'
import { showFailure, showToast } from '@/store/ui/toast'
import { keepAnswer, unlistAuthor } from './cache'
import { ignoreNotFound } from './posts'

const blocksQuery = queryOptions({
  queryKey: ['member', 'blocks'],
  queryFn: async ({ signal }) => (await request(api.listBlocks, {}, { signal })).items,
  gcTime: 0,
})

export const useBlocks = () => useQuery({ ...blocksQuery, enabled: Boolean(useMember()) })

/** Answers whether the author was blocked. */
export async function askToBlock({
  authorId,
  authorNickname: name,
}: Pick<Comment, 'authorId' | 'authorNickname'>) {
  // A guest may have signed in as that very author.
  if (authorId === useSession.getState().member?.id) return false
  const confirmed = await confirm({
    title: i18n.t('feed.block.title', { name }),
    message: i18n.t('feed.block.message'),
    confirmLabel: i18n.t('feed.block.confirm'),
  })
  if (!confirmed) return false
  try {
    const call = request(api.blockMember, { params: { userId: authorId } }).catch(ignoreNotFound)
    await keepAnswer(call, () => unlistAuthor(authorId))
    showToast(i18n.t('feed.block.done', { name }))
    return true
  } catch (error) {
    showFailure(error)
    return false
  } finally {
    // Also after a failure, which may be a lost answer.
    void refreshMemberCache()
  }
}

export async function unblock({ id, nickname: name }: BlockedMember) {
  await request(api.unblockMember, { params: { userId: id } }).finally(
    () => void refreshMemberCache()
  )
  revise<BlockedMember[]>(blocksQuery.queryKey, all => all.filter(member => member.id !== id))
  showToast(i18n.t('feed.block.lifted', { name }))
}
