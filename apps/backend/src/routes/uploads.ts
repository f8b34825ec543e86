import { api } from '@adoption/shared'
import { readUpload } from '../middleware/upload'
import { createUploadQueue } from '../middleware/upload-queue'
import type { Services } from '../services'
import { rawRoute, route, type Route } from './route'
import { sendImage } from './send-image'

export function uploadRoutes({
  admit,
  uploads,
}: Pick<Services['feed'], 'admit' | 'uploads'>): Route[] {
  const inQueue = createUploadQueue()
  return [
    route(api.uploadMedia, ({ member, req, res }) =>
      inQueue(req, res, async () => {
        await admit(member, 'uploads')
        return { urls: [await uploads.store(member.id, await readUpload(req, res))] }
      })
    ),
    rawRoute(api.getMedia, async ({ params, query, res }) =>
      // A proxy would go on serving it after its post is hidden or deleted.
      sendImage(res, await uploads.read(params.id, query.w), 'private')
    ),
  ]
}
