/** One in ten of the provider's photos takes 6 seconds to start. */
export const FETCH_TIMEOUT_MS = 15_000
export const MAX_FETCHES = 24
export const MAX_WAITING_FETCHES = 200
/** Enough for one reader's card, Detail and viewer, and then a few taps on Retry. */
export const QUICK_TRIES = 10
export const RETRY_EVERY_MS = 5000
export const CACHE_LIFETIME_MS = 30 * 24 * 60 * 60_000
