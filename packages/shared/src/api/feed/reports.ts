import { z } from 'zod'
import type { Endpoints } from '../endpoint'
import { commentParams } from './comments'
import { commentTextSchema, idParams, REPORTS_TO_HIDE } from './fields'

const body = z.object({ reason: commentTextSchema })

export const reportApi = {
  reportPost: {
    method: 'post',
    path: '/posts/:id/report',
    summary: `Report a post. Reports from ${REPORTS_TO_HIDE} members hide it until it is reviewed`,
    access: 'member',
    params: idParams,
    body,
  },
  reportComment: {
    method: 'post',
    path: '/posts/:id/comments/:commentId/report',
    summary: 'Report a comment to the operator',
    access: 'member',
    params: commentParams,
    body,
  },
} satisfies Endpoints
