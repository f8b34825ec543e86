import { z } from 'zod'
import { animalSchema, noticeNoParams, statuses, type Animal } from '../animal'
import { instantSchema } from '../common'
import type { Endpoints } from '../endpoint'
import { snapshotOf, stampSchema, updateOf, wholeNumber } from './sync'

export const MAX_WISHLIST_ITEMS = 1000
/** A merge may pass the limit, so that signing in drops nothing. It may not pass this. */
export const MAX_MERGED_WISHLIST_ITEMS = 5000

const itemSchema = z.object({
  noticeNo: z.string(),
  addedAt: instantSchema,
  lastKnownStatus: z.enum(statuses),
})

export type WishlistItem = z.infer<typeof itemSchema>

const snapshotSchema = snapshotOf(itemSchema)
const updateSchema = updateOf(itemSchema)

export type WishlistSnapshot = z.infer<typeof snapshotSchema>
export type WishlistUpdate = z.infer<typeof updateSchema>

const undoes = wholeNumber
  .optional()
  .describe("The `sequence` of this device's tap that it takes back. Ignored if that never arrived")

const additionSchema = stampSchema.extend({
  addedAt: z.iso.datetime({ offset: true }).optional().describe('Now, by default and at most'),
})

export const heartApi = {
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
    summary: 'Add an animal, unless a later tap removed it. One that is on the list keeps its date',
    access: 'member',
    params: noticeNoParams,
    query: additionSchema.extend({ undoes }),
    response: updateSchema,
  },
  removeFromWishlist: {
    method: 'delete',
    path: '/wishlist/:noticeNo',
    summary: 'Remove an animal, unless a later tap added it',
    access: 'member',
    params: noticeNoParams,
    query: stampSchema.extend({ undoes }),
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
            digest: z
              .string()
              .max(100)
              .optional()
              .describe('Likewise, and decides where it is given'),
          })
        )
        .max(MAX_WISHLIST_ITEMS),
    }),
    response: z.object({ items: z.array(animalSchema) }),
  },
} satisfies Endpoints

export interface HeartEvents {
  wishlistChanged: WishlistUpdate
  /** Animals on the member's list whose status has just changed. */
  wishlistStatusChanged: { animals: Animal[] }
}
