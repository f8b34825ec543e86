import type { Services } from '../services'
import { aboutRoutes } from './about'
import { accountRoutes } from './accounts'
import { alertRoutes } from './alerts'
import { animalRoutes } from './animals'
import { feedRoutes } from './feed'
import { operatorRoutes } from './operator'
import { photoRoutes } from './photos'
import type { Route } from './route'
import { wishlistRoutes } from './wishlist'

export const allRoutes = (services: Services): Route[] => [
  ...animalRoutes(services),
  ...photoRoutes(services),
  ...aboutRoutes(services.context),
  ...accountRoutes(services),
  ...wishlistRoutes(services),
  ...alertRoutes(services),
  ...feedRoutes(services),
  ...operatorRoutes(services),
]
