import { api } from '@adoption/shared'
import type { Services } from '../services'
import { rawRoute } from './route'
import { sendImage } from './send-image'

export const photoRoutes = ({ photos }: Services) => [
  rawRoute(api.getAnimalPhoto, async ({ params, query, res }) => {
    sendImage(res, await photos.read(params, query.w, () => !res.closed))
  }),
]
