import type { Point } from '../api/regions'

const EARTH_RADIUS_KM = 6371

const radians = (degrees: number) => (degrees * Math.PI) / 180
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2

/** In a straight line. */
export function distanceKm(from: Point, to: Point) {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat))
  const arc = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng)
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(arc))
}
