import type { Context } from '../context'
import type { Services } from '../services'

const SWEEP_QUEUE = 'sweep-uploads'

export async function startFeedJobs({ jobs }: Context, { feed }: Services) {
  await jobs.createQueue(SWEEP_QUEUE)
  await jobs.schedule(SWEEP_QUEUE, '40 * * * *')
  await jobs.work(SWEEP_QUEUE, { pollingIntervalSeconds: 60 }, feed.media.sweep)
}
