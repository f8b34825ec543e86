import { z } from 'zod'
import { pageOf, pageQuerySchema } from '../common'
import type { Endpoints } from '../endpoint'
import { chosenIdSchema, commentTextSchema, idParams, writtenSchema } from './fields'

export const commentSchema = writtenSchema.extend({ postId: z.uuid() })

export type Comment = z.infer<typeof commentSchema>

export const commentParams = idParams.extend({ commentId: z.uuid() })

export const commentApi = {
  listComments: {
    method: 'get',
    path: '/posts/:id/comments',
    summary: "A page of a post's comments, oldest first",
    access: 'optional',
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(commentSchema),
  },
  addComment: {
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    params: idParams,
    body: z.object({ id: chosenIdSchema, text: commentTextSchema }),
    response: commentSchema,
    status: 201,
  },
  deleteComment: {
    method: 'delete',
    path: '/posts/:id/comments/:commentId',
    summary: "Delete one's own comment, or any under one's own post",
    access: 'member',
    params: commentParams,
  },
} satisfies Endpoints
