import { api, type Comment } from '@adoption/shared'
import { useInfiniteQuery } from '@tanstack/react-query'
import { request } from '@/lib/network/api'
import {
  commentsQuery,
  keepAnswer,
  listComment,
  onPost,
  refreshThread,
  unlistComment,
} from './cache'
import { ignoreNotFound } from './posts'

/** A comment written here shows at once, and comes again, in its place, on a later page. */
function inOrder({ pages }: { pages: { items: Comment[] }[] }) {
  const byId = new Map(pages.flatMap(page => page.items).map(comment => [comment.id, comment]))
  return [...byId.values()].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
}

export const useComments = (postId: string) =>
  useInfiniteQuery({ ...commentsQuery(postId), select: inOrder })

export async function addComment(postId: string, body: { id: string; text: string }) {
  const send = () => onPost(postId, request(api.addComment, { params: { id: postId }, body }))
  const stored = send().then(async comment => {
    if (comment.text === body.text) return comment
    // An earlier try whose answer was lost stored other words.
    await deleteComment(comment)
    return send()
  })
  await keepAnswer(stored, comment => {
    refreshThread(postId)
    listComment(comment)
  })
}

export async function deleteComment(comment: Comment) {
  const params = { id: comment.postId, commentId: comment.id }
  await request(api.deleteComment, { params }).catch(ignoreNotFound)
  unlistComment(comment)
  refreshThread(comment.postId)
}
