import { MAX_WISHLIST_ITEMS } from '@adoption/shared'
import type { Listed, Snapshot } from '../core/confirmed'
import { adds, type Tap } from '../core/hearts'
import type { Caller, Ports, Transport } from '../engine/ports'
import type { Call } from '../engine/resource'

export interface HeartPorts extends Ports<'full' | 'unlisted' | 'refused' | 'notMerged'> {
  transport: Transport<Listed, Tap> & {
    merge: (caller: Caller, taps: Tap[]) => Promise<Snapshot<Listed>>
  }
}

/** The guest's hearts go first, together. Then removals, since they may make room for additions. */
export function nextCall(
  { transport, report }: HeartPorts,
  queue: Tap[]
): Call<Listed, Tap> | undefined {
  const merging = queue.filter(tap => tap.merges).slice(0, MAX_WISHLIST_ITEMS)
  if (merging.length > 0) {
    return {
      changes: merging,
      make: caller => transport.merge(caller, merging),
      onRefusal() {
        report('notMerged')
        return 'keep'
      },
    }
  }
  const tap = queue.find(each => !adds(each)) ?? queue[0]
  if (!tap) return undefined
  return {
    changes: [tap],
    make: caller => transport.send(caller, tap),
    onRefusal({ code }) {
      report(code === 'wishlist_full' ? 'full' : code === 'not_found' ? 'unlisted' : 'refused')
      return 'rollBack'
    },
  }
}
