import type { Services } from '../services'
import type { Route } from './route'

export const feedRoutes = (_services: Services): Route[] => []
