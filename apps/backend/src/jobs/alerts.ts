import type { Context } from '../context'
import type { Services } from '../services'

export async function startAlertJobs(_context: Context, _services: Services) {}
