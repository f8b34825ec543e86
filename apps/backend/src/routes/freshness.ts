import { api } from '@adoption/shared'
import type { Services } from '../services'
import { route } from './route'

export const freshnessRoutes = ({ catalogue }: Services) => [
  route(api.getFreshness, ({ res }) => {
    res.setHeader('Cache-Control', 'no-store')
    return catalogue.freshness()
  }),
]
