import type { Day, Kind } from '@adoption/shared'
import { tokenOf } from './fields'

const OLDEST_YEARS = 30
/** Anything heavier was typed in grams, or without its decimal point. */
const HEAVIEST_KG = { dog: 100, cat: 15, other: 100 } satisfies Record<Kind, number>

/** Reads `2022(년생)` and `2025(60일미만)(년생)`. */
export function parseAge(text: string, foundDate: Day) {
  const age = tokenOf(text)
  const year = Number(/^(\d{4})(?:\(|년|$)/.exec(age)?.[1])
  const yearsAtIntake = Number(foundDate.slice(0, 4)) - year
  const isInfant = age.includes('60일미만')
  const isCredible = yearsAtIntake >= 0 && yearsAtIntake <= (isInfant ? 1 : OLDEST_YEARS)
  return { birthYear: isCredible ? year : null, under60Days: isCredible && isInfant }
}

/** Reads `4.3(Kg)`, `1,5(Kg)` and `330g(Kg)`. A range or a slip such as `0..1` is unknown. */
export function parseWeight(text: string, kind: Kind) {
  const parts = /^(\d*\.\d+|\d+(?:,\d\d?)?)(k?g)?(?:\(kg\))?$/.exec(tokenOf(text).toLowerCase())
  if (!parts?.[1]) return null
  const kg = Number(parts[1].replace(',', '.')) / (parts[2] === 'g' ? 1000 : 1)
  return kg > 0 && kg <= HEAVIEST_KG[kind] ? kg : null
}
