import { z } from 'zod'
import { instantSchema, textUpTo } from '../common'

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

export const chosenIdSchema = z
  .uuid()
  .optional()
  .describe('Chosen by the caller, so that a repeat answers what the first call made')

export const writtenSchema = z.object({
  id: z.uuid(),
  authorId: z.string(),
  authorNickname: z.string(),
  text: z.string(),
  createdAt: instantSchema,
})

export const idParams = z.object({ id: z.uuid() })
