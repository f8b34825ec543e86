import type { Services } from '../services'
import type { Route } from './route'

export const animalRoutes = (_services: Services): Route[] => []
