import type { Services } from '../services'
import type { Route } from './route'

export const operatorRoutes = (_services: Services): Route[] => []
