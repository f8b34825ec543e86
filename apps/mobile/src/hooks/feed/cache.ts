import { api, type Comment, type Post } from '@adoption/shared'
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query'
import { failureCause, request } from '@/lib/network/api'
import { queryClient } from '@/lib/cache/query-client'
import { useSession } from '@/store/account/session'
import { revise } from '../../lib/cache/revise'

type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }>

const paging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
}

// Everything here depends on who reads it, and 'member' keys are emptied when that changes.
const listQuery = (name: 'listPosts' | 'listOwnPosts') =>
  infiniteQueryOptions({
    queryKey: ['member', name],
    queryFn: ({ pageParam: cursor, signal }) =>
      request(api[name], { query: { cursor } }, { signal }),
    ...paging,
  })

export const postLists = { feed: listQuery('listPosts'), own: listQuery('listOwnPosts') }

/** It lives only while a screen shows it, so it is never older than a list's copy. */
export const postQuery = (id: string) =>
  queryOptions({
    queryKey: ['member', 'post', id],
    queryFn: ({ signal }) => request(api.getPost, { params: { id } }, { signal }),
    // As its comments, so that the two are fetched together and the count agrees with them.
    staleTime: 0,
    gcTime: 0,
  })

export const commentsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['member', 'comments', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      onPost(id, request(api.listComments, { params: { id }, query: { cursor } }, { signal })),
    staleTime: 0,
    ...paging,
  })

const revisePages = <Item>(
  queryKey: QueryKey,
  change: (items: Item[], page: number, lastPage: number) => Item[]
) =>
  revise<Pages<Item>>(queryKey, ({ pages, pageParams }) => ({
    pageParams,
    pages: pages.map((page, index) => ({
      ...page,
      items: change(page.items, index, pages.length - 1),
    })),
  }))

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter(item => item.id !== id)

const listKeys = Object.values(postLists).map(list => list.queryKey)

const listedPosts = () =>
  listKeys.flatMap(key => queryClient.getQueryData(key)?.pages ?? []).flatMap(page => page.items)

export const listedPost = (id: string) => listedPosts().find(post => post.id === id)

type Change = (post: Post) => Post

function reviseListed(id: string, change: Change) {
  for (const key of listKeys) {
    revisePages<Post>(key, posts => posts.map(post => (post.id === id ? change(post) : post)))
  }
}

function revisePost(id: string, change: Change) {
  reviseListed(id, change)
  revise(postQuery(id).queryKey, change)
}

export const updateListed = (id: string, fields: Partial<Post>) =>
  reviseListed(id, post => ({ ...post, ...fields }))

export const updatePost = (id: string, fields: Partial<Post>) =>
  revisePost(id, post => ({ ...post, ...fields }))

export function listPost(post: Post) {
  for (const key of listKeys) {
    revisePages<Post>(key, (posts, page) => [...(page ? [] : [post]), ...without(posts, post.id)])
  }
}

export function unlistPost(id: string) {
  for (const key of listKeys) revisePages<Post>(key, posts => without(posts, id))
}

/** Any call on a post can be the first to learn that it is gone, or under review. */
export const onPost = <Answer>(id: string, call: Promise<Answer>) =>
  call.catch((error: unknown) => {
    if (['not_found', 'under_review'].includes(failureCause(error))) {
      unlistPost(id)
      // Its author still has one that is under review.
      void queryClient.invalidateQueries(postLists.own)
      void queryClient.invalidateQueries(postQuery(id))
    }
    throw error
  })

/** Fetches an open post with its comments, which others may have changed too. */
export function refreshThread(id: string) {
  void queryClient.invalidateQueries(postQuery(id))
  void queryClient.invalidateQueries(commentsQuery(id))
}

export const listComment = (comment: Comment) =>
  revisePages<Comment>(commentsQuery(comment.postId).queryKey, (comments, page, lastPage) => [
    ...without(comments, comment.id),
    ...(page === lastPage ? [comment] : []),
  ])

export const unlistComment = ({ id, postId }: Comment) =>
  revisePages<Comment>(commentsQuery(postId).queryKey, comments => without(comments, id))

/** Also from threads that are not open, which are saved for offline use. */
export function unlistAuthor(authorId: string) {
  const threads = queryClient.getQueryCache().findAll({ queryKey: ['member', 'comments'] })
  for (const key of [...listKeys, ...threads.map(({ queryKey }) => queryKey)]) {
    revisePages<Post | Comment>(key, items => items.filter(item => item.authorId !== authorId))
  }
}

/** Caches an answer, unless the member who asked has signed out since. */
export async function keepAnswer<Answer>(call: Promise<Answer>, keep: (answer: Answer) => void) {
  const asker = useSession.getState().member?.id
  const answer = await call
  if (useSession.getState().member?.id === asker) keep(answer)
  return answer
}
