import { z } from 'zod'
import { animalSchema } from './animal'
import { instantSchema, keySchema, pageOf, pageQuerySchema, textUpTo } from './common'
import type { Endpoints } from './endpoint'
import { photoQuerySchema, photoSetSchema } from './gallery'

export const MAX_POST_PHOTOS = 5
export const MAX_POST_LENGTH = 1000
export const MAX_COMMENT_LENGTH = 300
export const MAX_UPLOAD_MB = 10
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * 1024 * 1024
export const UPLOAD_LONG_EDGE = 1600
export const REPORTS_TO_HIDE = 3

export const postTextSchema = textUpTo(MAX_POST_LENGTH)

export const commentTextSchema = textUpTo(MAX_COMMENT_LENGTH).refine(
  text => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text),
  'Must not be empty'
)

export const postPhotosOf = <Photo extends z.ZodType>(photo: Photo) =>
  z.array(photo).min(1).max(MAX_POST_PHOTOS)

const imageUrlsSchema = postPhotosOf(z.string().max(100))
  .refine(urls => new Set(urls).size === urls.length, 'Holds a photo twice')
  .describe("The author's own uploads, which no other post uses")

const chosenIdSchema = z
  .uuid()
  .optional()
  .describe('Chosen by the caller, so that a repeat answers what the first call made')

const newPostSchema = z.object({
  id: chosenIdSchema,
  text: postTextSchema.default(''),
  imageUrls: imageUrlsSchema,
  linkedNoticeNo: keySchema.nullish(),
})

export type NewPost = z.infer<typeof newPostSchema>

const postChangesSchema = z
  .object({
    text: postTextSchema,
    imageUrls: imageUrlsSchema,
    linkedNoticeNo: keySchema.nullable(),
  })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Give text, imageUrls or linkedNoticeNo')

export type PostChanges = z.infer<typeof postChangesSchema>

const writtenSchema = z.object({
  id: z.uuid(),
  authorId: z.string(),
  authorNickname: z.string(),
  text: z.string(),
  createdAt: instantSchema,
})

const likeStateSchema = z.object({
  liked: z.boolean().describe('By the caller'),
  likeCount: z.int(),
})

export type LikeState = z.infer<typeof likeStateSchema>

const postSchema = z.object({
  ...writtenSchema.shape,
  ...photoSetSchema.shape,
  ...likeStateSchema.shape,
  linkedNoticeNo: z.string().nullable(),
  linkedAnimal: animalSchema.nullable(),
  commentCount: z.int(),
  hidden: z.boolean().describe('Under review: only its author and the operator get such a post'),
  editedAt: instantSchema.nullable(),
})

export type Post = z.infer<typeof postSchema>

const commentSchema = writtenSchema.extend({ postId: z.uuid() })

export type Comment = z.infer<typeof commentSchema>

const reportSchema = z.object({
  id: z.uuid(),
  postId: z.uuid(),
  reporterId: z.string(),
  reporterNickname: z.string(),
  reason: z.string(),
  createdAt: instantSchema,
})

const reportedPostSchema = postSchema.extend({
  photoLinks: z.array(z.string()).describe('`imageUrls` as whole addresses, to open in a browser'),
  reports: z.array(reportSchema),
})

export type ReportedPost = z.infer<typeof reportedPostSchema>

const params = z.object({ id: z.uuid() })

export const feedApi = {
  uploadMedia: {
    method: 'post',
    path: '/media',
    summary: `Upload one photo of up to ${MAX_UPLOAD_MB} MB. It goes unless a post uses it in a day`,
    access: 'member',
    upload: 'file',
    response: z.object({ urls: z.array(z.string()) }),
    status: 201,
  },
  getMedia: {
    method: 'get',
    path: '/media/:id',
    summary: 'An uploaded photo',
    access: 'public',
    params,
    query: photoQuerySchema,
    produces: 'image/webp',
  },
  listPosts: {
    method: 'get',
    path: '/posts',
    summary: 'A page of the feed, newest first',
    access: 'optional',
    query: pageQuerySchema,
    response: pageOf(postSchema),
  },
  listOwnPosts: {
    method: 'get',
    path: '/me/posts',
    summary: "A page of the member's posts, newest first, with those under review",
    access: 'member',
    query: pageQuerySchema,
    response: pageOf(postSchema),
  },
  getPost: {
    method: 'get',
    path: '/posts/:id',
    summary: 'One post',
    access: 'optional',
    params,
    response: postSchema,
  },
  createPost: {
    method: 'post',
    path: '/posts',
    summary: 'Publish a post',
    access: 'member',
    body: newPostSchema,
    response: postSchema,
    status: 201,
  },
  editPost: {
    method: 'patch',
    path: '/posts/:id',
    summary: "Change one's own post, unless it is under review",
    access: 'member',
    params,
    body: postChangesSchema,
    response: postSchema,
  },
  deletePost: {
    method: 'delete',
    path: '/posts/:id',
    summary: "Delete one's own post with its comments, likes and photos",
    access: 'member',
    params,
  },
  likePost: {
    method: 'post',
    path: '/posts/:id/like',
    summary: 'Like a post or take the like back. A repeat changes nothing',
    access: 'member',
    params,
    body: z.object({ liked: z.boolean() }),
    response: likeStateSchema,
  },
  listComments: {
    method: 'get',
    path: '/posts/:id/comments',
    summary: "A page of a post's comments, oldest first",
    access: 'optional',
    params,
    query: pageQuerySchema,
    response: pageOf(commentSchema),
  },
  addComment: {
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    params,
    body: z.object({ id: chosenIdSchema, text: commentTextSchema }),
    response: commentSchema,
    status: 201,
  },
  deleteComment: {
    method: 'delete',
    path: '/posts/:id/comments/:commentId',
    summary: "Delete one's own comment",
    access: 'member',
    params: params.extend({ commentId: z.uuid() }),
  },
  reportPost: {
    method: 'post',
    path: '/posts/:id/report',
    summary: `Report a post. Reports from ${REPORTS_TO_HIDE} members hide it until it is reviewed`,
    access: 'member',
    params,
    body: z.object({ reason: commentTextSchema }),
  },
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
    params,
  },
  removePost: {
    method: 'delete',
    path: '/operator/posts/:id',
    summary: 'Delete any post',
    access: 'operator',
    params,
  },
} satisfies Endpoints
