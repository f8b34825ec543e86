import type { Context } from '../context'
import type { Services } from '../services'

const TRIM_QUEUE = 'trim-inboxes'

export async function startAlertJobs({ jobs }: Context, { alerts }: Services) {
  await alerts.delivery.start()

  await jobs.createQueue(TRIM_QUEUE)
  await jobs.schedule(TRIM_QUEUE, '20 4 * * *', {}, { tz: 'Asia/Seoul' })
  await jobs.work(TRIM_QUEUE, { pollingIntervalSeconds: 60 }, alerts.inbox.trim)
}
