import type { Services } from '../services'
import type { Route } from './route'

export const wishlistRoutes = (_services: Services): Route[] => []
