import type { Snapshot, Update } from '../core/confirmed'
import type { Lists } from '../core/lists'
import type { Slots } from './format'
import type { Caller, Refusal } from './ports'

/** One request, and the changes that its answer settles. */
export interface Call<Item, Each> {
  changes: Each[]
  make: (caller: Caller) => Promise<Snapshot<Item> | Update<Item>>
  /** Tells the user. Changes that are kept are offered again once the list is shorter. */
  onRefusal?: (refusal: Refusal) => 'rollBack' | 'keep'
}

/** All that differs between hearts and notes. */
export interface Resource<Item, Each, View = object> {
  slots: Slots<Item, Each>
  /** What the screens show. */
  viewOf: (lists: Lists<Item, Each>) => View
  /** A guest's change as a member's, given the one that they had waiting for that animal. */
  claim: (ofGuest: Each, waiting: Each | undefined, now: number) => Each
  list: (caller: Caller) => Promise<Snapshot<Item>>
  nextCall: (queue: Each[]) => Call<Item, Each> | undefined
}
