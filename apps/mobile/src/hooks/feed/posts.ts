import { api, type NewPost, type PostChanges } from '@adoption/shared'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { failureCode, request } from '@/lib/network/api'
import { createListeners } from '@/lib/platform/listeners'
import { queryClient } from '@/lib/cache/query-client'
import {
  keepAnswer,
  listedPost,
  listPost,
  onPost,
  postLists,
  postQuery,
  unlistPost,
  updateListed,
  updatePost,
} from './cache'

export type ListName = keyof typeof postLists

export const refreshIfStale = (list: ListName) =>
  queryClient.refetchQueries(
    { queryKey: postLists[list].queryKey, stale: true },
    { cancelRefetch: false }
  )

export const usePosts = (list: ListName) =>
  useInfiniteQuery({
    ...postLists[list],
    select: ({ pages }) =>
      pages.flatMap(page => page.items).filter(post => list === 'own' || !post.hidden),
  })

const watchCache = (listener: () => void) => queryClient.getQueryCache().subscribe(listener)

/** A list's copy at once, also offline, and then the server's, which the lists take over. */
export function usePost(id: string) {
  const query = useQuery(postQuery(id))
  const listed = useSyncExternalStore(watchCache, () => listedPost(id))
  const gone = ['not_found', 'invalid_request'].includes(failureCode(query.error))
  const { data } = query

  useEffect(() => {
    if (gone) unlistPost(id)
    else if (data) updateListed(id, data)
  }, [id, data, gone])

  return { post: gone ? undefined : (data ?? listed), gone, query }
}

export const fetchPost = (id: string) => onPost(id, request(api.getPost, { params: { id } }))

type Content = Required<Omit<NewPost, 'id'>>

const published = createListeners<[]>()

/** Hears that this device put a post at the top of the feed. Returns how to stop. */
export const onPublished = published.add

export const editPost = (id: string, body: PostChanges) =>
  keepAnswer(onPost(id, request(api.editPost, { params: { id }, body })), post =>
    updatePost(id, post)
  )

/** `left` does not cancel the call: only its answer tells when the post can be taken back. */
export async function publishPost(id: string, content: Content, left: AbortSignal) {
  const post = await keepAnswer(request(api.createPost, { body: { id, ...content } }), made => {
    if (!left.aborted) listPost(made)
  })
  if (left.aborted) return
  // An earlier try whose answer was lost made the post, and the form may have changed since.
  const unchanged =
    post.text === content.text &&
    post.linkedNoticeNo === content.linkedNoticeNo &&
    post.imageUrls.join() === content.imageUrls.join()
  if (!unchanged) await editPost(id, content)
  published.tell()
}

/** What is gone already, as after a lost answer, counts as deleted. */
export function ignoreNotFound(error: unknown) {
  if (failureCode(error) !== 'not_found') throw error
}

export async function deletePost(id: string) {
  await request(api.deletePost, { params: { id } }).catch(ignoreNotFound)
  unlistPost(id)
}
