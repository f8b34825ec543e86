import { api } from '@adoption/shared'
import type { Services } from '../services'
import { rawRoute } from './route'
import { sendImage } from './send-image'

export const galleryRoutes = ({ gallery }: Services) => [
  rawRoute(api.getAnimalPhoto, async ({ params, query, res }) => {
    sendImage(res, await gallery.read(params, query.w, () => !res.closed))
  }),
]
