import type { Services } from '../services'
import type { Route } from './route'

export const accountRoutes = (_services: Services): Route[] => []
