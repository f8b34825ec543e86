import type { Context } from '../services/context'
import type { Services } from '../services'

const HOUR_MS = 3_600_000

export async function startUpkeep(context: Context, { accounts, alerts, feed, gallery }: Services) {
  const { jobs, log, stopping } = context

  /** Runs on whichever server gets to it first. */
  async function schedule(queue: string, cron: string, work: () => Promise<void>) {
    await jobs.createQueue(queue)
    await jobs.schedule(queue, cron, {}, { tz: 'Asia/Seoul' })
    await jobs.work(queue, { pollingIntervalSeconds: 60 }, work)
  }
  await schedule('trim-inboxes', '20 4 * * *', alerts.inbox.trim)
  await schedule('sweep-accounts', '10 * * * *', accounts.sweep)
  await schedule('sweep-uploads', '40 * * * *', feed.uploads.sweep)

  // A timer, since each server has a photo cache of its own.
  const timer = setInterval(() => {
    gallery.sweep().catch((err: unknown) => log.error({ err }, 'Could not sweep the photo cache'))
  }, HOUR_MS).unref()
  stopping.addEventListener('abort', () => clearInterval(timer))
}
