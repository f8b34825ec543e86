import { instantSchema, MAX_WISHLIST_ITEMS, type Animal } from '@adoption/shared'
import { z } from 'zod'
import type { Listed } from '../core/confirmed'
import { claimHeart, heartsOf, withTaps, type Tap } from '../core/hearts'
import { createEngine } from '../engine'
import { changeSchema, slotsOf } from '../engine/format'
import { nextCall, type HeartPorts } from './calls'

/** `addedAt` is now unless given, as Undo does to put an animal back in its place. */
export interface Addition {
  animal: Animal
  addedAt?: string
}

const slots = slotsOf<Listed, Tap>(
  'wishlist',
  z.object({ noticeNo: z.string(), addedAt: instantSchema }),
  changeSchema
    .extend({
      addedAt: instantSchema.nullable(),
      tappedAt: z.number().optional(),
      first: z.object({ sequence: z.int(), adds: z.boolean() }).optional(),
      merges: z.boolean().optional(),
    })
    // 0.1.0 saved no time with a tap, but counted its sequence from the time.
    .transform(tap => ({ ...tap, tappedAt: tap.tappedAt ?? tap.sequence }))
)

export function createWishlist(ports: HeartPorts) {
  const { clock, report, transport } = ports
  const { action, ...engine } = createEngine(ports, {
    slots,
    viewOf: lists => ({ hearts: heartsOf(lists) }),
    claim: claimHeart,
    list: transport.list,
    nextCall: queue => nextCall(ports, queue),
  })

  return {
    ...engine,

    add: action((lists, additions: Addition[]) => {
      const { hearts } = engine.store.getState()
      const wanted = additions.filter(({ animal }) => !hearts.has(animal.noticeNo))
      const fitting = wanted.slice(0, Math.max(0, MAX_WISHLIST_ITEMS - hearts.size))
      if (fitting.length < wanted.length) report('full')
      const now = clock.now()
      const taps = fitting.map(({ animal, addedAt = new Date(now).toISOString() }) => ({
        noticeNo: animal.noticeNo,
        addedAt,
      }))
      return taps.length > 0 ? withTaps(lists, taps, now) : lists
    }),

    remove: action((lists, noticeNos: string[]) => {
      const taps = noticeNos.map(noticeNo => ({ noticeNo, addedAt: null }))
      return withTaps(lists, taps, clock.now())
    }),
  }
}
