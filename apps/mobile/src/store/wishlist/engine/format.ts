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

function slot<Value>(key: string, value: z.ZodType<Value>): Slot<Value> {
  const stored = z.object({ version: z.literal(VERSION), value })
  return {
    key,
    encode: value => JSON.stringify({ version: VERSION, value }),
    decode: text => stored.parse(JSON.parse(text)).value,
  }
}

export interface Slots<Item, Each> {
  local: Slot<Local<Each>>
  account: Slot<Account<Item> | null>
}

export const changeSchema = z.object({ noticeNo: z.string(), sequence: z.int() })

export function slotsOf<Item, Each>(
  name: string,
  item: z.ZodType<Item>,
  change: z.ZodType<Each>
): Slots<Item, Each> {
  const changes = z.array(change)
  const removal = z.object({ noticeNo: z.string(), addedAt: z.null() })
  const revision = z.object({ revision: z.int(), entries: z.array(item.or(removal)) })
  const confirmed = revision.extend({ ahead: z.array(revision) }).nullable()
  const queues = z.record(z.string(), changes)
  const local = z.object({ device: z.string(), sequence: z.int(), guest: changes, queues })
  const account = z.object({ memberId: z.string(), confirmed }).nullable()
  return {
    local: slot<Local<Each>>(`${name}.local`, local),
    account: slot<Account<Item> | null>(`${name}.account`, account),
  }
}
