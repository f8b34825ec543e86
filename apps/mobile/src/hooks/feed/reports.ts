import { api } from '@adoption/shared'
import { request } from '@/lib/network/api'
import { refreshThread } from './cache'
import { ignoreNotFound } from './posts'

/** A post, or a comment under it. */
export interface Reported {
  postId: string
  commentId?: string
}

export async function sendReport({ postId: id, commentId }: Reported, reason: string) {
  const body = { reason }
  const call = commentId
    ? request(api.reportComment, { params: { id, commentId }, body })
    : request(api.reportPost, { params: { id }, body })
  await call.catch(ignoreNotFound)
  refreshThread(id)
}
