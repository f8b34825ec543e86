import { api } from '@adoption/shared'
import type { Services } from '../services'
import { writeBackup } from '../services/backup/write'
import { rawRoute, route, type Route } from './route'

export const operatorRoutes = ({ context, sync }: Services): Route[] => [
  route(api.getStatus, () => sync.status()),
  route(api.runSync, () => sync.run('full')),
  rawRoute(api.getBackup, ({ res }) => writeBackup(context, res.type(api.getBackup.produces))),
]
