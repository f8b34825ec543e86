import type { Atlas } from '../places/atlas'
import { distanceKm } from '../places/distance'
import { daysBetween, type Day } from '../rules/day'
import { isInCare, noticePeriod } from '../rules/notice'
import type { Listed } from './dimension'

/** Days since 1970, which compare and subtract faster than dates. */
export const dayNumber = (day: Day) => daysBetween('1970-01-01', day) | 0

export const foundDayOf = (animal: Listed) => dayNumber(animal.foundDate)

/** In milliseconds, and 0 where it is not known. */
export const firstSeenOf = ({ firstSeenAt }: Listed) => (firstSeenAt ? Date.parse(firstSeenAt) : 0)

export function noticeDaysOf(animal: Listed) {
  const { end, sameDay, adoptionOpensAfter } = noticePeriod(animal)
  return {
    inCare: isInCare(animal),
    sameDay,
    found: foundDayOf(animal),
    ends: dayNumber(end),
    waitsFrom: dayNumber(adoptionOpensAfter),
  }
}

export type NoticeDays = ReturnType<typeof noticeDaysOf>

/** The shelter's pin, or else the code of the region that stands in for it. */
export const whereaboutsOf = ({ shelter: { lat, lng, regionCode }, regionCode: found }: Listed) =>
  lat !== null && lng !== null ? { lat, lng } : (regionCode ?? found)

export type Whereabouts = ReturnType<typeof whereaboutsOf>

export function kmFrom(near: string | undefined, whereabouts: Whereabouts, atlas: Atlas) {
  const from = atlas.centreOf(near)
  const to = typeof whereabouts === 'string' ? atlas.centreOf(whereabouts) : whereabouts
  return from && to ? distanceKm(from, to) : undefined
}

/** Kilometres from the centre of a region to the animal's shelter. */
export const distanceTo = (animal: Listed, near: string | undefined, atlas: Atlas) =>
  kmFrom(near, whereaboutsOf(animal), atlas)
