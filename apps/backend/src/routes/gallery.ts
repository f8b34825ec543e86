import { api } from '@adoption/shared'
import type { Services } from '../services'
import { rawRoute } from './route'
import { sendChangingImage, sendImage } from './send-image'

export const galleryRoutes = ({ catalogue, gallery }: Services) => [
  // First, since its path fits the next route too.
  rawRoute(api.getAnimalCover, async ({ params, res }) => {
    const animal = await catalogue.animal(params.noticeNo)
    sendChangingImage(res, await gallery.readCover(animal, () => !res.closed))
  }),
  rawRoute(api.getAnimalPhoto, async ({ params, query, res }) => {
    // A cached photo is served while the database is away.
    const animal = await catalogue.animal(params.noticeNo).catch(() => undefined)
    if (animal) gallery.refuseRemoved(animal, params.photoId)
    sendImage(res, await gallery.read(params, query.w, () => !res.closed))
  }),
]
