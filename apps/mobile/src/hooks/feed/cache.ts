import { api, type Comment, type Post } from '@adoption/shared'
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query'
import { request } from '@/lib/network/api'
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
    gcTime: 0,
  })

export const commentsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['member', 'comments', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      request(api.listComments, { params: { id }, query: { cursor } }, { signal }),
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

export const listComment = (comment: Comment) =>
  revisePages<Comment>(commentsQuery(comment.postId).queryKey, (comments, page, lastPage) => [
    ...without(comments, comment.id),
    ...(page === lastPage ? [comment] : []),
  ])

export const unlistComment = ({ id, postId }: Comment) =>
  revisePages<Comment>(commentsQuery(postId).queryKey, comments => without(comments, id))

/** Caches an answer, unless the member who asked has signed out since. */
export async function keepAnswer<Answer>(call: Promise<Answer>, keep: (answer: Answer) => void) {
  const asker = useSession.getState().member?.id
  const answer = await call
  if (useSession.getState().member?.id === asker) keep(answer)
  return answer
}
