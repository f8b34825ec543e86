import type { Services } from '../services'
import type { Route } from './route'

export const photoRoutes = (_services: Services): Route[] => []
