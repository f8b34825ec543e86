import { instantSchema } from '@adoption/shared'
import { z } from 'zod'
import type { Account, Local } from '../core/lists'

const VERSION = 1

/** One entry of the device's storage. */
export interface Slot<Value> {
  key: string
  encode: (value: Value) => string
  /** Throws on damaged text, and on a version that this release does not know. */
  decode: (text: string) => Value
}

function slot<Value>(name: string, value: z.ZodType<Value>): Slot<Value> {
  const stored = z.object({ version: z.literal(VERSION), value })
  return {
    key: `wishlist.${name}`,
    encode: value => JSON.stringify({ version: VERSION, value }),
    decode: text => stored.parse(JSON.parse(text)).value,
  }
}

const entry = z.object({ noticeNo: z.string(), addedAt: instantSchema.nullable() })
const changes = z.array(entry.extend({ sequence: z.int() }))
const revision = z.object({ revision: z.int(), entries: z.array(entry) })

export const localSlot = slot<Local>(
  'local',
  z.object({
    device: z.string(),
    sequence: z.int(),
    guest: changes,
    queues: z.record(z.string(), changes),
  })
)

export const accountSlot = slot<Account | null>(
  'account',
  z
    .object({
      memberId: z.string(),
      confirmed: revision.extend({ ahead: z.array(revision) }).nullable(),
    })
    .nullable()
)
