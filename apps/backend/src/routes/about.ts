import { api } from '@adoption/shared'
import type { Context } from '../services/context'
import { route } from './route'

export const aboutRoutes = ({ config, database, demo, publicUrl }: Context) => [
  route(api.getAbout, () => ({
    sampleData: demo !== undefined,
    publicUrl,
    mapTiles: config.MAP_TILE_URL
      ? { url: config.MAP_TILE_URL, attribution: config.MAP_TILE_ATTRIBUTION }
      : null,
  })),
  route(api.checkAlive, () => ({ ok: true as const })),
  route(api.checkReady, async () => {
    await database.executeSql('select 1')
    return { ok: true as const }
  }),
]
