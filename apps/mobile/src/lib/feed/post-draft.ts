import { postPhotosOf, postTextSchema } from '@adoption/shared'
import { z } from 'zod'

/** A photo on the device has its `uri`. One that the edited post already has is on the server. */
const photoSchema = z.object({ uri: z.string(), onServer: z.boolean() })

export const draftSchema = z.object({
  photos: z.array(photoSchema),
  text: z.string(),
  linkedNoticeNo: z.string().nullable(),
})
export type Draft = z.infer<typeof draftSchema>

export const finishedDraftSchema = draftSchema.extend({
  photos: postPhotosOf(photoSchema),
  text: postTextSchema,
})
