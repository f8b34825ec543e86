import type { Services } from '../services'
import type { Route } from './route'

export const alertRoutes = (_services: Services): Route[] => []
