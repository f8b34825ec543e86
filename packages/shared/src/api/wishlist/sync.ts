import { z } from 'zod'
import { keySchema } from '../common'

export const wholeNumber = z.coerce.number<number>().int().nonnegative()

/** What puts a change in order among the others. */
export const stampSchema = z.object({
  device: keySchema.optional().describe('Any name that is unique among your devices'),
  sequence: wholeNumber
    .optional()
    .describe('With `device`: ignored unless higher than that device last sent for this animal'),
  ageMs: wholeNumber.default(0).describe('How long ago the tap was made. The latest tap wins'),
})

const revision = z.int().describe("Grows by one with each of the member's writes")

export const snapshotOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ revision, items: z.array(item).describe('The whole list, latest first') })

export const updateOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    revision,
    present: z.array(item).describe('Animals of this write that are on the list after it'),
    absent: z.array(z.string()).describe('Those that are not'),
  })
