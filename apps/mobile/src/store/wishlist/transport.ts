import { api, type Endpoint, type ErrorCode, type RequestOf } from '@adoption/shared'
import { failureCode, request } from '@/lib/network/api'
import { undoneBy } from './core/hearts'
import { Refusal, type Caller } from './engine/ports'
import type { HeartPorts } from './hearts/calls'
import type { NotePorts } from './notes/engine'

// A refused token is not among them: the change waits for its member to sign in again.
const REFUSALS: ErrorCode[] = [
  'wishlist_full',
  'notes_full',
  'not_found',
  'invalid_request',
  'too_large',
]

const call = <E extends Endpoint>({ token, signal }: Caller, endpoint: E, input: RequestOf<E>) =>
  request(endpoint, input, { token, signal }).catch((error: unknown) => {
    const code = REFUSALS.find(refusal => refusal === failureCode(error))
    throw code ? new Refusal(code) : error
  })

/** A clock that was set back since the tap would make its age negative. */
const stampOf = ({ device, now }: Caller, change: { sequence: number; tappedAt: number }) => ({
  device,
  sequence: change.sequence,
  ageMs: Math.max(0, now - change.tappedAt),
})

export const transport: HeartPorts['transport'] = {
  list: caller => call(caller, api.getWishlist, {}),

  send(caller, tap) {
    const { noticeNo, addedAt } = tap
    const params = { noticeNo }
    const query = { ...stampOf(caller, tap), undoes: undoneBy(tap) }
    return addedAt
      ? call(caller, api.addToWishlist, { params, query: { ...query, addedAt } })
      : call(caller, api.removeFromWishlist, { params, query })
  },

  merge(caller, taps) {
    const items = taps.map(tap => ({
      ...stampOf(caller, tap),
      noticeNo: tap.noticeNo,
      addedAt: tap.addedAt ?? undefined,
    }))
    return call(caller, api.mergeWishlist, { body: { items } })
  },
}

export const noteTransport: NotePorts['transport'] = {
  list: caller => call(caller, api.listNotes, {}),

  send(caller, edit) {
    const { noticeNo, texts, replaces, step } = edit
    const body = { ...stampOf(caller, edit), texts, replaces, step }
    return call(caller, api.editNote, { params: { noticeNo }, body })
  },
}
