import pLimit from 'p-limit'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { inspectImage } from '../../lib/image-codec'
import { unknownPhoto, type PhotoAddress } from './address'
import type { Checks } from './checks'
import type { IsWaiting } from './demand'
import { DeadPhotoError, download } from './download'
import { FETCH_TIMEOUT_MS, MAX_FETCHES, MAX_WAITING_FETCHES } from './limits'
import { createRetries } from './retries'

const unavailable = (cause: string) =>
  new ApiError('photo_unavailable', `The photo could not be fetched. ${cause}`)

/** Fetches photos from the provider, a limited number at a time, and records what it finds. */
export function createOriginals({ config, log, now, stopping }: Context, checks: Checks) {
  const inTurn = pLimit(MAX_FETCHES)
  const retries = createRetries({ now })
  const underWay = new Set<AbortController>()
  const queued = new Set<IsWaiting>()
  stopping.addEventListener('abort', () => underWay.forEach(attempt => attempt.abort()))

  /** The time spent waiting for a turn counts too, so that no request outlasts the limit. */
  async function fetchInTurn(source: string, isWanted: IsWaiting) {
    const attempt = new AbortController()
    const tooSlow = new Error(`Its host took over ${FETCH_TIMEOUT_MS / 1000} seconds`)
    const timer = setTimeout(() => attempt.abort(tooSlow), FETCH_TIMEOUT_MS)
    underWay.add(attempt)
    queued.add(isWanted)
    try {
      return await inTurn(async () => {
        queued.delete(isWanted)
        // Its card has scrolled away, and the photos now on screen are waiting behind it.
        if (!isWanted()) throw new Error('Nobody is waiting for it')
        const bytes = await download(source, config.PROVIDER_PHOTO_ORIGINS, attempt.signal)
        const info = await inspectImage(bytes).catch((error: Error) => {
          throw new DeadPhotoError(error.message)
        })
        return { bytes, info }
      })
    } finally {
      clearTimeout(timer)
      underWay.delete(attempt)
    }
  }

  const isFull = () =>
    inTurn.activeCount + [...queued].filter(isWanted => isWanted()).length >=
    MAX_FETCHES + MAX_WAITING_FETCHES

  return async function fetchOriginal(address: PhotoAddress, isWanted: IsWaiting) {
    const photo = await checks.find(address)
    if (!photo) throw unknownPhoto()
    const { source, check } = photo
    if (retries.areSpent(source)) throw unavailable('It was missing or damaged a moment ago')
    if (stopping.aborted || isFull()) {
      throw new ApiError('unavailable', 'The server cannot fetch more photos right now')
    }

    const { bytes, info } = await fetchInTurn(source, isWanted).catch(async (error: Error) => {
      log.info({ ...address, cause: error.message }, 'A photo could not be fetched')
      if (error instanceof DeadPhotoError) {
        retries.spend(source)
        if (check?.info !== null) await checks.record(address, null)
      }
      throw unavailable(error.message)
    })
    await checks.record(address, info)
    return bytes
  }
}
