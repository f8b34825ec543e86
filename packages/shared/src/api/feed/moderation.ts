import { z } from 'zod'
import { instantSchema, pageOf, pageQuerySchema, textSchema } from '../common'
import type { Endpoints } from '../endpoint'
import { commentSchema } from './comments'
import { idParams } from './fields'
import { postSchema } from './posts'

const photoLinks = z.array(z.string()).describe('Whole addresses, to open in a browser')

const reportSchema = z.object({
  id: z.uuid(),
  postId: z.uuid(),
  commentId: z.uuid().nullable(),
  reporterId: z.string(),
  reporterNickname: z.string(),
  reason: z.string(),
  original: z
    .object({ text: z.string(), photoLinks })
    .nullable()
    .describe('The post as it was reported, if it has been edited since'),
  createdAt: instantSchema,
})

export type Report = z.infer<typeof reportSchema>

const reports = z.array(reportSchema)
const reportedPostSchema = postSchema.extend({ photoLinks, reports })

export type ReportedPost = z.infer<typeof reportedPostSchema>

const memberParams = z.object({
  member: textSchema.min(1).max(200).describe('An id or a nickname'),
})

const standingSchema = z.object({
  id: z.string(),
  nickname: z.string().nullable(),
  suspendedAt: instantSchema.nullable(),
})

export type MemberStanding = z.infer<typeof standingSchema>

export const moderationApi = {
  listReports: {
    method: 'get',
    path: '/operator/reports',
    summary: 'A page of the posts that are hidden or have reports to review, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: pageOf(reportedPostSchema),
  },
  restorePost: {
    method: 'post',
    path: '/operator/posts/:id/restore',
    summary: 'Show a post again and dismiss its reports',
    access: 'operator',
    params: idParams,
  },
  removePost: {
    method: 'delete',
    path: '/operator/posts/:id',
    summary: 'Delete any post',
    access: 'operator',
    params: idParams,
  },
  listReportedComments: {
    method: 'get',
    path: '/operator/reports/comments',
    summary: 'A page of the comments that have reports to review, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: pageOf(commentSchema.extend({ reports })),
  },
  keepComment: {
    method: 'post',
    path: '/operator/comments/:id/keep',
    summary: "Dismiss a comment's reports",
    access: 'operator',
    params: idParams,
  },
  removeComment: {
    method: 'delete',
    path: '/operator/comments/:id',
    summary: 'Delete any comment',
    access: 'operator',
    params: idParams,
  },
  listMemberComments: {
    method: 'get',
    path: '/operator/members/:member/comments',
    summary: "A page of a member's comments, newest first",
    access: 'operator',
    params: memberParams,
    query: pageQuerySchema,
    response: pageOf(commentSchema),
  },
  listSuspended: {
    method: 'get',
    path: '/operator/suspensions',
    summary: 'The suspended members, latest first',
    access: 'operator',
    response: z.object({ items: z.array(standingSchema) }),
  },
  suspendMember: {
    method: 'put',
    path: '/operator/suspensions/:member',
    summary: 'Stop a member from writing in the feed',
    access: 'operator',
    params: memberParams,
    response: standingSchema,
  },
  reinstateMember: {
    method: 'delete',
    path: '/operator/suspensions/:member',
    summary: 'Let a suspended member write again',
    access: 'operator',
    params: memberParams,
    response: standingSchema,
  },
} satisfies Endpoints
