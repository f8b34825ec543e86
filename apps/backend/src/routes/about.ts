import { api } from '@adoption/shared'
import type { Context } from '../context'
import { route } from './route'

export const aboutRoutes = ({ config, demo, publicUrl }: Context) => [
  route(api.getAbout, () => ({
    sampleData: demo !== undefined,
    publicUrl,
    mapTiles: config.MAP_TILE_URL
      ? { url: config.MAP_TILE_URL, attribution: config.MAP_TILE_ATTRIBUTION }
      : null,
  })),
]
