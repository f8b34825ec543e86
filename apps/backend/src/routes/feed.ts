import { api } from '@adoption/shared'
import type { Services } from '../services'
import { route, type Route } from './route'
import { uploadRoutes } from './uploads'

export const feedRoutes = ({
  feed: { admit, uploads, posts, comments, blocks, reports },
}: Services): Route[] => [
  ...uploadRoutes({ admit, uploads }),

  route(api.listPosts, ({ member, query }) => posts.page(query, member?.id)),
  route(api.listOwnPosts, ({ member, query }) => posts.ownPage(query, member.id)),
  route(api.getPost, ({ member, params }) => posts.one(params.id, member?.id)),
  route(api.createPost, async ({ member, body }) => {
    await admit(member, 'posts')
    return posts.one(await posts.create(member.id, body), member.id)
  }),
  route(api.editPost, async ({ member, params, body }) => {
    await admit(member, 'posts')
    await posts.edit(member.id, params.id, body)
    return posts.one(params.id, member.id)
  }),
  route(api.deletePost, ({ member, params }) => posts.remove(params.id, member.id)),
  route(api.likePost, async ({ member, params, body }) => {
    await admit(member, 'likes')
    return posts.setLiked(member.id, params.id, body.liked)
  }),

  route(api.listComments, ({ member, params, query }) =>
    comments.page(params.id, query, member?.id)
  ),
  route(api.addComment, async ({ member, params, body }) => {
    await admit(member, 'comments')
    return comments.add(member.id, params.id, body.text, body.id)
  }),
  route(api.deleteComment, ({ member, params }) =>
    comments.remove(member.id, params.id, params.commentId)
  ),

  route(api.reportPost, async ({ member, params, body }) => {
    await admit(member, 'reports')
    return reports.ofPost(member.id, params.id, body.reason)
  }),
  route(api.reportComment, async ({ member, params, body }) => {
    await admit(member, 'reports')
    return reports.ofComment(member.id, params.id, params.commentId, body.reason)
  }),

  route(api.listBlocks, ({ member }) => blocks.list(member.id)),
  route(api.blockMember, ({ member, params }) => blocks.add(member.id, params.userId)),
  route(api.unblockMember, ({ member, params }) => blocks.remove(member.id, params.userId)),
]
