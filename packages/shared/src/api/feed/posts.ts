import { z } from 'zod'
import { animalSchema } from '../animal'
import { instantSchema, keySchema, pageOf, pageQuerySchema } from '../common'
import type { Endpoints } from '../endpoint'
import { photoQuerySchema, photoSetSchema } from '../gallery'
import {
  chosenIdSchema,
  idParams,
  MAX_UPLOAD_MB,
  postPhotosOf,
  postTextSchema,
  writtenSchema,
} from './fields'

const imageUrlsSchema = postPhotosOf(z.string().max(100))
  .refine(urls => new Set(urls).size === urls.length, 'Holds a photo twice')
  .describe("The author's own uploads, which no other post uses")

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

const likeStateSchema = z.object({
  liked: z.boolean().describe('By the caller'),
  likeCount: z.int(),
})

export type LikeState = z.infer<typeof likeStateSchema>

export const postSchema = z.object({
  ...writtenSchema.shape,
  ...photoSetSchema.shape,
  ...likeStateSchema.shape,
  linkedNoticeNo: z.string().nullable(),
  linkedAnimal: animalSchema.nullable(),
  commentCount: z.int().describe('Those that the caller can see'),
  hidden: z.boolean().describe('Under review: only its author and the operator get such a post'),
  editedAt: instantSchema.nullable(),
})

export type Post = z.infer<typeof postSchema>

export const postApi = {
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
    params: idParams,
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
    params: idParams,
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
    params: idParams,
    body: postChangesSchema,
    response: postSchema,
  },
  deletePost: {
    method: 'delete',
    path: '/posts/:id',
    summary: "Delete one's own post with its comments, likes and photos",
    access: 'member',
    params: idParams,
  },
  likePost: {
    method: 'post',
    path: '/posts/:id/like',
    summary: 'Like a post or take the like back. A repeat changes nothing',
    access: 'member',
    params: idParams,
    body: z.object({ liked: z.boolean() }),
    response: likeStateSchema,
  },
} satisfies Endpoints
