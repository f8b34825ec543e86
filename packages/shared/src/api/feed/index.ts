import { blockApi } from './blocks'
import { commentApi } from './comments'
import { moderationApi } from './moderation'
import { postApi } from './posts'
import { reportApi } from './reports'

export type { BlockedMember } from './blocks'
export type { Comment } from './comments'
export * from './fields'
export type { MemberStanding, Report, ReportedPost } from './moderation'
export type { LikeState, NewPost, Post, PostChanges } from './posts'

export const feedApi = { ...postApi, ...commentApi, ...blockApi, ...reportApi, ...moderationApi }
