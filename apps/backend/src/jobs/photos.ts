import type { Context } from '../context'
import type { Services } from '../services'

const SWEEP_EVERY_MS = 60 * 60_000

/** A timer, since a queued job would run on one server and each has a cache of its own. */
export function startPhotoJobs({ log, stopping }: Context, { photos }: Services) {
  const timer = setInterval(() => {
    photos.sweep().catch((err: unknown) => log.error({ err }, 'Could not sweep the photo cache'))
  }, SWEEP_EVERY_MS).unref()
  stopping.addEventListener('abort', () => clearInterval(timer))
  return Promise.resolve()
}
