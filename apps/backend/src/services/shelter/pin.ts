import { distanceKm, type Point } from '@adoption/shared'
import type { Listing } from '../../db/schema/directory'
import type { Regions } from '../regions'
import { identityOf } from './identity'

const NO_PIN = { lat: null, lng: null }

/** A district, small or large, ends before the centre of its farthest neighbour. */
function isPlausible(regions: Regions, address: string, point: Point) {
  const region = regions.locate(address)
  if (!regions.mayContain(region?.code ?? null, point.lat, point.lng)) return false
  const centre = region?.centre
  const around = regions
    .atlas()
    .neighboursOf(region?.code)
    .flatMap(neighbour => neighbour.centre ?? [])
  if (!centre || around.length === 0) return true
  return around.some(other => distanceKm(centre, point) <= distanceKm(centre, other))
}

/** Of the plausible points that a shelter's listings give for this address, the most central. */
export function pinOf(regions: Regions, address: string, listings: Listing[]) {
  const here = identityOf(regions, '', address)
  const points = listings.flatMap(({ lat, lng, address: listed }) => {
    // The list lags behind the records, and a shelter that has moved keeps its old point there.
    const there = identityOf(regions, '', listed)
    const isHere = there.site === here.site || there.street === here.street
    if (lat === null || lng === null || !isHere) return []
    return isPlausible(regions, address, { lat, lng }) ? { lat, lng } : []
  })
  const spreads = points.map(one => points.reduce((km, other) => km + distanceKm(one, other), 0))
  return points[spreads.indexOf(Math.min(...spreads))] ?? NO_PIN
}
