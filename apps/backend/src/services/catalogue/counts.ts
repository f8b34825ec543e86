import { listCounts, type FacetCounts } from '@adoption/shared'
import {
  conditionsOf,
  dayNumber,
  noticeDaysOf,
  stagesOn,
  where,
  type NoticeDays,
} from '@adoption/shared/filter'
import { firstFoundDay } from './listing/intake'
import { keepWhere } from './listing/rows'
import { select } from './listing/select'
import { tallyOf } from './listing/tally'
import type { CountQuery, DatedFilter, Sources } from './sources'

const WEEK_DAYS = 7
const AVERAGED_DAYS = 4 * WEEK_DAYS

export function countValues({ mirror, names, sceneOf }: Sources, query: DatedFilter): FacetCounts {
  const { total, tally } = tallyOf(mirror.listing, sceneOf(query), query)
  const counts = listCounts(query, tally)
  const named = (facet: 'breed' | 'shelter') =>
    counts[facet].map(({ value, count }) => ({ value, count, ...names.nameOf(facet, value) }))
  return { total, facets: { ...counts, breed: named('breed'), shelter: named('shelter') } }
}

export function countArrivals({ mirror: { listing }, sceneOf }: Sources, query: CountQuery) {
  const scene = sceneOf(query)
  const { stage, foundFrom, listed, ...lasting } = conditionsOf(query, scene)
  const alike = select(listing, scene, Object.values(lasting))
  const passing = [stage, foundFrom, listed].filter(condition => condition !== undefined)
  const shown = select(listing, scene, passing, alike)
  const since = query.since ? Date.parse(query.since) : Infinity

  // A new server has fewer days to go by.
  const today = dayNumber(scene.today)
  const days = Math.max(1, Math.min(AVERAGED_DAYS, today - firstFoundDay(listing) + 1))
  /** Judged at the stage that it arrived in, whatever has become of it. */
  const wasNews = (notice: NoticeDays) =>
    notice.found > today - days &&
    stagesOn(notice.found, { ...notice, inCare: true }).includes(query.stage)
  const arrivals = select(listing, scene, [where(noticeDaysOf, wasNews)], alike).size()

  return {
    total: shown.size(),
    newSince: keepWhere(shown, row => listing.labelAt(row).firstSeen > since).size(),
    perWeek: Number(((arrivals * WEEK_DAYS) / days).toFixed(1)),
  }
}
