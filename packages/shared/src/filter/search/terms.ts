import { literalPattern } from '../texts'
import type { Term } from './reading'

/** The term that holds whenever one of these does. */
export function either(terms: Term[]): Term {
  const keys = new Set(terms.flatMap(term => Object.keys(term) as (keyof Term)[]))
  const valuesOf = (key: keyof Term) => new Set(terms.flatMap<unknown>(term => term[key] ?? []))
  return Object.fromEntries([...keys].map(key => [key, [...valuesOf(key)]]))
}

export const textTerm = (word: string): Term => ({ text: [literalPattern(word)] })
