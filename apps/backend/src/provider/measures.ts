import { foldText, type Day, type Kind } from '@adoption/shared'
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

const AMOUNT = String.raw`(\d*\.\d+|\d+(?:,\d\d?)?)(k?g)?`
const WEIGHT = new RegExp(String.raw`^${AMOUNT}(?:[~∼〜–-]${AMOUNT})?(?:\(kg\))?$`)
const UNKNOWN = { weightKg: null, weightRange: null }

const kgOf = (amount: string, unit?: string) =>
  Number(amount.replace(',', '.')) / (unit === 'g' ? 1000 : 1)

/** Reads `4.3(Kg)`, `1,5(Kg)`, `330g(Kg)` and `1~1.2(Kg)`. A slip such as `0..1` is unknown. */
export function parseWeight(text: string, kind: Kind) {
  // A space between digits stays: it may stand for a point, for a range or for nothing.
  const typed = foldText(text).replace(/(?<!\d) | (?!\d)/g, '')
  const [, low = '', lowUnit, high = low, highUnit] = WEIGHT.exec(typed) ?? []
  const [min, max] = [kgOf(low, lowUnit ?? highUnit), kgOf(high, highUnit ?? lowUnit)]
  if (min <= 0 || min > max || max > HEAVIEST_KG[kind]) return UNKNOWN
  if (min === max) return { weightKg: min, weightRange: null }
  return { weightKg: Number(((min + max) / 2).toFixed(3)), weightRange: { min, max } }
}
