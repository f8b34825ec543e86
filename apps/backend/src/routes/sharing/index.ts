import { api } from '@adoption/shared'
import type { Services } from '../../services'
import { sharedAnimals } from '../../services/sharing/animals'
import { route } from '../route'

export const sharingRoutes = (services: Services) => [
  route(api.findSharedAnimals, async ({ query }) => ({
    items: await sharedAnimals(services, query.a),
  })),
]
