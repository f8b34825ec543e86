import type { Context } from '../context'
import type { Services } from '../services'

export async function startFeedJobs(_context: Context, _services: Services) {}
