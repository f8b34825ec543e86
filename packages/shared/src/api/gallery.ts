import { z } from 'zod'
import { keySchema } from './common'
import type { Endpoints } from './endpoint'

/** The only widths that photos are served in, narrowest first. */
export const photoWidths = { thumbnail: 180, grid: 480, card: 720, full: 1600 } as const

export type PhotoWidth = (typeof photoWidths)[keyof typeof photoWidths]

/** The size of `getAnimalCover`, which is the one that Open Graph's readers ask for. */
export const coverSize = { width: 1200, height: 630 } as const

const snapWidth = (wanted: number): PhotoWidth =>
  Object.values(photoWidths).find(width => width >= wanted) ?? photoWidths.full

export const photoQuerySchema = z.object({
  w: z.coerce
    .number<number>()
    .positive()
    .default(photoWidths.full)
    .transform(snapWidth)
    .describe(`Width in pixels, snapped up to one of ${Object.values(photoWidths).join(', ')}`),
})

const photoInfoSchema = z.object({
  width: z.int(),
  height: z.int(),
  preview: z.string().describe('A tiny blurred copy, as a data URL'),
})

export type PhotoInfo = z.infer<typeof photoInfoSchema>

/** The photos of an animal or a post. */
export const photoSetSchema = z.object({
  imageUrls: z.array(z.string()).describe("This server's paths, which take `?w=`"),
  imageInfo: z
    .array(photoInfoSchema.nullable())
    .describe('By position in `imageUrls`; null until the server has seen the photo'),
  coverIndex: z
    .int()
    .optional()
    .describe('The photo to show first, given when those before it are known to be dead'),
  deadIndexes: z
    .array(z.int())
    .optional()
    .describe(
      'The photos that were missing or damaged when last asked for, given when there are any'
    ),
  formerImageUrls: z
    .array(z.string().nullable())
    .optional()
    .describe(
      'By position in `imageUrls`: the photo that it replaced, to show until it has loaded'
    ),
})

export type PhotoSet = z.infer<typeof photoSetSchema>

export const galleryApi = {
  getAnimalCover: {
    method: 'get',
    path: '/photos/:noticeNo/cover.jpg',
    summary: "The first of an animal's photos that works, for a link's preview",
    access: 'public',
    params: z.object({ noticeNo: keySchema }),
    produces: 'image/jpeg',
  },
  getAnimalPhoto: {
    method: 'get',
    path: '/photos/:noticeNo/:photoId',
    summary: "One of an animal's photos, upright and never enlarged",
    access: 'public',
    params: z.object({ noticeNo: keySchema, photoId: keySchema }),
    query: photoQuerySchema,
    produces: 'image/webp',
  },
} as const satisfies Endpoints
