import { koreaDay, type Day, type Scene } from '@adoption/shared'
import { readSearch } from '@adoption/shared/filter/search'
import type { Context } from '../context'
import type { Regions } from '../regions'
import type { Listing } from './listing'
import { occursIn } from './listing/occurs'

export type SceneOf = (query: { q?: string; today?: Day }) => Scene

/** Sets a query in this server's present, and reads its text beside the animals of these listings. */
export const createScenes =
  ({ now }: Context, regions: Regions, listings: Listing[]): SceneOf =>
  ({ q, today }) => {
    const [koreaToday, atlas] = [koreaDay(now()), regions.atlas()]
    const occurs = (word: string) => listings.some(listing => occursIn(listing, word))
    const reading = q ? readSearch(q, { regions: atlas.list, occurs }) : null
    return { today: today ?? koreaToday, koreaToday, atlas, reading }
  }
