import { api } from '@adoption/shared'
import type { Services } from '../services'
import { route, type Route } from './route'

export const moderationRoutes = ({
  feed: { posts, comments, review, members },
}: Services): Route[] => [
  route(api.listReports, ({ query }) => review.waitingPosts(query)),
  route(api.restorePost, ({ params }) => review.restorePost(params.id)),
  route(api.removePost, ({ params }) => posts.remove(params.id)),

  route(api.listReportedComments, ({ query }) => review.waitingComments(query)),
  route(api.keepComment, ({ params }) => review.keepComment(params.id)),
  route(api.removeComment, ({ params }) => comments.removeAny(params.id)),
  route(api.listMemberComments, async ({ params, query }) =>
    comments.pageBy(await members.idOf(params.member), query)
  ),

  route(api.listSuspended, () => members.suspended()),
  route(api.suspendMember, ({ params }) => members.suspend(params.member)),
  route(api.reinstateMember, ({ params }) => members.reinstate(params.member)),
]
