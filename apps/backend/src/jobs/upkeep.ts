import type { Context } from '../services/context'
import type { Services } from '../services'

export async function startUpkeep(context: Context, { accounts, alerts, feed, gallery }: Services) {
  const { jobs } = context

  /** Runs on whichever server gets to it first. */
  async function schedule(queue: string, cron: string, work: () => Promise<void>) {
    await jobs.createQueue(queue)
    await jobs.schedule(queue, cron, {}, { tz: 'Asia/Seoul' })
    await jobs.work(queue, { pollingIntervalSeconds: 60 }, work)
  }
  await schedule('trim-inboxes', '20 4 * * *', alerts.inbox.trim)
  await schedule('sweep-accounts', '10 * * * *', accounts.sweep)
  await schedule('sweep-uploads', '40 * * * *', feed.uploads.sweep)
  await schedule('sweep-photos', '50 * * * *', gallery.sweep)
}
