import { api } from '@adoption/shared'
import type { Context } from '../services/context'
import { route } from './route'

/** Anyone may ask without limit, so those who ask at once share one query. */
function readinessRoute({ executeSql }: Context['database']) {
  let asking: Promise<unknown> | undefined
  return route(api.checkReady, async () => {
    await (asking ??= executeSql('select 1').finally(() => (asking = undefined)))
    return { ok: true as const }
  })
}

export const aboutRoutes = ({ config, database, demo, publicUrl }: Context) => [
  route(api.getAbout, () => ({
    sampleData: demo !== undefined,
    publicUrl,
    mapTiles: config.MAP_TILE_URL
      ? { url: config.MAP_TILE_URL, attribution: config.MAP_TILE_ATTRIBUTION }
      : null,
  })),
  route(api.checkAlive, () => ({ ok: true as const })),
  readinessRoute(database),
]
