import { z } from 'zod'
import { animalSchema, noticeNoParams, statuses, type Animal } from './animal'
import { instantSchema, keySchema } from './common'
import type { Endpoints } from './endpoint'

export const MAX_WISHLIST_ITEMS = 1000
/** A merge may pass the limit, so that signing in drops nothing. It may not pass this. */
export const MAX_MERGED_WISHLIST_ITEMS = 5000

const itemSchema = z.object({
  noticeNo: z.string(),
  addedAt: instantSchema,
  lastKnownStatus: z.enum(statuses),
})

export type WishlistItem = z.infer<typeof itemSchema>

const revisionSchema = z.int().describe("Grows by one with each of the member's writes")

const snapshotSchema = z.object({
  revision: revisionSchema,
  items: z.array(itemSchema).describe('The whole list, latest first'),
})

export type WishlistSnapshot = z.infer<typeof snapshotSchema>

const updateSchema = z.object({
  revision: revisionSchema,
  present: z.array(itemSchema).describe('Animals of this write that are on the list after it'),
  absent: z.array(z.string()).describe('Those that are not'),
})

export type WishlistUpdate = z.infer<typeof updateSchema>

const stampSchema = z.object({
  device: keySchema.optional().describe('Any name that is unique among your devices'),
  sequence: z.coerce
    .number<number>()
    .int()
    .nonnegative()
    .optional()
    .describe('With `device`: ignored unless higher than that device last sent for this animal'),
})

const additionSchema = stampSchema.extend({
  addedAt: z.iso.datetime({ offset: true }).optional().describe('Now, by default and at most'),
})

export const wishlistApi = {
  getWishlist: {
    method: 'get',
    path: '/wishlist',
    summary: "The member's wishlist",
    access: 'member',
    response: snapshotSchema,
  },
  addToWishlist: {
    method: 'put',
    path: '/wishlist/:noticeNo',
    summary: 'Add an animal. One that is on the list keeps its date',
    access: 'member',
    params: noticeNoParams,
    query: additionSchema,
    response: updateSchema,
  },
  removeFromWishlist: {
    method: 'delete',
    path: '/wishlist/:noticeNo',
    summary: 'Remove an animal, if it is on the list',
    access: 'member',
    params: noticeNoParams,
    query: stampSchema,
    response: updateSchema,
  },
  mergeWishlist: {
    method: 'post',
    path: '/wishlist/merge',
    summary: "Add a guest's list, leaving out animals that the server does not know",
    access: 'member',
    body: z.object({
      items: z.array(additionSchema.extend(noticeNoParams.shape)).max(MAX_WISHLIST_ITEMS),
    }),
    response: snapshotSchema,
  },
  lookUpAnimals: {
    method: 'post',
    path: '/animals/lookup',
    summary: 'Many animals by key, leaving out the unknown and the unchanged',
    access: 'public',
    body: z.object({
      items: z
        .array(
          noticeNoParams.extend({
            updatedAt: instantSchema.optional().describe('That of the copy you hold'),
          })
        )
        .max(MAX_WISHLIST_ITEMS),
    }),
    response: z.object({ items: z.array(animalSchema) }),
  },
} satisfies Endpoints

export interface WishlistEvents {
  wishlistChanged: WishlistUpdate
  /** Animals on the member's list whose status has just changed. */
  wishlistStatusChanged: { animals: Animal[] }
}
