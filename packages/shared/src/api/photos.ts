import { z } from 'zod'
import type { Endpoints } from './endpoint'

const photoInfoSchema = z.object({ width: z.int(), height: z.int(), preview: z.string() })

/** The photos of an animal or a post. */
export const photoSetSchema = z.object({
  imageUrls: z.array(z.string()).describe("This server's paths, which take `?w=`"),
  imageInfo: z
    .array(photoInfoSchema.nullable())
    .describe('By position in `imageUrls`; null until the server has seen the photo'),
})

export type PhotoSet = z.infer<typeof photoSetSchema>

export const photoApi = {} satisfies Endpoints
