import { api, type ErrorCode } from '@adoption/shared'
import { failureCode, request } from '@/lib/network/api'
import { Refusal, type Transport } from './engine/ports'

// A refused token is not among them: the change waits for its member to sign in again.
const REFUSALS: ErrorCode[] = ['wishlist_full', 'not_found', 'invalid_request', 'too_large']

function rethrow(error: unknown): never {
  const code = REFUSALS.find(refusal => refusal === failureCode(error))
  throw code ? new Refusal(code) : error
}

export const transport: Transport = {
  list: caller => request(api.getWishlist, {}, caller),

  send(caller, device, { noticeNo, addedAt, sequence }) {
    const params = { noticeNo }
    const answer = addedAt
      ? request(api.addToWishlist, { params, query: { device, sequence, addedAt } }, caller)
      : request(api.removeFromWishlist, { params, query: { device, sequence } }, caller)
    return answer.catch(rethrow)
  },

  merge(caller, device, changes) {
    const items = changes.map(change => ({
      ...change,
      device,
      addedAt: change.addedAt ?? undefined,
    }))
    return request(api.mergeWishlist, { body: { items } }, caller).catch(rethrow)
  },
}
