import { daysBetween, type Day } from '../rules/day'
import type { Dimension, Listed } from './dimension'
import { dayNumber } from './traits'

export const ageGroups = ['baby', 'young', 'adult', 'senior'] as const
export type AgeGroup = (typeof ageGroups)[number]

type Aged = Pick<Listed, 'ageMonths' | 'birthYear' | 'foundDate' | 'under60Days'>

const BABY_MONTHS = 6
const MONTH_DAYS = 30.4

export const monthsSince = (day: Day, today: Day) =>
  Math.trunc(daysBetween(day, today) / MONTH_DAYS)

/** The day on which it is six months old, as far as the record and its note tell. */
function outgrowsOn(animal: Aged) {
  const { ageMonths, under60Days, birthYear } = animal
  const months = under60Days ? Math.min(ageMonths ?? 2, 2) : ageMonths
  if (months === null) return birthYear === null ? null : dayNumber(`${birthYear}-07-01`)
  if (months >= BABY_MONTHS) return null
  return dayNumber(animal.foundDate) + Math.round((BABY_MONTHS - months) * MONTH_DAYS)
}

const ageOf = (animal: Aged) => ({ birthYear: animal.birthYear, outgrows: outgrowsOn(animal) })

const groupOf = (years: number) => (years <= 1 ? 'young' : years <= 7 ? 'adult' : 'senior')

type Age = ReturnType<typeof ageOf>

function groupsOn(today: Day, { birthYear, outgrows }: Age): AgeGroup[] {
  const group = birthYear === null ? null : groupOf(Number(today.slice(0, 4)) - birthYear)
  const isBaby = outgrows !== null && dayNumber(today) < outgrows
  if (isBaby && (group === null || group === 'young')) return ['baby', 'young']
  return group ? [group] : []
}

export const ageGroupsOf = (animal: Aged, today: Day) => groupsOn(today, ageOf(animal))

export const byAge: Dimension<Age, AgeGroup> = {
  trait: ageOf,
  follows: ({ today }) => today,
  valuesOf: (age, { today }) => groupsOn(today, age),
}
