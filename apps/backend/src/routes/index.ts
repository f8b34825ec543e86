import type { Services } from '../services'
import { aboutRoutes } from './about'
import { accountRoutes } from './account'
import { alertRoutes } from './alerts'
import { animalRoutes } from './animals'
import { feedRoutes } from './feed'
import { freshnessRoutes } from './freshness'
import { moderationRoutes } from './moderation'
import { operatorRoutes } from './operator'
import { galleryRoutes } from './gallery'
import type { Route } from './route'
import { sharingRoutes } from './sharing'
import { wishlistRoutes } from './wishlist'

export const allRoutes = (services: Services): Route[] => [
  ...animalRoutes(services),
  ...freshnessRoutes(services),
  ...galleryRoutes(services),
  ...sharingRoutes(services),
  ...aboutRoutes(services.context),
  ...accountRoutes(services),
  ...wishlistRoutes(services),
  ...alertRoutes(services),
  ...feedRoutes(services),
  ...moderationRoutes(services),
  ...operatorRoutes(services),
]
